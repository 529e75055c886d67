/** Design tokens, in px. Tailwind, Paper and the navigators all read them from here. */

export const colors = {
  ground: '#151618',
  bar: '#191a1c',
  raised: '#202123',
  field: '#1f2937',
  hairline: '#2a2c30',
  outline: '#47494e',
  text: '#ffffff',
  secondary: '#9ca3af',
  accent: '#f05e23',
  gold: '#c2a523',
  price: '#a3e635',
  go: '#22c55e',
  star: '#fbbf24',
  info: '#60a5fa',
  danger: '#f87171',
  warning: '#f59e0b',
  scrim: '#000000',
  // Text on tinted surfaces, where the base hue has a contrast below 4.5.
  accentLight: '#f4703a',
  infoLight: '#bfdbfe',
  goLight: '#bbf7d0',
  warningLight: '#fde68a',
  dangerLight: '#fecaca',
} as const;

export type ColorName = keyof typeof colors;

/** One family per weight: Android does not synthesise the weights of a bundled font. */
export const fontFamilies = {
  regular: 'Urbanist_500Medium',
  bold: 'Urbanist_700Bold',
} as const;

export const fontSizes = {
  meta: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  row: { fontSize: 16, lineHeight: 22 },
  header: { fontSize: 18, lineHeight: 24 },
  section: { fontSize: 20, lineHeight: 26 },
  hero: { fontSize: 26, lineHeight: 32 },
  wordmark: { fontSize: 36, lineHeight: 44 },
} as const;

export const radii = { photo: 8, card: 10, dialog: 16, full: 9999 } as const;

/** Tailwind's spacing scale counts in this unit: `p-4` is 16 px. */
export const SPACING_UNIT = 4;

export const spacing = { small: 8, medium: 12, large: 16 } as const;

export const MIN_TOUCH_TARGET = 44;

export const MOTION_DURATION_MS = 250;
