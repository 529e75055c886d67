import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiImage } from '../common/api-image';
import { CARD_SURFACES } from '../common/card';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { FavouriteButton } from '../favourites/favourite-button';
import { RatingSummary } from '../reviews/rating-summary';
import { AllInPrice } from '../stylist-profile/all-in-price';
import { CoverFallback } from '../stylist-profile/cover-fallback';
import { NextFreeLine } from './next-free-line';
import { openStylistProfile } from './open-profile';

export function CompactCard({ stylist }: { stylist: StylistCard }): ReactNode {
  const { t } = useTranslation('browse');
  const { id, name, distanceKm } = stylist;
  const coverUrl = stylist.photoUrl ?? stylist.thumbnailUrls[0];
  return (
    <View role="article" aria-label={name} className={CARD_SURFACES.raised}>
      <Touchable onPress={() => openStylistProfile(stylist)} className="flex-row gap-3 p-2">
        <View className="min-h-28 w-28 overflow-hidden rounded-photo">
          {coverUrl ? (
            <ApiImage url={coverUrl} className="flex-1" />
          ) : (
            <CoverFallback stylist={stylist} />
          )}
          <View className="absolute bottom-1 left-1 rounded-full bg-ground/80 px-2 py-0.5">
            <Text variant="meta">{t('card.distance', { distanceKm })}</Text>
          </View>
        </View>
        <View className="flex-1 justify-between gap-0.5 py-0.5">
          <Text variant="header" numberOfLines={2} className="pr-8">
            {name}
          </Text>
          <RatingSummary stylist={stylist} variant="short" />
          <NextFreeLine stylist={stylist} />
          <AllInPrice
            isStacked
            prefix={t('card.from')}
            priceCents={stylist.lowestPriceCents}
            travelFeeCents={stylist.travelFeeCents}
          />
        </View>
      </Touchable>
      <View className="absolute right-0 top-0">
        <FavouriteButton stylistId={id} name={name} isFavourite={stylist.isFavourite} />
      </View>
    </View>
  );
}

export function CompactCardsSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={4}>
      <View className={`flex-row gap-3 p-2 ${CARD_SURFACES.raised}`}>
        <SkeletonBlock className="h-28 w-28" />
        <View className="flex-1 justify-around">
          <SkeletonBlock className="h-5 w-3/5" />
          <SkeletonBlock className="h-4 w-2/5" />
          <SkeletonBlock className="h-4 w-4/5" />
        </View>
      </View>
    </Skeleton>
  );
}
