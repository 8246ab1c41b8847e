import { z } from 'zod';
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { addUnit, removeUnit, renameUnit } from './unit-admin-service.ts';
import { listArchivedUnits } from './unit-repository.ts';
import {
  archivedUnitSchema,
  unitChangesSchema,
  unitInputSchema,
  unitSchema,
} from './unit-schemas.ts';
import { listVisibleUnits, viewUnit } from './unit-service.ts';
import { unitUpdateEvent } from './unit-updates.ts';

export const unitModule: ServerModule = {
  serverEvents: [unitUpdateEvent],
  routes: [
    defineRoute({
      operationId: 'listUnits',
      method: 'get',
      path: '/units',
      summary: "List the company's units by name. An employee gets their own",
      tags: ['Units'],
      access: ALL_ROLES,
      response: { status: 200, schema: z.array(unitSchema) },
      handler: ({ context, caller }) => listVisibleUnits(context, caller),
    }),
    defineRoute({
      operationId: 'listArchivedUnits',
      method: 'get',
      path: '/archived-units',
      summary: 'List the removed units, most recently removed first',
      tags: ['Units'],
      access: ADMIN_ROLES,
      response: { status: 200, schema: z.array(archivedUnitSchema) },
      handler: ({ context, caller }) =>
        listArchivedUnits(context.database, caller.companyId),
    }),
    defineRoute({
      operationId: 'getUnit',
      method: 'get',
      path: '/units/:id',
      summary: "Read a unit, also a removed one. A manager's read is logged",
      tags: ['Units'],
      access: ALL_ROLES,
      params: idParamsSchema,
      response: { status: 200, schema: unitSchema },
      handler: ({ context, caller, params }) =>
        viewUnit(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'addUnit',
      method: 'post',
      path: '/units',
      summary: 'Add a tracker, or a basic phone and ask for its consent',
      tags: ['Units'],
      access: ADMIN_ROLES,
      body: unitInputSchema,
      response: { status: 201, schema: unitSchema },
      errors: { 409: 'deviceIdTaken or phoneNumberTaken.' },
      handler: ({ context, caller, body }) => addUnit(context, caller, body),
    }),
    defineRoute({
      operationId: 'renameUnit',
      method: 'patch',
      path: '/units/:id',
      summary: 'Rename a unit',
      tags: ['Units'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      body: unitChangesSchema,
      response: { status: 200, schema: unitSchema },
      handler: ({ context, caller, params, body }) =>
        renameUnit(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'removeUnit',
      method: 'delete',
      path: '/units/:id',
      summary: 'Archive a unit: its ingest stops and its history stays',
      tags: ['Units'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      response: { status: 204 },
      handler: ({ context, caller, params }) =>
        removeUnit(context, caller, params.id),
    }),
  ],
};
