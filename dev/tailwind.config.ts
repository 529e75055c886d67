import type { Config } from 'tailwindcss';
import appConfig from '../mobile/tailwind.config';

export default {
  ...appConfig,
  content: ['../mobile/components/**/*.{ts,tsx}', './{browser,panel}/**/*.tsx'],
} satisfies Config;
