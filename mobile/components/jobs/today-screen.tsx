import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatDate } from '@hearthcut/core/time-format';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { combineQueries } from '../../lib/combine-queries';
import { flattenPages } from '../../store/api/base-api';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { useGetStylistSettingsQuery } from '../../store/api/business-api';
import { BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { StandingCard } from '../business/standing-card';
import { Button } from '../common/button';
import { GreetingHeader } from '../common/greeting-header';
import { QueryState } from '../common/query-state';
import { Screen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { EmptyDay } from './empty-day';
import { JobCard } from './job-card';
import { isOverdue } from './overdue-job';

interface JobSectionProps {
  title: string;
  detail: string;
  bookings: Booking[];
  query?: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

function JobSection({ title, detail, bookings, query }: JobSectionProps): ReactNode {
  const { t } = useTranslation('jobs');
  if (bookings.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={query?.hasNextPage ? undefined : detail} />
      {bookings.map((booking) => (
        <JobCard key={booking.id} booking={booking} />
      ))}
      {query?.hasNextPage && (
        <Button
          label={t('today.showMore')}
          variant="muted"
          onPress={query.fetchNextPage}
          isLoading={query.isFetchingNextPage}
          requiresNetwork
        />
      )}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { getToday, deviceTimeZone } = useVisitTime();
  const settingsQuery = useGetStylistSettingsQuery();
  const requestsQuery = useListBookingsInfiniteQuery('requests');
  const jobsQuery = useListBookingsInfiniteQuery('today');

  const settings = settingsQuery.currentData;
  const requests = flattenPages(requestsQuery.currentData);
  const listedJobs = flattenPages(jobsQuery.currentData);
  const overdueJobs = listedJobs.filter(isOverdue);
  const jobs = listedJobs.filter((job) => !isOverdue(job));
  const completedJobs = jobs.filter((job) => job.status === 'completed');
  const unfinishedJobs = jobs.filter((job) => job.status !== 'completed');

  const combinedQuery = combineQueries(
    [settingsQuery, requestsQuery, jobsQuery],
    requestsQuery.currentData && jobsQuery.currentData && settings,
  );

  const isLicenceMissing = settings?.status === 'unsubmitted';
  useEffect(() => {
    if (isLicenceMissing) router.push('/business/licence');
  }, [isLicenceMissing]);

  const today = getToday(settings?.timeZone ?? deviceTimeZone);
  return (
    <Screen header={<GreetingHeader subtitle={formatDate(today, 'long')} />}>
      <QueryState
        query={combinedQuery}
        skeleton={
          <ScreenBody>
            <BookingCardSkeleton />
          </ScreenBody>
        }
      >
        {(loadedSettings) => (
          <ScreenBody onRefresh={combinedQuery.refetch}>
            <StandingCard settings={loadedSettings} />
            <JobSection
              title={t('today.requests')}
              detail={t('today.waiting', { count: requests.length })}
              bookings={requests}
              query={requestsQuery}
            />
            <JobSection
              title={t('today.jobs')}
              detail={t('today.progress', { done: completedJobs.length, total: jobs.length })}
              bookings={[...unfinishedJobs, ...completedJobs]}
              query={jobsQuery}
            />
            {jobs.length === 0 && <EmptyDay settings={loadedSettings} />}
            <JobSection
              title={t('today.overdue')}
              detail={t('today.overdueDetail')}
              bookings={overdueJobs}
              query={jobs.length === 0 ? jobsQuery : undefined}
            />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
