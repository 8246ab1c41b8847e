import { existsSync } from 'node:fs';
import { expect, test as setup } from '@playwright/test';
import { buildConsole } from './vite-builds';

setup('the console builds', async () => {
  const outputDirectory = process.env.E2E_CONSOLE_DIRECTORY;

  await buildConsole(outputDirectory);

  expect(existsSync(`${outputDirectory}/index.html`)).toBe(true);
});
