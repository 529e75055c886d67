import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetUnreadCountsQuery } from '../../store/api/notifications-api';
import { TabFrame } from './tab-frame';

export function StylistTabs(): ReactNode {
  const { t } = useTranslation();
  const badgeCount = useGetUnreadCountsQuery().data?.messageCount;
  return (
    <TabFrame
      tabs={[
        { routeName: 'today', label: t('tabs.today'), icon: 'home' },
        { routeName: 'schedule', label: t('tabs.schedule'), icon: 'calendar-month' },
        { routeName: 'chats', label: t('tabs.messages'), icon: 'message', badgeCount },
        { routeName: 'earnings', label: t('tabs.earnings'), icon: 'wallet' },
        { routeName: 'profile', label: t('tabs.profile'), icon: 'account' },
      ]}
    />
  );
}
