import { existsSync } from 'node:fs';
import { expect, test as setup } from '@playwright/test';
import { buildPreview } from './vite-builds';

setup('the preview builds', async () => {
  const outputDirectory = process.env.E2E_PREVIEW_DIRECTORY;

  await buildPreview(outputDirectory);

  expect(existsSync(`${outputDirectory}/index.html`)).toBe(true);
});
