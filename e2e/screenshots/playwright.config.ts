import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from '../support/browser-options';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../../test-results/screenshots',
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  use: {
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 30_000,
  },
  projects: [
    {
      name: 'build-preview',
      testDir: '../support',
      testMatch: 'build-preview.ts',
      timeout: 0,
    },
    {
      name: 'build-console',
      testMatch: 'build-console.ts',
      timeout: 0,
    },
    {
      name: 'phone',
      testMatch: 'phone-*.spec.ts',
      dependencies: ['build-preview'],
    },
    {
      name: 'console',
      testMatch: 'console-*.spec.ts',
      dependencies: ['build-console'],
    },
  ],
});
