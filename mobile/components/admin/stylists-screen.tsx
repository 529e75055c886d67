import { formatPhone } from '@hearthcut/core/phone';
import type { StylistStatus } from '@hearthcut/core/schemas/stylist-settings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListAdminStylistsInfiniteQuery } from '../../store/api/admin-api';
import { Avatar } from '../common/avatar';
import { ChipGroup, type ChipOption } from '../common/chip-group';
import { EmptyState } from '../common/empty-state';
import { ListRow } from '../common/list-row';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { SearchField } from '../common/search-field';
import { ListSkeleton } from '../common/skeleton';
import { StylistStatusLabel } from './stylist-status-label';

const FILTER_STATUSES = ['approved', 'pending', 'suspended', 'rejected'] as const;

export function StylistsScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<StylistStatus>();
  const query = useListAdminStylistsInfiniteQuery({ search, status });
  const statusOptions: ChipOption<StylistStatus | undefined>[] = [
    { value: undefined, label: t('stylists.all') },
    ...FILTER_STATUSES.map((value) => ({ value, label: t(`stylistStatus.${value}`) })),
  ];

  return (
    <TabScreen title={t('common:tabs.stylists')}>
      <View className="gap-2 px-4 pb-2">
        <SearchField label={t('stylists.search')} onSearch={setSearch} />
        <ChipGroup
          label={t('stylists.status')}
          options={statusOptions}
          value={status}
          onChange={setStatus}
          layout="scroll"
        />
      </View>
      <PagedList
        query={query}
        getKey={(stylist) => stylist.id}
        renderItem={(stylist) => (
          <ListRow
            title={stylist.name}
            subtitle={stylist.phone && formatPhone(stylist.phone)}
            leading={<Avatar name={stylist.name} photoUrl={stylist.photoUrl} />}
            trailing={
              <View className="max-w-[35%]">
                <StylistStatusLabel status={stylist.status} />
              </View>
            }
            onPress={() => router.push(`/admin/stylist/${stylist.id}`)}
          />
        )}
        separator="rule"
        estimatedItemHeight={70}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            drawing="search"
            title={t('stylists.empty')}
            message={t('stylists.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
