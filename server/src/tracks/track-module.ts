import { ALL_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { TIME_RANGE_ERRORS, timeRangeSchema } from './time-range.ts';
import { trackSchema } from './track-schemas.ts';
import { getTrack } from './track-service.ts';

export const trackModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'getTrack',
      method: 'get',
      path: '/units/:id/track',
      summary: "Read a unit's totals, stops and timeline",
      tags: ['Tracks'],
      access: ALL_ROLES,
      params: idParamsSchema,
      query: timeRangeSchema,
      response: { status: 200, schema: trackSchema },
      errors: TIME_RANGE_ERRORS,
      handler: ({ context, caller, params, query }) =>
        getTrack(context, caller, params.id, query),
    }),
  ],
};
