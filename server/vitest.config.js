import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Enough to keep two cores busy, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 4,
    // Each file has its own database and server, so workers can reuse loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
