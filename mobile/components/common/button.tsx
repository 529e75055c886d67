import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-is-offline';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

interface Appearance {
  className: string;
  color: ColorName;
}

const APPEARANCES = {
  accent: { className: 'border border-accent bg-accent px-3', color: 'ground' },
  go: { className: 'border border-go bg-go px-3', color: 'ground' },
  outline: { className: 'border border-accent px-3', color: 'accent' },
  // Translucent, so that the border also shows on a tinted banner.
  muted: { className: 'border border-text/25 px-3', color: 'text' },
  danger: { className: 'border border-hairline bg-hairline px-3', color: 'danger' },
  link: { className: '', color: 'accentLight' },
} satisfies Record<string, Appearance>;

type ButtonVariant = keyof typeof APPEARANCES;

function getAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  if (!isDisabled) return APPEARANCES[variant];
  const surface = variant === 'link' ? '' : 'border border-hairline bg-hairline px-3';
  return { className: `${surface} opacity-70`, color: 'secondary' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is for the one main action of a screen or sheet. */
  size?: 'regular' | 'large';
  icon?: IconName;
  /** Shown at the far end, such as the total on Confirm. */
  trailingLabel?: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'regular',
  icon,
  trailingLabel,
  accessibilityLabel,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  className = '',
}: ButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (requiresNetwork && isOffline);
  const { className: surface, color } = getAppearance(variant, isUnavailable);
  const height = size === 'large' ? 'py-3.5' : 'py-2';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1.5 rounded-card ${height} ${surface} ${className}`}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={variant === 'link' ? 'body' : 'row'}
        color={color}
        isBold
        className={trailingLabel ? 'flex-1 pl-1' : 'shrink text-center'}
      >
        {label}
      </Text>
      {trailingLabel ? (
        <Text variant="header" color={color} className="pr-1">
          {trailingLabel}
        </Text>
      ) : null}
    </Touchable>
  );
}
