import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../common/card';
import { Stars } from '../common/stars';
import { Text } from '../common/text';
import { formatRating } from './rating-summary';

export const RATINGS_DESCENDING = [5, 4, 3, 2, 1];

export function StarBreakdown({
  profile: { ratingAvg, ratingCount, starCounts },
}: {
  profile: StylistProfile;
}): ReactNode {
  const { t } = useTranslation('reviews');
  // The list under this card has no controls, so a keyboard needs `tabIndex` to scroll it.
  return (
    <Card
      role="group"
      aria-label={t('title')}
      tabIndex={0}
      variant="raised"
      className="flex-row items-center"
    >
      <View className="items-center px-2">
        <Text variant="wordmark">{formatRating(ratingAvg)}</Text>
        <Stars rating={ratingAvg} />
        <Text color="secondary">{t('count', { count: ratingCount })}</Text>
      </View>
      <View className="flex-1 gap-0.5">
        {RATINGS_DESCENDING.map((rating) => {
          const reviewCount = starCounts[rating - 1] ?? 0;
          return (
            <View
              key={rating}
              accessible
              role="img"
              aria-label={`${t('stars', { count: rating })}: ${t('count', { count: reviewCount })}`}
              className="flex-row items-center gap-2"
            >
              <Text variant="meta" isBold className="min-w-2 text-center">
                {rating}
              </Text>
              <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-outline">
                <View
                  className="h-full rounded-full bg-star"
                  style={{ width: `${(100 * reviewCount) / ratingCount}%` }}
                />
              </View>
              <Text variant="meta" color="secondary" className="min-w-7">
                {reviewCount}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
