import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../store/api/base-api';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { useGetUnreadCountsQuery } from '../../store/api/notifications-api';
import { TabFrame } from './tab-frame';

export function StylistTabs(): ReactNode {
  const { t } = useTranslation();
  const badgeCount = useGetUnreadCountsQuery().data?.messageCount;
  const requests = flattenPages(useListBookingsInfiniteQuery('requests').data);
  return (
    <TabFrame
      tabs={[
        { routeName: 'today', label: t('tabs.today'), icon: 'home', badgeCount: requests.length },
        { routeName: 'schedule', label: t('tabs.schedule'), icon: 'calendar-month' },
        { routeName: 'chats', label: t('tabs.messages'), icon: 'message', badgeCount },
        { routeName: 'earnings', label: t('tabs.earnings'), icon: 'wallet' },
        { routeName: 'profile', label: t('tabs.profile'), icon: 'account' },
      ]}
    />
  );
}
