import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-is-offline';
import { Badge } from './badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const APPEARANCES = {
  plain: { className: '', color: 'text' },
  tile: { className: 'rounded-card border border-hairline bg-raised', color: 'accent' },
  accent: { className: 'rounded-card bg-accent', color: 'ground' },
  /** Over a photo or a map. */
  floating: { className: 'rounded-full border border-text/20 bg-ground/80', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled = false,
  requiresNetwork = false,
  className = '',
}: IconButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (requiresNetwork && isOffline);
  const appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${appearance.className} ${isUnavailable ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={24} color={color ?? appearance.color} />
      <Badge count={badgeCount} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}
