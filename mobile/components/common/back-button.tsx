import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { IconButton } from './icon-button';

export interface BackButtonProps {
  /** `close` ends a flow, as on a receipt. */
  kind?: 'back' | 'close';
  variant?: 'plain' | 'floating';
  onPress?: () => void;
}

export function BackButton({
  kind = 'back',
  variant,
  onPress = goBack,
}: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-left' : 'close'}
      label={t(`actions.${kind}`)}
      variant={variant}
      onPress={onPress}
    />
  );
}
