import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Text, type TextVariant } from './text';
import { Touchable } from './touchable';

const SELECTED_SURFACES = { accent: 'bg-accent', go: 'bg-go' };

interface ChoiceTileProps {
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Small text above the label. */
  overline?: string;
  label?: string;
  labelVariant?: TextVariant;
  /** Small text below the label. */
  caption?: string;
  accessibilityLabel?: string;
  tone?: keyof typeof SELECTED_SURFACES;
  isDisabled?: boolean;
  className?: string;
}

/** A rectangular radio button, as for a day, a time, a tip or a role. */
export function ChoiceTile({
  isSelected,
  onPress,
  icon,
  overline,
  label,
  labelVariant = 'header',
  caption,
  accessibilityLabel,
  tone = 'accent',
  isDisabled = false,
  className = '',
}: ChoiceTileProps): ReactNode {
  const surface = isSelected ? SELECTED_SURFACES[tone] : 'bg-field';
  const secondaryColor = isSelected ? 'ground' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-card px-1 py-2 ${surface} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={24} color={secondaryColor} />}
      {overline ? (
        <Text variant="meta" color={secondaryColor}>
          {overline}
        </Text>
      ) : null}
      {label ? (
        <Text
          variant={labelVariant}
          color={isSelected ? 'ground' : 'text'}
          isBold
          className="text-center"
        >
          {label}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="meta" color={secondaryColor} className="text-center">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
