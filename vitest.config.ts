import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test file with two API processes opens about 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    restoreMocks: true,
    expect: { requireAssertions: true },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{core,server}/src/**/*.test.ts', '{dev,test,bench}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/bundles/**', 'test/screens/**'],
        },
      },
      { extends: true, test: { name: 'bundles', include: ['test/bundles/*.test.ts'] } },
    ],
  },
});
