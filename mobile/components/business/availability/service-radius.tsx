import type { Point } from '@hearthcut/core/geo';
import { LIMITS } from '@hearthcut/core/limits';
import Slider from '@react-native-community/slider';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, MIN_TOUCH_TARGET } from '../../../constants/theme';
import { Button } from '../../common/button';
import { SectionHeader } from '../../common/section-header';
import { Text } from '../../common/text';
import { BaseMap } from './base-map';

interface ServiceRadiusProps {
  base: Point | null;
  radiusKm: number;
  /** Positions the thumb. Feeding `radiusKm` back during a drag makes a native slider jitter. */
  savedRadiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function ServiceRadius({
  base,
  radiusKm,
  savedRadiusKm,
  onChange,
}: ServiceRadiusProps): ReactNode {
  const { t } = useTranslation('business');
  return (
    <View className="mt-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionHeader title={t('radius.title')} />
        <Text variant="row" isBold>
          {t('radius.value', { radiusKm })}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('radius.title')}
        aria-valuemin={LIMITS.minRadiusKm}
        aria-valuemax={LIMITS.maxRadiusKm}
        aria-valuenow={radiusKm}
        aria-valuetext={t('radius.value', { radiusKm })}
        minimumValue={LIMITS.minRadiusKm}
        maximumValue={LIMITS.maxRadiusKm}
        step={1}
        value={savedRadiusKm}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={{ height: MIN_TOUCH_TARGET }}
      />
      <View className="mb-3 flex-row gap-2">
        <Text variant="meta" color="secondary">
          {t('radius.value', { radiusKm: LIMITS.minRadiusKm })}
        </Text>
        <Text variant="meta" color="secondary" className="flex-1 text-center">
          {t('radius.hint')}
        </Text>
        <Text variant="meta" color="secondary">
          {t('radius.value', { radiusKm: LIMITS.maxRadiusKm })}
        </Text>
      </View>
      {base ? (
        <BaseMap base={base} radiusKm={radiusKm} />
      ) : (
        <Button
          label={t('checklist.base.title')}
          icon="map-marker-outline"
          variant="outline"
          onPress={() => router.push('/business/details')}
        />
      )}
    </View>
  );
}
