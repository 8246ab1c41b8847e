import { ALL_ROLES, EMPLOYEE_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { TIME_RANGE_ERRORS } from '../tracks/time-range.ts';
import { ingestAppFixes } from './app-fix-service.ts';
import { listFixPage } from './fix-history-service.ts';
import {
  fixBatchSchema,
  fixPageQuerySchema,
  fixPageSchema,
} from './fix-schemas.ts';
import { INGEST_ERRORS, ingestResultSchema } from './ingest-schemas.ts';

export const fixModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'uploadFixes',
      method: 'post',
      path: '/fixes',
      summary: "Store fixes that the caller's phone recorded while sharing",
      tags: [],
      access: EMPLOYEE_ROLES,
      isRateLimitExempt: true,
      body: fixBatchSchema,
      response: { status: 200, schema: ingestResultSchema },
      errors: INGEST_ERRORS,
      handler: ({ context, caller, body }) =>
        ingestAppFixes(context, caller, body),
    }),
    defineRoute({
      operationId: 'listFixes',
      method: 'get',
      path: '/units/:id/fixes',
      summary: "List a unit's fixes, oldest first",
      tags: ['Tracks'],
      access: ALL_ROLES,
      params: idParamsSchema,
      query: fixPageQuerySchema,
      response: { status: 200, schema: fixPageSchema },
      errors: TIME_RANGE_ERRORS,
      handler: ({ context, caller, params, query }) =>
        listFixPage(context, caller, params.id, query),
    }),
  ],
};
