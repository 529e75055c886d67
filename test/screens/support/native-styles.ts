import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    cwd: 'mobile',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Under Jest, NativeWind ignores `className`. This turns on the runtime that a phone uses. */
export function applyNativeStyles() {
  setupAllComponents();
  registerCSS(css, { ignorePropertyWarningRegex: ['^--tw-'] });
}
