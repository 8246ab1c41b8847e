import { existsSync } from 'node:fs';
import { expect, test as setup } from '@playwright/test';
import { buildPreview } from './vite-builds';

setup('the preview builds without a warning', async () => {
  const outputDirectory = process.env.E2E_PREVIEW_DIRECTORY;

  const { stderr } = await buildPreview(outputDirectory);

  expect(existsSync(`${outputDirectory}/index.html`)).toBe(true);
  expect(stderr).toBe('');
});
