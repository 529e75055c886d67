import type { StylistSummary } from '@hearthcut/core/schemas/stylists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../common/icon';
import { IconLine } from '../common/icon-line';
import { Stars } from '../common/stars';
import { Text } from '../common/text';

interface RatingSummaryProps {
  stylist: StylistSummary;
  /** `short` draws one star in place of five. */
  variant?: 'full' | 'short';
}

/** One decimal place, rounded half up: `toFixed` alone turns 4.85 into "4.8". */
export function formatRating(ratingAvg: number): string {
  return (Math.round(ratingAvg * 10) / 10).toFixed(1);
}

export function RatingSummary({
  stylist: { ratingAvg, ratingCount },
  variant = 'full',
}: RatingSummaryProps): ReactNode {
  const { t } = useTranslation('reviews');
  if (ratingCount === 0)
    return (
      <IconLine icon="star-four-points" color="star" isBold>
        {t('new')}
      </IconLine>
    );

  const countText = t('count', { count: ratingCount });
  return (
    <View className="flex-row items-center gap-1">
      {variant === 'full' ? (
        <Stars rating={ratingAvg} />
      ) : (
        <Icon name="star" size={16} color="star" />
      )}
      <Text isBold>{formatRating(ratingAvg)}</Text>
      <Text color="secondary" className="shrink">
        ({countText})
      </Text>
    </View>
  );
}
