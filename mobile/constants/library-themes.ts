import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamilies, radii } from './theme';

// Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  roundness: radii.card,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentLight,
    onPrimary: colors.ground,
    background: colors.ground,
    surface: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    error: colors.danger,
    inverseSurface: colors.hairline,
    inverseOnSurface: colors.text,
    backdrop: `${colors.scrim}99`,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.bar,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};
