import type { StylistSummary } from '@hearthcut/core/schemas/stylists';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../store/api/base-api';
import { useListReviewsInfiniteQuery } from '../../store/api/reviews-api';
import { QueryState } from '../common/query-state';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { ReviewCard, ReviewsSkeleton } from './review-card';

const LATEST_REVIEW_COUNT = 3;

function LatestReviewCards({ stylistId }: { stylistId: string }): ReactNode {
  const query = useListReviewsInfiniteQuery({ stylistId });
  return (
    <QueryState query={query} skeleton={<ReviewsSkeleton />}>
      {(data) =>
        flattenPages(data)
          .slice(0, LATEST_REVIEW_COUNT)
          .map((review) => <ReviewCard key={review.id} review={review} />)
      }
    </QueryState>
  );
}

export function LatestReviews({ stylist }: { stylist: StylistSummary }): ReactNode {
  const { t } = useTranslation('reviews');
  if (stylist.ratingCount === 0) {
    return (
      <>
        <SectionHeader title={t('title')} detail={t('emptyTitle')} />
        <Text color="secondary">{t('emptyMessage')}</Text>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{
          label: t('seeAll', { total: stylist.ratingCount }),
          onPress: () => router.push(`/stylist/${stylist.id}/reviews`),
        }}
      />
      <LatestReviewCards stylistId={stylist.id} />
    </>
  );
}
