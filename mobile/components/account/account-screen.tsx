import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/list-row';
import { AccountTab } from './account-tab';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <AccountTab>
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
    </AccountTab>
  );
}
