import { z } from 'zod';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/caller.ts';
import { retentionDaysSchema } from '../companies/company-schemas.ts';
import {
  createNumericParameter,
  idParamsSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import { sendStream } from '../http/stream-response.ts';
import type { ServerModule } from '../server-module.ts';
import { listDeletionRequests } from './deletion-request-repository.ts';
import {
  deletionDecisionInputSchema,
  deletionRequestInputSchema,
  deletionRequestSchema,
} from './deletion-schemas.ts';
import { requestDeletion, resolveDeletionRequest } from './deletion-service.ts';
import {
  createExportLink,
  getTicketUser,
  serializePersonalData,
} from './export-service.ts';
import { enforceRetention, previewRetention } from './retention-service.ts';

const exportLinkSchema = z
  .object({ path: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'ExportLink' });

const retentionPreviewSchema = z
  .object({ cutoffAt: timestampSchema, fixCount: z.int(), shiftCount: z.int() })
  .meta({ id: 'RetentionPreview' });

export const privacyModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'requestDeletion',
      method: 'post',
      path: '/deletion-requests',
      summary: "Request the deletion of a user's or unit's data",
      tags: ['DeletionRequests'],
      access: ALL_ROLES,
      body: deletionRequestInputSchema,
      response: { status: 201, schema: deletionRequestSchema },
      handler: ({ context, caller, body }) =>
        requestDeletion(context, caller, body),
    }),
    defineRoute({
      operationId: 'listDeletionRequests',
      method: 'get',
      path: '/deletion-requests',
      summary: "List the company's requests (admin) or the caller's own",
      tags: ['DeletionRequests'],
      access: ALL_ROLES,
      response: { status: 200, schema: z.array(deletionRequestSchema) },
      handler: ({ context, caller }) =>
        listDeletionRequests(
          context.database,
          caller.companyId,
          caller.role === 'admin' ? undefined : caller.userId,
        ),
    }),
    defineRoute({
      operationId: 'resolveDeletionRequest',
      method: 'patch',
      path: '/deletion-requests/:id',
      summary: 'Complete a request, which deletes the data, or reject it',
      tags: ['DeletionRequests'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      body: deletionDecisionInputSchema,
      response: { status: 200, schema: deletionRequestSchema },
      errors: { 409: 'The request already has the other decision.' },
      handler: ({ context, caller, params, body }) =>
        resolveDeletionRequest(context, caller, params.id, body),
    }),
    defineRoute({
      operationId: 'createExportLink',
      method: 'post',
      path: '/privacy/export-links',
      summary: "Create a one-minute link to all of the caller's data",
      tags: [],
      access: ALL_ROLES,
      response: { status: 201, schema: exportLinkSchema },
      handler: ({ context, caller }) => createExportLink(context, caller),
    }),
    defineRoute({
      operationId: 'downloadPersonalData',
      method: 'get',
      path: '/privacy/exports/:ticket',
      summary: "Download the data of the link's creator as a JSON file",
      tags: [],
      access: 'public',
      params: z.object({ ticket: z.string() }),
      response: { status: 200, contentTypes: ['application/json'] },
      errors: { 404: 'The link is unknown or expired.' },
      async handler({ context, params, response }) {
        const user = await getTicketUser(context, params.ticket);
        response.attachment('crewlight-data.json');
        await sendStream(
          response,
          serializePersonalData(context.database, user),
        );
      },
    }),
    defineRoute({
      operationId: 'previewRetention',
      method: 'get',
      path: '/company/retention-preview',
      summary: 'Count what a retention period would delete now',
      tags: [],
      access: ADMIN_ROLES,
      query: z.object({
        retentionDays: createNumericParameter(retentionDaysSchema),
      }),
      response: { status: 200, schema: retentionPreviewSchema },
      handler: ({ context, caller, query }) =>
        previewRetention(context, caller, query.retentionDays),
    }),
  ],
  jobs: [
    { name: 'enforce-retention', cron: '15 * * * *', run: enforceRetention },
  ],
};
