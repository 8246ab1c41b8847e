import { ADMIN_ROLES, ALL_ROLES } from '../auth/caller.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { getCompanySettings } from './company-repository.ts';
import {
  companySettingsChangesSchema,
  companySettingsSchema,
  noticeAcknowledgementInputSchema,
  trackingNoticeSchema,
} from './company-schemas.ts';
import { getTrackingNotice } from './notice-repository.ts';
import {
  acknowledgeNotice,
  updateCompanySettings,
} from './settings-service.ts';

export const companyModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'getCompanySettings',
      method: 'get',
      path: '/company/settings',
      summary: "Get the company's settings",
      tags: ['Company'],
      access: ADMIN_ROLES,
      response: { status: 200, schema: companySettingsSchema },
      handler: ({ context, caller }) =>
        getCompanySettings(context.database, caller.companyId),
    }),
    defineRoute({
      operationId: 'updateCompanySettings',
      method: 'patch',
      path: '/company/settings',
      summary: 'Change the time zone, tracking notice or retention period',
      tags: ['Company'],
      access: ADMIN_ROLES,
      body: companySettingsChangesSchema,
      response: { status: 200, schema: companySettingsSchema },
      handler: ({ context, caller, body }) =>
        updateCompanySettings(context, caller, body),
    }),
    defineRoute({
      operationId: 'getTrackingNotice',
      method: 'get',
      path: '/company/tracking-notice',
      summary: 'Get the tracking notice and whether the caller acknowledged it',
      tags: ['Company'],
      access: ALL_ROLES,
      response: { status: 200, schema: trackingNoticeSchema },
      handler: ({ context, caller }) =>
        getTrackingNotice(context.database, caller.companyId, caller.userId),
    }),
    defineRoute({
      operationId: 'acknowledgeTrackingNotice',
      method: 'post',
      path: '/company/tracking-notice/acknowledgements',
      summary: 'Acknowledge a version of the tracking notice',
      tags: ['Company'],
      access: ALL_ROLES,
      body: noticeAcknowledgementInputSchema,
      response: { status: 204 },
      handler: ({ context, caller, body }) =>
        acknowledgeNotice(context, caller, body.version),
    }),
  ],
};
