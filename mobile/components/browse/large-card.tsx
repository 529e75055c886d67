import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Icon } from '../common/icon';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Tag } from '../common/tag';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { FavouriteButton } from '../favourites/favourite-button';
import { RatingSummary } from '../reviews/rating-summary';
import { AllInPrice } from '../stylist-profile/all-in-price';
import { CoverFallback } from '../stylist-profile/cover-fallback';
import { PageIndicator, PhotoCarousel } from '../stylist-profile/photo-carousel';
import { NextFreeLine } from './next-free-line';
import { openStylistProfile } from './open-profile';

const COVER_STYLE = { aspectRatio: 7 / 4 };

function CardCover({ stylist }: { stylist: StylistCard }): ReactNode {
  const { t } = useTranslation('browse');
  const [photoIndex, setPhotoIndex] = useState(0);
  const { name, thumbnailUrls } = stylist;
  return (
    <View className="overflow-hidden rounded-photo bg-raised" style={COVER_STYLE}>
      {thumbnailUrls.length > 0 ? (
        <PhotoCarousel
          urls={thumbnailUrls}
          stylistName={name}
          onIndexChange={setPhotoIndex}
          onPress={() => openStylistProfile(stylist)}
        />
      ) : (
        <Touchable aria-label={name} onPress={() => openStylistProfile(stylist)} className="flex-1">
          <CoverFallback stylist={stylist} />
        </Touchable>
      )}
      <View className="pointer-events-none absolute inset-0 items-center justify-between p-2">
        <View className="flex-row items-center gap-1 self-end rounded-full bg-ground/80 px-2.5 py-1.5">
          <Icon name="check-decagram" size={14} color="go" />
          <Text variant="meta" isBold>
            {t('card.verified')}
          </Text>
        </View>
        <PageIndicator index={photoIndex} pageCount={thumbnailUrls.length} />
      </View>
    </View>
  );
}

export function LargeCard({ stylist }: { stylist: StylistCard }): ReactNode {
  const { t } = useTranslation('browse');
  const { formatShortMoney } = useMoney();
  const { id, name, distanceKm } = stylist;
  return (
    <View role="article" aria-label={name} className="pb-1">
      <CardCover stylist={stylist} />
      <View>
        <Touchable onPress={() => openStylistProfile(stylist)} className="gap-1 pt-2.5">
          <Text variant="section" numberOfLines={2} className="pr-10">
            {name}
          </Text>
          <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
            <RatingSummary stylist={stylist} />
            <NextFreeLine stylist={stylist} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
            <AllInPrice
              prefix={t('card.from')}
              priceCents={stylist.lowestPriceCents}
              travelFeeCents={stylist.travelFeeCents}
            />
            <Text color="secondary">{t('card.distance', { distanceKm })}</Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {stylist.services.map((service) => (
              <Tag key={service.id}>
                {service.name}{' '}
                <Text color="price" isBold>
                  {formatShortMoney(service.priceCents)}
                </Text>
              </Tag>
            ))}
          </View>
        </Touchable>
        <View className="absolute -right-2 top-0">
          <FavouriteButton stylistId={id} name={name} isFavourite={stylist.isFavourite} />
        </View>
      </View>
    </View>
  );
}

export function LargeCardsSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={2}>
      <View style={COVER_STYLE}>
        <SkeletonBlock className="flex-1" />
      </View>
      <SkeletonBlock className="h-5 w-1/2" />
      <SkeletonBlock className="h-4 w-4/5" />
      <SkeletonBlock className="mb-2 h-8" />
    </Skeleton>
  );
}
