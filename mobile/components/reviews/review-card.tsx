import type { Review } from '@hearthcut/core/schemas/reviews';
import type { ReactNode } from 'react';
import { useVisitTime } from '../../hooks/use-visit-time';
import { PartyRow } from '../booking-parts/party-row';
import { Card } from '../common/card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../common/skeleton';
import { Stars } from '../common/stars';
import { Text } from '../common/text';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const { formatDay } = useVisitTime();
  return (
    <Card accessible role="article">
      <PartyRow
        party={{ name: review.authorName }}
        subtitle={formatDay(review.createdAt)}
        trailing={<Stars rating={review.rating} />}
      />
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}

export function ReviewsSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={3}>
      <Card>
        <SkeletonRow />
        <SkeletonBlock className="h-8" />
      </Card>
    </Skeleton>
  );
}
