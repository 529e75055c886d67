import type { Photo } from '@hearthcut/core/schemas/photos';
import type { LicenceInput } from '@hearthcut/core/schemas/stylist-settings';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PickedPhoto } from '../../../lib/device/ports';
import { ApiImage } from '../../common/api-image';
import { FieldError } from '../../common/field-error';
import { Icon } from '../../common/icon';
import { Tag } from '../../common/tag';
import { Text } from '../../common/text';
import { Touchable } from '../../common/touchable';
import { PhotoSourceSheet } from '../../photos/photo-source-sheet';
import { UploadPreview } from '../../photos/upload-preview';
import type { PhotoUploader } from '../../photos/use-photo-upload';

interface LicencePhotoFieldProps {
  control: Control<LicenceInput>;
  initialPhoto: Photo | undefined;
  uploader: PhotoUploader;
}

export function LicencePhotoField({
  control,
  initialPhoto,
  uploader,
}: LicencePhotoFieldProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ control, name: 'photoId' });
  const [photo, setPhoto] = useState(initialPhoto);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [upload] = uploader.pendingUploads;

  async function replacePhoto(pickedPhotos: PickedPhoto[]): Promise<void> {
    const [savedPhoto] = await uploader.uploadPhotos(pickedPhotos);
    if (!savedPhoto) return;
    setPhoto(savedPhoto);
    onChange(savedPhoto.id);
  }

  return (
    <View className="gap-1">
      <Touchable
        aria-label={t(photo ? 'licence.photo.replace' : 'licence.photo.add')}
        disabled={Boolean(upload)}
        onPress={() => setIsSheetOpen(true)}
        className={`overflow-hidden rounded-card border bg-raised ${photo ? '' : 'border-dashed'} ${error ? 'border-danger' : 'border-outline'}`}
      >
        {photo ? (
          <>
            <ApiImage url={photo.url} contentFit="contain" isPrivate className="aspect-[3/2]" />
            <View className="absolute bottom-2 right-2">
              <Tag icon="camera-outline" iconColor="accent">
                {t('common:actions.change')}
              </Tag>
            </View>
          </>
        ) : (
          <View className="min-h-56 items-center justify-center gap-1 p-4">
            <Icon name="camera-plus-outline" size={36} color="accent" />
            <Text variant="row" isBold className="text-center">
              {t('licence.photo.add')}
            </Text>
            <Text color="secondary" className="text-center">
              {t('licence.photo.advice')}
            </Text>
          </View>
        )}
        {upload && <UploadPreview upload={upload} className="absolute inset-0" />}
      </Touchable>
      <View className="px-1">
        <FieldError message={error?.message} />
        <Text variant="meta" color="secondary">
          {t('licence.privacy')}
        </Text>
      </View>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('licence.photo.title')}
          onPick={replacePhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
