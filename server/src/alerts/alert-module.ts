import { z } from 'zod';
import { MANAGER_ROLES } from '../auth/caller.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import {
  countUnreadAlerts,
  getAlertSettings,
  listAlerts,
} from './alert-repository.ts';
import {
  alertPageSchema,
  alertQuerySchema,
  alertReadInputSchema,
  alertSettingsChangesSchema,
  alertSettingsSchema,
} from './alert-schemas.ts';
import {
  changeAlertSettings,
  markAlertsRead,
  raiseConditionAlerts,
} from './alert-service.ts';

export const alertModule: ServerModule = {
  jobs: [
    {
      name: 'raise-condition-alerts',
      cron: '* * * * *',
      run: raiseConditionAlerts,
    },
  ],
  routes: [
    defineRoute({
      operationId: 'listAlerts',
      method: 'get',
      path: '/alerts',
      summary: "List the caller's alerts, most recently raised first",
      tags: ['Alerts'],
      access: MANAGER_ROLES,
      query: alertQuerySchema,
      response: { status: 200, schema: alertPageSchema },
      handler: ({ context, caller, query }) =>
        listAlerts(context.database, caller.companyId, caller.userId, query),
    }),
    defineRoute({
      operationId: 'countUnreadAlerts',
      method: 'get',
      path: '/alerts/unread-count',
      summary: "Count the caller's unread alerts",
      tags: ['Alerts'],
      access: MANAGER_ROLES,
      response: { status: 200, schema: z.object({ unreadCount: z.int() }) },
      handler: ({ context, caller }) =>
        countUnreadAlerts(context.database, caller.companyId, caller.userId),
    }),
    defineRoute({
      operationId: 'markAlertsRead',
      method: 'post',
      path: '/alerts/read-marks',
      summary: "Mark one alert in the caller's inbox, or all up to it, as read",
      tags: ['Alerts'],
      access: MANAGER_ROLES,
      body: alertReadInputSchema,
      response: { status: 204 },
      handler: ({ context, caller, body }) =>
        markAlertsRead(context, caller, body),
    }),
    defineRoute({
      operationId: 'getAlertSettings',
      method: 'get',
      path: '/alert-settings',
      summary: 'Read which kinds of alert the caller receives',
      tags: ['AlertSettings'],
      access: MANAGER_ROLES,
      response: { status: 200, schema: alertSettingsSchema },
      handler: ({ context, caller }) =>
        getAlertSettings(context.database, caller.companyId, caller.userId),
    }),
    defineRoute({
      operationId: 'changeAlertSettings',
      method: 'patch',
      path: '/alert-settings',
      summary: 'Change which kinds of alert the caller receives from now on',
      tags: ['AlertSettings'],
      access: MANAGER_ROLES,
      body: alertSettingsChangesSchema,
      response: { status: 200, schema: alertSettingsSchema },
      handler: ({ context, caller, body }) =>
        changeAlertSettings(context, caller, body),
    }),
  ],
};
