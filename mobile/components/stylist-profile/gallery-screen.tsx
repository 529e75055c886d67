import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { LegendList } from '@legendapp/list/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { ApiImage } from '../common/api-image';
import { EmptyState } from '../common/empty-state';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { Skeleton, SkeletonBlock } from '../common/skeleton';

function PhotoList({
  profile,
  initialIndex,
}: {
  profile: StylistProfile;
  initialIndex: number;
}): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const { name, portfolio } = profile;
  if (portfolio.length === 0) return <EmptyState drawing="scissors" title={t('photos.empty')} />;
  return (
    <LegendList
      data={portfolio}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item, index }) => (
        <ApiImage
          url={item.url}
          label={t('photos.photo', { name, number: index + 1, total: portfolio.length })}
          contentFit="contain"
          className="mb-2 aspect-square"
        />
      )}
      estimatedItemSize={width}
      initialScrollIndex={portfolio[initialIndex] ? initialIndex : 0}
      recycleItems
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

/** A stylist's whole portfolio, uncropped, starting at the photo that `?index` names. */
export function GalleryScreen(): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  const query = useGetStylistQuery(id);
  return (
    <DetailScreen title={t('photos.title')} subtitle={query.currentData?.name}>
      <QueryState
        query={query}
        skeleton={
          <Skeleton repeatCount={2}>
            <SkeletonBlock className="aspect-square" />
          </Skeleton>
        }
      >
        {(profile) => <PhotoList profile={profile} initialIndex={Number(index)} />}
      </QueryState>
    </DetailScreen>
  );
}
