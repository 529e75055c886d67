import { defineConfig } from '@playwright/test';
import browserConfig from '../../playwright.config';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  workers: '75%',
  outputDir: '../../test-results/gallery',
  globalSetup: ['../browser/support/serve-app.ts', './support/serve-demo.ts'],
  projects: [
    { name: 'accessibility', testMatch: ['accessibility.spec.ts', 'dom-checks.spec.ts'] },
    {
      name: 'screenshots',
      testMatch: ['screenshots.spec.ts', 'readme-image.spec.ts'],
      teardown: 'contact-sheets',
    },
    { name: 'contact-sheets', testMatch: 'contact-sheets.spec.ts' },
  ],
});
