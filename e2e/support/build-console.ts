import { existsSync } from 'node:fs';
import { expect, test as setup } from '@playwright/test';
import { buildConsole } from './vite-builds';

setup('the console builds without a warning', async () => {
  const outputDirectory = process.env.E2E_CONSOLE_DIRECTORY;

  const { stderr } = await buildConsole(outputDirectory);

  expect(existsSync(`${outputDirectory}/index.html`)).toBe(true);
  expect(stderr).toBe('');
});
