import { EMPLOYEE_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { listShiftPage } from './shift-history-service.ts';
import {
  shiftInputSchema,
  shiftPageQuerySchema,
  shiftPageSchema,
  shiftSchema,
} from './shift-schemas.ts';
import { endExpiredShifts, saveShift } from './shift-service.ts';

export const shiftModule: ServerModule = {
  jobs: [
    { name: 'end-expired-shifts', cron: '* * * * *', run: endExpiredShifts },
  ],
  routes: [
    defineRoute({
      operationId: 'saveShift',
      method: 'put',
      path: '/shifts/:id',
      summary: "Create the caller's shift, or add its pauses and end",
      tags: ['Shifts'],
      access: EMPLOYEE_ROLES,
      params: idParamsSchema,
      body: shiftInputSchema,
      response: { status: 200, schema: shiftSchema },
      errors: {
        400: 'A time is over 5 minutes in the future (timeInFuture).',
        409: 'The unit was removed (unitRemoved), or the shift started before a completed deletion (dataDeleted).',
      },
      handler: ({ context, caller, params, body }) =>
        saveShift(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'listShifts',
      method: 'get',
      path: '/shifts',
      summary: "List the caller's shifts with their totals, newest first",
      tags: ['Shifts'],
      access: EMPLOYEE_ROLES,
      query: shiftPageQuerySchema,
      response: { status: 200, schema: shiftPageSchema },
      handler: ({ context, caller, query }) =>
        listShiftPage(context, caller, query),
    }),
  ],
};
