import { z } from 'zod';
import { ADMIN_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { listTeams } from './team-repository.ts';
import {
  teamChangesSchema,
  teamInputSchema,
  teamSchema,
} from './team-schemas.ts';
import { changeTeam, createTeam, removeTeam } from './team-service.ts';

const NAME_ERRORS = { 409: 'Another team has this name (teamNameTaken).' };

export const teamModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'listTeams',
      method: 'get',
      path: '/teams',
      summary: "List the company's teams by name",
      tags: ['Teams'],
      access: MANAGER_ROLES,
      response: { status: 200, schema: z.array(teamSchema) },
      handler: ({ context, caller }) =>
        listTeams(context.database, caller.companyId),
    }),
    defineRoute({
      operationId: 'createTeam',
      method: 'post',
      path: '/teams',
      summary: 'Create a team',
      tags: ['Teams', 'Units'],
      access: ADMIN_ROLES,
      body: teamInputSchema,
      response: { status: 201, schema: teamSchema },
      errors: NAME_ERRORS,
      handler: ({ context, caller, body }) => createTeam(context, caller, body),
    }),
    defineRoute({
      operationId: 'updateTeam',
      method: 'patch',
      path: '/teams/:id',
      summary: 'Rename a team or replace its members',
      tags: ['Teams', 'Units'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      body: teamChangesSchema,
      response: { status: 200, schema: teamSchema },
      errors: NAME_ERRORS,
      handler: ({ context, caller, params, body }) =>
        changeTeam(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'removeTeam',
      method: 'delete',
      path: '/teams/:id',
      summary: 'Delete a team. Its units stay, without a team',
      tags: ['Teams', 'Units'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      response: { status: 204 },
      handler: ({ context, caller, params }) =>
        removeTeam(context, caller, params.id),
    }),
  ],
};
