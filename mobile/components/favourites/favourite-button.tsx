import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useSetFavouriteMutation } from '../../store/api/favourites-api';
import { IconButton } from '../common/icon-button';

interface FavouriteButtonProps {
  stylistId: string;
  name: string;
  isFavourite: boolean;
  variant?: 'plain' | 'floating';
}

export function FavouriteButton({
  stylistId,
  name,
  isFavourite,
  variant,
}: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation('favourites');
  const { showError } = useSnackbar();
  const [setFavourite] = useSetFavouriteMutation();

  async function toggleFavourite(): Promise<void> {
    const { error } = await setFavourite({ stylistId, isFavourite: !isFavourite });
    if (error) showError(error);
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accent' : 'text'}
      label={t(isFavourite ? 'remove' : 'add', { name })}
      variant={variant}
      requiresNetwork
      onPress={toggleFavourite}
    />
  );
}
