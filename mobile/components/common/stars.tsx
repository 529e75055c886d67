import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(starNumber: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starNumber) return 'star';
  return nearestHalf > starNumber - 1 ? 'star-half-full' : 'star-outline';
}

/** A read-only rating out of five. */
export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('rating', { rating })} className="flex-row">
      {STAR_NUMBERS.map((starNumber) => (
        <Icon key={starNumber} name={getStarIcon(starNumber, rating)} size={size} color="star" />
      ))}
    </View>
  );
}
