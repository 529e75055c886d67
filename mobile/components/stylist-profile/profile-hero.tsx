import { calculateDistanceKm, roundDistanceKm } from '@hearthcut/core/geo';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useBrowseOrigin } from '../addresses/use-browse-origin';
import { Text } from '../common/text';
import { RatingSummary } from '../reviews/rating-summary';
import { CoverFallback } from './cover-fallback';
import { PageIndicator, PhotoCarousel } from './photo-carousel';

/** Below the status bar. */
export const HERO_HEIGHT = 320;

// Dark at the top for the status bar, and at the bottom for the name.
const WASH_COLORS = [
  `${colors.ground}80`,
  `${colors.ground}00`,
  `${colors.ground}00`,
  `${colors.ground}cc`,
  colors.ground,
] as const;
const WASH_LOCATIONS = [0, 0.25, 0.55, 0.8, 1] as const;

export function ProfileHero({ profile }: { profile: StylistProfile }): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const { top } = useSafeAreaInsets();
  const { point } = useBrowseOrigin();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { id, name, portfolio, lat, lng } = profile;
  const distanceKm =
    point && lat !== null && lng !== null
      ? roundDistanceKm(calculateDistanceKm(point, { lat, lng }))
      : null;

  return (
    <View style={{ height: HERO_HEIGHT + top }}>
      {portfolio.length > 0 ? (
        <PhotoCarousel
          urls={portfolio.map(({ url }) => url)}
          stylistName={name}
          onIndexChange={setPhotoIndex}
          onPress={() => router.push(`/stylist/${id}/portfolio?index=${photoIndex}`)}
        />
      ) : (
        <CoverFallback stylist={profile} />
      )}
      <View className="pointer-events-none absolute inset-0 justify-end">
        <LinearGradient
          colors={WASH_COLORS}
          locations={WASH_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-row items-end gap-2 px-4 pb-3">
          <View className="flex-1">
            <Text role="heading" variant="hero" numberOfLines={2}>
              {name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-3">
              <RatingSummary stylist={profile} variant="short" />
              {distanceKm !== null && <Text>{t('distance', { distanceKm })}</Text>}
            </View>
          </View>
          <PageIndicator index={photoIndex} pageCount={portfolio.length} />
        </View>
      </View>
    </View>
  );
}
