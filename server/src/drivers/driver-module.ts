import { z } from 'zod';
import { EMPLOYEE_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { findDriverAssignment } from './driver-repository.ts';
import { driverAssignmentSchema, driverInputSchema } from './driver-schemas.ts';
import {
  assignDriver,
  listDriverAssignments,
  unassignDriver,
} from './driver-service.ts';

export const driverModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'assignDriver',
      method: 'put',
      path: '/units/:id/driver',
      summary: "Make an employee the vehicle's driver from now on",
      tags: ['Drivers'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      body: driverInputSchema,
      response: { status: 204 },
      errors: {
        409: 'The unit is not a vehicle, or the user is not an active employee.',
      },
      handler: ({ context, caller, params, body }) =>
        assignDriver(context, caller, params.id, body.userId),
    }),
    defineRoute({
      operationId: 'unassignDriver',
      method: 'delete',
      path: '/units/:id/driver',
      summary: "End the vehicle's current driver assignment",
      tags: ['Drivers'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      response: { status: 204 },
      handler: ({ context, caller, params }) =>
        unassignDriver(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'listDriverAssignments',
      method: 'get',
      path: '/units/:id/driver-assignments',
      summary: "List the vehicle's last 100 driver assignments, newest first",
      tags: ['Drivers'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      response: { status: 200, schema: z.array(driverAssignmentSchema) },
      handler: ({ context, caller, params }) =>
        listDriverAssignments(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'getOwnVehicle',
      method: 'get',
      path: '/me/vehicle',
      summary: "Read the caller's current driver assignment",
      tags: ['Drivers'],
      access: EMPLOYEE_ROLES,
      response: {
        status: 200,
        schema: z.object({ assignment: driverAssignmentSchema.nullable() }),
      },
      handler: async ({ context, caller }) => ({
        assignment: await findDriverAssignment(
          context.database,
          caller.companyId,
          caller.userId,
        ),
      }),
    }),
  ],
};
