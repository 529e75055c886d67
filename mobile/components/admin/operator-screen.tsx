import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountHeader } from '../account/account-header';
import { AccountRows } from '../account/account-rows';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';

export function OperatorScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <TabScreen title={t('common:tabs.account')}>
      <ScreenBody>
        <AccountHeader />
        <RowGroup>
          <ListRow
            icon="history"
            iconColor="accent"
            title={t('log.title')}
            subtitle={t('log.description')}
            onPress={() => router.push('/admin/log')}
          />
        </RowGroup>
        <AccountRows />
      </ScreenBody>
    </TabScreen>
  );
}
