import { defineConfig } from '@playwright/test';
import {
  BROWSER_OPTIONS,
  CONSOLE_PAGE_OPTIONS,
  PHONE_PAGE_OPTIONS,
} from './e2e/support/browser-options';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: BROWSER_OPTIONS,
    // The layout is the same, and the CPU draws a quarter of the pixels.
    deviceScaleFactor: 0.5,
    // Each test starts with an empty cache, so the servers would compress the same 4 MB for each.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
  projects: [
    // First, so that its long test runs beside the builds.
    { name: 'protocol', testDir: 'e2e/protocol' },
    { name: 'build-preview', testMatch: 'e2e/support/build-preview.ts' },
    { name: 'build-console', testMatch: 'e2e/support/build-console.ts' },
    {
      name: 'phone',
      testDir: 'e2e/phone',
      dependencies: ['build-preview'],
      use: PHONE_PAGE_OPTIONS,
    },
    {
      name: 'console',
      testDir: 'e2e/console',
      dependencies: ['build-console', 'build-preview'],
      use: CONSOLE_PAGE_OPTIONS,
    },
  ],
});
