import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../constants/theme';

/** An unstyled input. Inside a sheet it is the library's, which lifts the sheet over the keyboard. */
export function BaseTextInput(props: TextInputProps): ReactNode {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input: ComponentType<TextInputProps> = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance="dark"
      cursorColor={colors.accent}
      placeholderTextColor={colors.secondary}
      {...props}
    />
  );
}
