import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountTab } from '../account/account-tab';
import { ListRow } from '../common/list-row';

export function OperatorScreen(): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <AccountTab>
      <ListRow
        icon="history"
        iconColor="accent"
        title={t('log.title')}
        subtitle={t('log.description')}
        onPress={() => router.push('/admin/log')}
      />
    </AccountTab>
  );
}
