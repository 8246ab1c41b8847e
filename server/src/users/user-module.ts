import { z } from 'zod';
import { ADMIN_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { inviteUser } from './invitation-service.ts';
import { resetPassword } from './password-reset-service.ts';
import { changeUser } from './user-change-service.ts';
import { listUsers } from './user-repository.ts';
import {
  invitationInputSchema,
  invitationSchema,
  userChangesSchema,
  userSchema,
} from './user-schemas.ts';

export const userModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'inviteUser',
      method: 'post',
      path: '/invitations',
      summary: 'Invite a user. An employee also gets a unit',
      tags: ['Users', 'Units'],
      access: ADMIN_ROLES,
      body: invitationInputSchema,
      response: { status: 201, schema: invitationSchema },
      errors: { 409: 'The login is taken.' },
      handler: ({ context, caller, body }) => inviteUser(context, caller, body),
    }),
    defineRoute({
      operationId: 'listUsers',
      method: 'get',
      path: '/users',
      summary: "List the company's users",
      tags: ['Users'],
      access: ADMIN_ROLES,
      response: { status: 200, schema: z.array(userSchema) },
      handler: ({ context, caller }) =>
        listUsers(context.database, caller.companyId),
    }),
    defineRoute({
      operationId: 'updateUser',
      method: 'patch',
      path: '/users/:id',
      summary: 'Rename, deactivate or reactivate a user, or change their role',
      tags: ['Users'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      body: userChangesSchema,
      response: { status: 200, schema: userSchema },
      errors: { 409: 'The user is the last admin.' },
      handler: ({ context, caller, params, body }) =>
        changeUser(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'resetPassword',
      method: 'post',
      path: '/users/:id/password-resets',
      summary: "Invalidate a user's password and tokens, and issue a new code",
      tags: ['Users'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      response: { status: 201, schema: invitationSchema },
      errors: { 409: 'The user is deactivated.' },
      handler: ({ context, caller, params }) =>
        resetPassword(context, caller, params.id),
    }),
  ],
};
