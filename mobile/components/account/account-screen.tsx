import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { AccountHeader } from './account-header';
import { AccountRows } from './account-rows';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  return (
    <TabScreen title={t('common:tabs.account')}>
      <ScreenBody>
        <AccountHeader />
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            iconColor="accent"
            title={t('addresses.title')}
            subtitle={t('addresses.subtitle')}
            onPress={() => router.push('/client/addresses')}
          />
          <ListRow
            icon="credit-card-outline"
            iconColor="accent"
            title={t('cards.title')}
            subtitle={t('cards.subtitle')}
            onPress={() => router.push('/client/cards')}
          />
        </RowGroup>
        <AccountRows />
      </ScreenBody>
    </TabScreen>
  );
}
