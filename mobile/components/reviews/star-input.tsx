import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StarRating from 'react-native-star-rating-widget';
import { colors, MIN_TOUCH_TARGET } from '../../constants/theme';
import { Text } from '../common/text';

const MAX_RATING = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StarInputProps {
  /** 0 until a star is chosen. */
  rating: number;
  onChange: (rating: number) => void;
}

export function StarInput({ rating, onChange }: StarInputProps): ReactNode {
  const { t } = useTranslation('reviews');
  const verdict = t('write.verdicts', { returnObjects: true })[rating];

  function changeRating(newRating: number): void {
    onChange(Math.min(MAX_RATING, Math.max(1, newRating)));
  }

  // The widget's own slider needs a double tap to commit a value, so this view replaces it.
  return (
    <View
      accessible
      // iOS gives the adjustable trait only to this role, not to `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={t('write.rating')}
      aria-valuemin={0}
      aria-valuemax={MAX_RATING}
      aria-valuenow={rating}
      aria-valuetext={t('stars', { count: rating })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeRating(rating + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden className="items-center gap-1">
        <StarRating
          rating={rating}
          onChange={changeRating}
          step="full"
          starSize={MIN_TOUCH_TARGET}
          color={colors.star}
          emptyColor={colors.secondary}
        />
        <Text variant="row" color={rating ? 'star' : 'secondary'} isBold>
          {verdict}
        </Text>
      </View>
    </View>
  );
}
