import { defineConfig } from 'vitest/config';

// Apart from the main configuration, so that `npm test` never calls a real processor.
export default defineConfig({
  test: {
    include: ['test/deploy/operator-adapter.contract.ts'],
    reporters: 'verbose',
    testTimeout: 120_000,
  },
});
