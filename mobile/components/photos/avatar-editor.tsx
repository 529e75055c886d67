import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useDeletePhotoMutation } from '../../store/api/photos-api';
import { Avatar } from '../common/avatar';
import { Icon } from '../common/icon';
import { ListRow } from '../common/list-row';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { PhotoSourceSheet } from './photo-source-sheet';
import { UploadPreview } from './upload-preview';
import { usePhotoUpload } from './use-photo-upload';

/** The signed-in user's photo. A change is saved at once. */
export function AvatarEditor(): ReactNode {
  const { t } = useTranslation('photos');
  const account = useAccount();
  const { showError } = useSnackbar();
  const [deletePhoto] = useDeletePhotoMutation();
  const { uploadPhotos, pendingUploads } = usePhotoUpload('avatar');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [upload] = pendingUploads;
  const photoId = account?.photoId;

  function removePhoto(id: string): void {
    setIsSheetOpen(false);
    deletePhoto(id).unwrap().catch(showError);
  }

  return (
    <>
      <Touchable
        disabled={Boolean(upload)}
        onPress={() => setIsSheetOpen(true)}
        className="items-center gap-2 self-center"
      >
        <View>
          <Avatar name={account?.name ?? ''} photoUrl={account?.photoUrl} size={96} />
          {upload && <UploadPreview upload={upload} className="absolute inset-0 rounded-full" />}
          <View className="absolute -bottom-0.5 -right-0.5 rounded-full border-2 border-ground bg-accent p-1.5">
            <Icon name="camera" size={16} color="ground" />
          </View>
        </View>
        <Text color="accent" isBold>
          {t(photoId ? 'avatar.change' : 'avatar.add')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('avatar.title')}
          onPick={uploadPhotos}
          onClose={() => setIsSheetOpen(false)}
        >
          {photoId ? (
            <ListRow
              icon="trash-can-outline"
              iconColor="danger"
              title={t('avatar.remove')}
              titleColor="danger"
              onPress={() => removePhoto(photoId)}
              requiresNetwork
            />
          ) : null}
        </PhotoSourceSheet>
      )}
    </>
  );
}
