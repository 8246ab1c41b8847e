import type { Request } from 'express';
import { z } from 'zod';
import { ADMIN_ROLES } from '../auth/caller.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import {
  sendSpreadsheet,
  SPREADSHEET_CONTENT_TYPES,
  spreadsheetFormatSchema,
} from '../spreadsheets/spreadsheet-writer.ts';
import {
  activationSheetInputSchema,
  importOptionsSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_SIZE_BYTES,
} from './import-schemas.ts';
import { importFile, previewImport } from './import-service.ts';
import { createActivationSheet, createTemplateSheet } from './import-sheets.ts';

const FILE_ERRORS = {
  413: 'payloadTooLarge (5 MB), importTooManyRows (10,000) or spreadsheetContentTooLarge.',
  415: 'spreadsheetTypeUnsupported or spreadsheetLegacyOrEncrypted.',
  422: 'spreadsheetNotUtf8, spreadsheetDamaged, importHeaderMissing, importColumnDuplicated or importEmpty.',
};

/** Express leaves `request.body` undefined when the request has no body. */
function getFileContent({ body }: Request): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

export const importModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'downloadImportTemplate',
      method: 'get',
      path: '/import-template',
      summary: 'Download an empty import file',
      tags: [],
      access: ADMIN_ROLES,
      query: z.object({ format: spreadsheetFormatSchema }),
      response: { status: 200, contentTypes: SPREADSHEET_CONTENT_TYPES },
      handler: ({ caller, query: { format }, response }) =>
        sendSpreadsheet(
          response,
          'crewlight-import',
          format,
          createTemplateSheet(caller, format),
        ),
    }),
    defineRoute({
      operationId: 'previewImport',
      method: 'post',
      path: '/import-previews',
      summary:
        'Check a CSV or XLSX file of units and invitations, and save nothing',
      tags: [],
      access: ADMIN_ROLES,
      query: importOptionsSchema,
      maxFileSizeBytes: MAX_IMPORT_SIZE_BYTES,
      response: { status: 200, schema: importPreviewSchema },
      errors: FILE_ERRORS,
      handler: ({ context, caller, query, request }) =>
        previewImport(context, caller, getFileContent(request), query),
    }),
    defineRoute({
      operationId: 'importFile',
      method: 'post',
      path: '/imports',
      summary: 'Save every row of a CSV or XLSX file, or none',
      tags: ['Users', 'Units', 'Teams'],
      access: ADMIN_ROLES,
      query: importOptionsSchema,
      maxFileSizeBytes: MAX_IMPORT_SIZE_BYTES,
      response: { status: 201, schema: importResultSchema },
      errors: {
        ...FILE_ERRORS,
        409: 'A concurrent request took an identifier: loginTaken, deviceIdTaken or phoneNumberTaken.',
        422: `importRowsInvalid, ${FILE_ERRORS[422]}`,
      },
      handler: ({ context, caller, query, request }) =>
        importFile(context, caller, getFileContent(request), query),
    }),
    defineRoute({
      operationId: 'downloadActivationSheet',
      method: 'post',
      path: '/activation-sheets',
      summary: 'Download the given activation codes with their users',
      tags: [],
      access: ADMIN_ROLES,
      body: activationSheetInputSchema,
      response: { status: 200, contentTypes: SPREADSHEET_CONTENT_TYPES },
      handler: async ({ context, caller, body, response }) => {
        const sheet = await createActivationSheet(
          context,
          caller,
          body.activationCodes,
        );
        await sendSpreadsheet(response, 'invitation-codes', body.format, sheet);
      },
    }),
  ],
};
