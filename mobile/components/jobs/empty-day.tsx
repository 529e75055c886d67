import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../store/api/base-api';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { EmptyState } from '../common/empty-state';
import { SectionHeader } from '../common/section-header';
import { CompactJobCard } from './job-card';

/** A day without jobs shows the next one. A stylist who is not bookable has a checklist instead. */
export function EmptyDay({ isBookable }: { isBookable: boolean }): ReactNode {
  const { t } = useTranslation('jobs');
  const [nextJob] = flattenPages(useListBookingsInfiniteQuery('scheduled').currentData);
  return (
    <>
      {isBookable && (
        <EmptyState
          drawing="scissors"
          title={t('today.empty')}
          message={t('today.emptyAdvice')}
          action={{
            label: t('checkHours'),
            variant: 'outline',
            onPress: () => router.push('/business/availability'),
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
