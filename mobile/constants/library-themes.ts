import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamilies, radii } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.card,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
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
