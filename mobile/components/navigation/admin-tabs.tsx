import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetQueueCountsQuery } from '../../store/api/admin-api';
import { TabFrame } from './tab-frame';

export function AdminTabs(): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useGetQueueCountsQuery();
  return (
    <TabFrame
      tabs={[
        {
          routeName: 'licences',
          label: t('tabs.licences'),
          icon: 'card-account-details',
          badgeCount: counts?.pendingLicenceCount,
        },
        {
          routeName: 'disputes',
          label: t('tabs.disputes'),
          icon: 'alert-circle',
          badgeCount: counts?.openDisputeCount,
        },
        { routeName: 'stylists', label: t('tabs.stylists'), icon: 'account-group' },
        { routeName: 'payouts', label: t('tabs.payouts'), icon: 'wallet' },
        { routeName: 'operator', label: t('tabs.account'), icon: 'account' },
      ]}
    />
  );
}
