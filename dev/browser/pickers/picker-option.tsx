import type { ReactElement } from 'react';
import { Text } from '../../../mobile/components/common/text';
import { Touchable } from '../../../mobile/components/common/touchable';

interface PickerOptionProps {
  text: string;
  accessibilityLabel?: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One cell of a wrapping grid of days, hours or minutes. */
export function PickerOption({
  text,
  accessibilityLabel,
  columnCount,
  isSelected,
  isDisabled = false,
  onPress,
}: PickerOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: `${100 / columnCount}%`, minWidth: 0 }}
      className={`items-center justify-center rounded-card ${isSelected ? 'bg-accent' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Text variant="row" color={isSelected ? 'ground' : 'text'} isBold={isSelected}>
        {text}
      </Text>
    </Touchable>
  );
}
