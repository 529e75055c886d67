import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { ApiImage } from '../common/api-image';
import { EmptyState } from '../common/empty-state';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Touchable } from '../common/touchable';
import { usePageSize } from './use-page-size';

interface PhotoViewerProps {
  profile: StylistProfile;
  initialIndex: number;
}

function PhotoViewer({ profile: { name, portfolio }, initialIndex }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const bottomInset = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const [pageSize, measurePage] = usePageSize();

  function describePhoto(index: number): string {
    return t('photos.photo', { name, number: index + 1, total: portfolio.length });
  }

  return (
    <>
      <View className="flex-1 overflow-hidden" onLayout={measurePage}>
        <Gallery
          ref={galleryRef}
          data={portfolio}
          keyExtractor={(photo) => photo.id}
          initialIndex={initialIndex}
          onIndexChange={setShownIndex}
          renderItem={(photo, index) => (
            <ApiImage
              url={photo.url}
              label={describePhoto(index)}
              contentFit="contain"
              style={pageSize}
            />
          )}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        style={{ marginBottom: bottomInset }}
      >
        <View role="radiogroup" aria-label={t('photos.title')} className="flex-row gap-1 p-4">
          {portfolio.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-label={describePhoto(index)}
              aria-checked={index === shownIndex}
              onPress={() => galleryRef.current?.setIndex(index)}
              className={`rounded-card p-0.5 ${index === shownIndex ? 'bg-accent' : ''}`}
            >
              <ApiImage url={photo.thumbnailUrl} className="h-16 w-16 rounded-photo" />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

/** A stylist's portfolio, uncropped and zoomable, starting at the photo that `?index` names. */
export function GalleryScreen(): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const params = useLocalSearchParams<{ id: string; index?: string }>();
  const query = useGetStylistQuery(params.id);
  const index = Number(params.index);
  return (
    <DetailScreen title={t('photos.title')} subtitle={query.currentData?.name}>
      <QueryState
        query={query}
        skeleton={
          <Skeleton className="my-auto">
            <SkeletonBlock className="aspect-square" />
          </Skeleton>
        }
      >
        {(profile) =>
          profile.portfolio.length > 0 ? (
            <PhotoViewer profile={profile} initialIndex={profile.portfolio[index] ? index : 0} />
          ) : (
            <EmptyState drawing="scissors" title={t('photos.empty')} />
          )
        }
      </QueryState>
    </DetailScreen>
  );
}
