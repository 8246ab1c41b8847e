import { test as setup } from '@playwright/test';
import { buildConsole } from '../../support/vite-builds';

setup('the console builds with Redux DevTools enabled', () =>
  buildConsole(process.env.E2E_CONSOLE_DIRECTORY, 'test'),
);
