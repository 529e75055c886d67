import { MAX_QUEUE_COUNT, type AdminStylist } from '@hearthcut/core/schemas/admin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import {
  useGetQueueCountsQuery,
  useListPendingLicencesInfiniteQuery,
} from '../../store/api/admin-api';
import { Avatar } from '../common/avatar';
import { EmptyState } from '../common/empty-state';
import { GreetingHeader } from '../common/greeting-header';
import { ListRow } from '../common/list-row';
import { PagedList } from '../common/paged-list';
import { Screen } from '../common/screen';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { LicenceCard, LicenceCardSkeleton } from './licence-card';

function QueuedLicenceRow({ stylist }: { stylist: AdminStylist }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDayAndTime } = useVisitTime();
  const { id, name, photoUrl, licence, licenceDuplicates } = stylist;
  return (
    <ListRow
      title={name}
      subtitle={licence && `${licence.region} · ${formatDayAndTime(licence.submittedAt)}`}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={
        licenceDuplicates.length > 0 && (
          <Text variant="meta" color="warning" isBold>
            {t('licence.duplicate')}
          </Text>
        )
      }
      onPress={() => router.push(`/admin/stylist/${id}`)}
    />
  );
}

/** The oldest licence is shown in full, ready to decide, with the rest of the queue under it. */
export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const query = useListPendingLicencesInfiniteQuery();
  const pendingCount = useGetQueueCountsQuery().data?.pendingLicenceCount ?? 0;
  const countLabel =
    pendingCount < MAX_QUEUE_COUNT ? String(pendingCount) : `${MAX_QUEUE_COUNT - 1}+`;

  return (
    <Screen header={<GreetingHeader subtitle={t('role')} />}>
      <PagedList
        query={query}
        getKey={(stylist) => stylist.id}
        header={
          <SectionHeader
            title={t('licences.title')}
            detail={pendingCount > 0 ? t('licences.waiting', { countLabel }) : undefined}
          />
        }
        renderItem={(stylist, previous) =>
          previous ? (
            <QueuedLicenceRow stylist={stylist} />
          ) : (
            <View className="pb-3">
              <LicenceCard stylist={stylist} />
            </View>
          )
        }
        separator="rule"
        estimatedItemHeight={70}
        skeleton={<LicenceCardSkeleton />}
        emptyState={
          <EmptyState
            drawing="check"
            title={t('licences.empty')}
            message={t('licences.emptyMessage')}
            action={{
              label: t('licences.emptyAction'),
              onPress: () => router.navigate('/stylists'),
            }}
          />
        }
      />
    </Screen>
  );
}
