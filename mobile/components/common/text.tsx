import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fontFamilies, fontSizes, type ColorName } from '../../constants/theme';

export type TextVariant = keyof typeof fontSizes;

const BOLD_VARIANTS: readonly TextVariant[] = ['header', 'section', 'hero', 'wordmark'];

/** WCAG asks for 200%. The largest iOS sizes go beyond what a phone's width can lay out. */
export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to true from `header` upwards. */
  isBold?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  style,
  ...props
}: TextProps): ReactNode {
  const fontFamily = fontFamilies[(isBold ?? BOLD_VARIANTS.includes(variant)) ? 'bold' : 'regular'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Not an array: NativeWind appends to one, and the React Compiler would reuse the result.
      style={StyleSheet.flatten([fontSizes[variant], { fontFamily, color: colors[color] }, style])}
      {...props}
    />
  );
}
