import { ADMIN_ROLES, ALL_ROLES } from '../auth/caller.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { getUser } from '../users/user-repository.ts';
import { listAccessEvents, listAuditEvents } from './audit-repository.ts';
import {
  auditEventPageSchema,
  auditPageQuerySchema,
  auditQuerySchema,
} from './audit-schemas.ts';

export const auditModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'listAuditEvents',
      method: 'get',
      path: '/audit-events',
      summary: 'List location views and admin actions, newest first',
      tags: ['Audit'],
      access: ADMIN_ROLES,
      query: auditQuerySchema,
      response: { status: 200, schema: auditEventPageSchema },
      handler: ({ context, caller, query }) =>
        listAuditEvents(context.database, caller.companyId, query),
    }),
    defineRoute({
      operationId: 'listAccessEvents',
      method: 'get',
      path: '/privacy/access-events',
      summary: "List who viewed the caller's location or reset their password",
      tags: ['Audit'],
      access: ALL_ROLES,
      query: auditPageQuerySchema,
      response: { status: 200, schema: auditEventPageSchema },
      async handler({ context: { database }, caller, query }) {
        const user = await getUser(database, caller.companyId, caller.userId);
        return listAccessEvents(database, caller.companyId, user, query.cursor);
      },
    }),
  ],
};
