import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { ChipGroup } from '../common/chip-group';
import { EmptyState } from '../common/empty-state';
import { ListRow } from '../common/list-row';
import { PagedList } from '../common/paged-list';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { SectionHeader } from '../common/section-header';
import { CompactJobCard } from './job-card';

const SCOPES = ['scheduled', 'past'] as const;

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const { formatDay } = useVisitTime();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('scheduled');
  const query = useListBookingsInfiniteQuery(scope);

  function renderJob(job: Booking, previousJob: Booking | undefined): ReactNode {
    const day = formatDay(job.startAt, job.timeZone);
    const previousDay = previousJob && formatDay(previousJob.startAt, previousJob.timeZone);
    return (
      <View className="gap-2">
        {day !== previousDay && <SectionHeader size="small" title={day} />}
        <CompactJobCard booking={job} isDayHidden />
      </View>
    );
  }

  return (
    <TabScreen title={t('common:tabs.schedule')}>
      <View className="px-4 pb-2">
        <ChipGroup
          label={t('schedule.scope')}
          layout="segmented"
          options={SCOPES.map((value) => ({ value, label: t(`schedule.${value}.label`) }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      <PagedList
        query={query}
        getKey={(job) => job.id}
        renderItem={renderJob}
        estimatedItemHeight={150}
        header={
          scope === 'scheduled' ? (
            <RowGroup variant="raised">
              <ListRow
                icon="calendar-clock-outline"
                iconColor="accent"
                title={t('schedule.availability')}
                subtitle={t('schedule.availabilityDetail')}
                onPress={() => router.push('/business/availability')}
              />
            </RowGroup>
          ) : undefined
        }
        skeleton={<BookingCardSkeleton />}
        emptyState={
          <EmptyState
            drawing="calendar"
            title={t(`schedule.${scope}.empty`)}
            message={t(`schedule.${scope}.emptyAdvice`)}
          />
        }
      />
    </TabScreen>
  );
}
