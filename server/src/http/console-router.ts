import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { type Router } from 'express';
import { ApiError } from './api-error.ts';

export const DEFAULT_CONSOLE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../web/dist',
);

/** Serves the built console. Every path outside `assets` is a client-side route. */
export function createConsoleRouter(consoleDirectory: string): Router {
  const router = express.Router();
  router.use(
    '/assets',
    express.static(path.join(consoleDirectory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    }),
    (_request, _response, next) => next('router'),
  );
  router.get('/{*path}', (_request, response) => {
    if (!existsSync(path.join(consoleDirectory, 'index.html'))) {
      throw new ApiError(
        404,
        'consoleNotBuilt',
        'The console is not built. Run "npm run build:console" in the repository root.',
      );
    }
    response.sendFile('index.html', { root: consoleDirectory });
  });
  return router;
}
