import type { Photo } from '@hearthcut/core/schemas/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../hooks/use-confirm';
import { useSnackbar } from '../../../hooks/use-snackbar';
import { useDeletePhotoMutation } from '../../../store/api/photos-api';
import { ApiImage } from '../../common/api-image';
import { Button } from '../../common/button';
import { Sheet } from '../../common/sheet';

interface PortfolioPhotoSheetProps {
  title: string;
  photo: Photo;
  onClose: () => void;
}

export function PortfolioPhotoSheet({
  title,
  photo,
  onClose,
}: PortfolioPhotoSheetProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const [deletePhoto, { isLoading }] = useDeletePhotoMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('portfolio.deleteQuestion'),
      message: t('portfolio.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    const { error } = await deletePhoto(photo.id);
    if (error) showError(error);
    else onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ApiImage
        url={photo.url}
        label={title}
        contentFit="contain"
        className="h-80 rounded-photo bg-raised"
      />
      <Button
        label={t('portfolio.delete')}
        icon="trash-can-outline"
        variant="danger"
        onPress={confirmDeletion}
        isLoading={isLoading}
        requiresNetwork
      />
    </Sheet>
  );
}
