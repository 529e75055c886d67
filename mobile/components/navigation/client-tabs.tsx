import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetUnreadCountsQuery } from '../../store/api/notifications-api';
import { TabFrame } from './tab-frame';

export function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  const badgeCount = useGetUnreadCountsQuery().data?.messageCount;
  return (
    <TabFrame
      tabs={[
        { routeName: 'home', label: t('tabs.home'), icon: 'home' },
        { routeName: 'bookings', label: t('tabs.bookings'), icon: 'clock' },
        { routeName: 'messages', label: t('tabs.messages'), icon: 'message', badgeCount },
        { routeName: 'favourites', label: t('tabs.favourites'), icon: 'heart' },
        { routeName: 'account', label: t('tabs.account'), icon: 'account' },
      ]}
    />
  );
}
