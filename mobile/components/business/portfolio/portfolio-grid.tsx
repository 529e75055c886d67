import type { Photo } from '@hearthcut/core/schemas/photos';
import { Children, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiImage } from '../../common/api-image';
import { Skeleton, SkeletonBlock } from '../../common/skeleton';
import { Text } from '../../common/text';
import { Touchable } from '../../common/touchable';
import { UploadPreview } from '../../photos/upload-preview';
import type { PendingUpload } from '../../photos/use-photo-upload';
import { PortfolioPhotoSheet } from './portfolio-photo-sheet';

const SKELETON_TILE_COUNT = 9;

function TileGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        <View className="aspect-square w-1/3 p-1">{tile}</View>
      ))}
    </View>
  );
}

export function PortfolioGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="flex-1" />
        ))}
      </TileGrid>
    </Skeleton>
  );
}

interface PortfolioGridProps {
  photos: Photo[];
  pendingUploads: PendingUpload[];
}

export function PortfolioGrid({ photos, pendingUploads }: PortfolioGridProps): ReactNode {
  const { t } = useTranslation('business');
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);

  function getPhotoLabel(photo: Photo): string {
    return t('portfolio.photo', { position: photos.indexOf(photo) + 1, total: photos.length });
  }

  return (
    <>
      <TileGrid>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={getPhotoLabel(photo)}
            onPress={() => setOpenPhotoId(photo.id)}
            className="flex-1"
          >
            <ApiImage url={photo.thumbnailUrl} className="flex-1 rounded-photo" />
            {index === 0 && (
              <View className="absolute bottom-1.5 left-1.5 rounded-full bg-ground/75 px-2 py-0.5">
                <Text variant="meta" isBold>
                  {t('portfolio.cover')}
                </Text>
              </View>
            )}
          </Touchable>
        ))}
        {pendingUploads.map((upload) => (
          <UploadPreview
            key={upload.photo.previewUri}
            upload={upload}
            className="flex-1 rounded-photo"
          />
        ))}
      </TileGrid>
      {openPhoto && (
        <PortfolioPhotoSheet
          title={getPhotoLabel(openPhoto)}
          photo={openPhoto}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}
