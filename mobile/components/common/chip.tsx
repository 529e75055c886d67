import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it, the chip is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Narrows the padding, for a row that should fit the screen. */
  isDense?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
  isDisabled = false,
  isDense = false,
  className = '',
}: ChipProps): ReactNode {
  const surface = isSelected ? 'border-accent bg-accent' : 'border-outline';
  const iconColor = isSelected ? 'ground' : 'secondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`justify-center py-1 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border py-1 ${isDense ? 'px-2' : 'px-3'} ${surface}`}
      >
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text color={isSelected ? 'ground' : 'text'} isBold className="shrink text-center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={iconColor} />}
      </View>
    </Touchable>
  );
}
