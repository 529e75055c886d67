import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../store/api/base-api';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { EmptyState } from '../common/empty-state';
import { SectionHeader } from '../common/section-header';
import { CompactJobCard } from './job-card';
import { isOverdue } from './overdue-job';

const ACTION_PATHS = {
  bookable: '/business/availability',
  unapproved: '/business/portfolio',
  suspended: '/earnings',
};

/** Null while the setup checklist, which takes this space, still has steps. */
function getStanding({ status, missingSteps }: StylistSettings): keyof typeof ACTION_PATHS | null {
  if (status === 'suspended') return 'suspended';
  if (missingSteps.length === 0) return 'bookable';
  return status !== 'approved' && missingSteps.length === 1 ? 'unapproved' : null;
}

/** A day without jobs: what the stylist can do instead, and their next job. */
export function EmptyDay({ settings }: { settings: StylistSettings }): ReactNode {
  const { t } = useTranslation('jobs');
  const scheduledJobs = flattenPages(useListBookingsInfiniteQuery('scheduled').currentData);
  const nextJob = scheduledJobs.find((job) => !isOverdue(job));
  const standing = getStanding(settings);
  return (
    <>
      {standing && (
        <EmptyState
          drawing="scissors"
          title={t(`emptyDay.${standing}.title`)}
          message={t(`emptyDay.${standing}.message`)}
          action={{
            label: t(`emptyDay.${standing}.action`),
            variant: 'outline',
            onPress: () => router.navigate(ACTION_PATHS[standing]),
          }}
        />
      )}
      {nextJob && (
        <>
          <SectionHeader title={t('today.nextJob')} />
          <CompactJobCard booking={nextJob} />
        </>
      )}
    </>
  );
}
