import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  colors,
  fontFamilies,
  fontSizes,
  MIN_TOUCH_TARGET,
  radii,
} from '../../../mobile/constants/theme';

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
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        { width: `${100 / columnCount}%` },
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
  text: { ...fontSizes.row, fontFamily: fontFamilies.regular, color: colors.text },
  selectedText: { fontFamily: fontFamilies.bold, color: colors.ground },
});
