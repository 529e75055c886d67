import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useDevice } from '../../lib/device/device-context';
import type { PickedPhoto } from '../../lib/device/ports';
import { ListRow } from '../common/list-row';
import { PermissionBanner } from '../common/permission-banner';
import { RowGroup } from '../common/row-group';
import { Sheet } from '../common/sheet';

type PhotoSource = 'gallery' | 'camera';

interface PhotoSourceSheetProps extends PropsWithChildren {
  title: string;
  maxCount?: number;
  onPick: (photos: PickedPhoto[]) => void;
  /** Also called just before `onPick`. */
  onClose: () => void;
}

/** Offers the gallery and the camera. `children` are further `ListRow`s. */
export function PhotoSourceSheet({
  title,
  maxCount = 1,
  onPick,
  onClose,
  children,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation('photos');
  const { photoPicker } = useDevice();
  const { showError } = useSnackbar();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const picking =
      source === 'gallery' ? photoPicker.pickFromGallery(maxCount) : photoPicker.takePhoto();
    const result = await picking.catch(() => showError(t('unreadable')));
    setDeniedSource(result?.status === 'denied' ? source : null);
    if (result?.status !== 'picked') return;
    onClose();
    onPick(result.photos);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {deniedSource && (
        <PermissionBanner
          title={t(`${deniedSource}.deniedTitle`)}
          message={t(`${deniedSource}.deniedAdvice`)}
        />
      )}
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={t('gallery.label')}
          onPress={() => pickPhotos('gallery')}
          requiresNetwork
        />
        <ListRow
          icon="camera-outline"
          title={t('camera.label')}
          onPress={() => pickPhotos('camera')}
          requiresNetwork
        />
        {children}
      </RowGroup>
    </Sheet>
  );
}
