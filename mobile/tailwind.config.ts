import type { Config } from 'tailwindcss';
import { colors, radii, SPACING_UNIT } from './constants/theme';

const MAX_SPACING_STEP = 96;

// Tailwind's own scales are in rem, which NativeWind resolves to 14 px on a phone.
const spacingSteps = Array.from({ length: MAX_SPACING_STEP * 2 + 1 }, (_, index) => index / 2);

export default {
  content: ['./components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declarations are empty.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: {
      px: '1px',
      ...Object.fromEntries(spacingSteps.map((step) => [step, `${step * SPACING_UNIT}px`])),
    },
    borderRadius: {
      none: '0px',
      ...Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
} satisfies Config;
