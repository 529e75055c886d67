import { LIMITS } from '@hearthcut/core/limits';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';
import { spacing } from '../../constants/theme';
import { Text } from '../common/text';

/** Six digits share the width of the card. */
const MAX_DIGIT_FONT_SCALE = 1.4;

function renderDigitBox({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
  const border = isFocused ? 'border-2 border-accent' : 'border border-outline';
  return (
    <View
      key={index}
      aria-hidden
      className={`h-14 flex-1 items-center justify-center rounded-card ${border}`}
    >
      <Text variant="hero" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
        {symbol}
      </Text>
    </View>
  );
}

interface CodeInputProps {
  ref: Ref<TextInput>;
  code: string;
  onChange: (code: string) => void;
}

/** One text field, drawn as a box for each digit. It drops anything else from a pasted code. */
export function CodeInput({ ref, code, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <CodeField
      ref={ref}
      aria-label={t('code.label')}
      value={code}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength))}
      cellCount={LIMITS.signInCodeLength}
      // The default limit would cut "123 456" short before the space is dropped.
      maxLength={undefined}
      renderCell={renderDigitBox}
      rootStyle={{ gap: spacing.small }}
      // The library leaves the field's own text faintly visible over the boxes.
      textInputStyle={{ color: 'transparent' }}
      inputMode="numeric"
      keyboardAppearance="dark"
      autoFocus
    />
  );
}
