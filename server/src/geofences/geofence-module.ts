import { z } from 'zod';
import { MANAGER_ROLES } from '../auth/caller.ts';
import { SECOND_MS } from '../clock.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { listGeofences } from './geofence-repository.ts';
import {
  geofenceInputSchema,
  geofenceSchema,
  occupancySchema,
  visitSchema,
} from './geofence-schemas.ts';
import {
  archiveGeofence,
  createGeofence,
  listGeofenceVisits,
  replaceGeofence,
} from './geofence-service.ts';
import { evaluateVisits } from './visits/visit-evaluation.ts';
import { listOccupancy } from './visits/visit-repository.ts';

const SHAPE_ERRORS = {
  400: 'The polygon is unusable (polygonSelfIntersects, polygonTooSmall, polygonTooLarge).',
};

export const geofenceModule: ServerModule = {
  jobs: [
    { name: 'evaluate-visits', intervalMs: 2 * SECOND_MS, run: evaluateVisits },
  ],
  routes: [
    defineRoute({
      operationId: 'listGeofences',
      method: 'get',
      path: '/geofences',
      summary: "List the company's geofences by name",
      tags: ['Geofences'],
      access: MANAGER_ROLES,
      response: { status: 200, schema: z.array(geofenceSchema) },
      handler: ({ context, caller }) =>
        listGeofences(context.database, caller.companyId),
    }),
    defineRoute({
      operationId: 'createGeofence',
      method: 'post',
      path: '/geofences',
      summary:
        'Create a geofence, which also gets the visits of the last 7 days',
      tags: ['Geofences'],
      access: MANAGER_ROLES,
      body: geofenceInputSchema,
      response: { status: 201, schema: geofenceSchema },
      errors: {
        ...SHAPE_ERRORS,
        409: 'The company has 5,000 geofences (geofenceLimitReached).',
      },
      handler: ({ context, caller, body }) =>
        createGeofence(context, caller, body),
    }),
    defineRoute({
      operationId: 'replaceGeofence',
      method: 'put',
      path: '/geofences/:id',
      summary: 'Change a geofence. A new shape applies from now on',
      tags: ['Geofences'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      body: geofenceInputSchema,
      response: { status: 200, schema: geofenceSchema },
      errors: SHAPE_ERRORS,
      handler: ({ context, caller, params, body }) =>
        replaceGeofence(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'removeGeofence',
      method: 'delete',
      path: '/geofences/:id',
      summary: 'Archive a geofence. Its visits stay',
      tags: ['Geofences'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      response: { status: 204 },
      handler: ({ context, caller, params }) =>
        archiveGeofence(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'listGeofenceVisits',
      method: 'get',
      path: '/geofences/:id/visits',
      summary: "List the geofence's last 100 visits, open ones first",
      tags: ['Visits'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      response: { status: 200, schema: z.array(visitSchema) },
      handler: ({ context, caller, params }) =>
        listGeofenceVisits(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'listGeofenceOccupancy',
      method: 'get',
      path: '/geofence-occupancy',
      summary: 'Count the open visits of each geofence that has any',
      tags: ['Visits'],
      access: MANAGER_ROLES,
      response: { status: 200, schema: z.array(occupancySchema) },
      handler: ({ context, caller }) =>
        listOccupancy(context.database, caller.companyId),
    }),
  ],
};
