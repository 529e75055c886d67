import { fileURLToPath } from 'node:url';

// Workers inherit this. A zone with summer time exposes dates that are wrongly read as UTC.
process.env.TZ = 'Europe/London';

const BABEL_CONFIG_PATH = fileURLToPath(new URL('mobile/babel.config.js', import.meta.url));

/** Name prefixes of the packages that ship ES modules, JSX or Flow, which Babel must compile. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@legendapp',
  '@react-native',
  '@reduxjs',
  'expo',
  'immer',
  'lottie-react-native',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
  'temporal-',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test'],
    testMatch: ['<rootDir>/mobile/**/*.test.{ts,tsx}', '<rootDir>/test/screens/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: BABEL_CONFIG_PATH, caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro follows engine.io-client's `browser` field, which replaces these files. Jest does not.
    moduleNameMapper: { '^(\\..*/(?:globals|polling-xhr|websocket))\\.node\\.js$': '$1.js' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/jest/hermes-globals.ts',
      '<rootDir>/test/jest/native-mocks.ts',
      '<rootDir>/test/jest/network-globals.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
    clearMocks: true,
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // Each worker loads the whole app, which takes about 1 GB.
  maxWorkers: 2,
  // With a cold cache, a file's first test also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
};
