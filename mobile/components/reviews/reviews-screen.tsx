import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListReviewsInfiniteQuery } from '../../store/api/reviews-api';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { ChipGroup } from '../common/chip-group';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { ReviewCard, ReviewsSkeleton } from './review-card';
import { RATINGS_DESCENDING, StarBreakdown } from './star-breakdown';

export function ReviewsScreen(): ReactNode {
  const { t } = useTranslation('reviews');
  const { id: stylistId } = useLocalSearchParams<{ id: string }>();
  const [rating, setRating] = useState<number>();
  const profile = useGetStylistQuery(stylistId).currentData;
  const query = useListReviewsInfiniteQuery({ stylistId, rating });

  const ratingOptions = [
    { value: undefined, label: t('all') },
    ...RATINGS_DESCENDING.map((value) => ({ value, label: t('stars', { count: value }) })),
  ];
  return (
    <DetailScreen title={t('title')} subtitle={profile?.name}>
      <View className="px-4 pb-2">
        <ChipGroup<number | undefined>
          label={t('filter')}
          layout="scroll"
          options={ratingOptions}
          value={rating}
          onChange={setRating}
        />
      </View>
      <PagedList
        query={query}
        getKey={(review) => review.id}
        renderItem={(review) => <ReviewCard review={review} />}
        estimatedItemHeight={130}
        header={profile?.ratingCount ? <StarBreakdown profile={profile} /> : undefined}
        skeleton={<ReviewsSkeleton />}
        emptyState={
          rating ? (
            <EmptyState
              drawing="search"
              title={t('noneWithRating', { rating })}
              action={{ label: t('showAll'), onPress: () => setRating(undefined) }}
            />
          ) : (
            <EmptyState drawing="chat" title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
      />
    </DetailScreen>
  );
}
