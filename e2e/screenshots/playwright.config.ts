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
});
