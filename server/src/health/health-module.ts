import { z } from 'zod';
import { pingDatabase } from '../database/connection.ts';
import { createDatabaseUnavailableError } from '../http/api-error.ts';
import { timestampSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';

export const healthModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'checkHealth',
      method: 'get',
      path: '/health',
      summary: 'Check that the server and its database answer',
      tags: [],
      access: 'public',
      response: { status: 204 },
      errors: { 503: 'The database does not answer.' },
      async handler({ context }) {
        try {
          await pingDatabase(context.pool);
        } catch (error) {
          context.logger.warn({ err: error }, 'health check failed');
          throw createDatabaseUnavailableError();
        }
      },
    }),
    defineRoute({
      operationId: 'getServerTime',
      method: 'get',
      path: '/time',
      summary: "Get the server's time, to correct a client's clock",
      tags: [],
      access: 'public',
      response: { status: 200, schema: z.object({ now: timestampSchema }) },
      handler: ({ context }) => ({ now: context.clock.now() }),
    }),
  ],
};
