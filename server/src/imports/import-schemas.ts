import { z } from 'zod';
import { roleSchema } from '../auth/caller.ts';
import { positionSourceSchema } from '../fixes/fix-schemas.ts';
import { spreadsheetFormatSchema } from '../spreadsheets/spreadsheet-writer.ts';
import { unitKindSchema } from '../units/unit-schemas.ts';
import { invitationSchema } from '../users/user-schemas.ts';

export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;

/** In the template's order. */
export const IMPORT_COLUMNS = [
  'name',
  'login',
  'deviceId',
  'phoneNumber',
  'role',
  'kind',
  'team',
] as const;

/** A row has a value in exactly one of these. */
export const IDENTIFIER_COLUMNS = ['login', 'deviceId', 'phoneNumber'] as const;

export const importOptionsSchema = z.object({
  missingPlus: z.enum(['reject', 'restore']).default('reject').meta({
    description:
      'restore asserts that every phone number without a + starts with its country code.',
  }),
});

const importColumnSchema = z.enum(IMPORT_COLUMNS).meta({ id: 'ImportColumn' });

const importErrorSchema = z
  .object({
    rowNumber: z
      .int()
      .meta({ description: 'As a spreadsheet program shows it.' }),
    column: importColumnSchema.nullable(),
    value: z
      .string()
      .meta({ description: "The cell's text, truncated when long." }),
    code: z
      .enum([
        'required',
        'tooShort',
        'tooLong',
        'invalidValue',
        'dateCell',
        'formulaError',
        'roundedNumber',
        'formattedNumber',
        'plusMissing',
        'identifierMissing',
        'multipleIdentifiers',
        'roleWithoutLogin',
        'vehicleWithLogin',
        'duplicate',
        'taken',
        'cellWithoutHeader',
        'unclosedQuote',
      ])
      .meta({ id: 'ImportErrorCode' }),
    lengthLimit: z
      .int()
      .nullable()
      .meta({ description: 'For tooShort and tooLong.' }),
    firstRowNumber: z
      .int()
      .nullable()
      .meta({ description: 'For duplicate: the first row with this value.' }),
  })
  .meta({ id: 'ImportError' });

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    name: z.string(),
    source: positionSourceSchema,
    identifier: z.string().meta({
      description: 'The login, device id or E.164 phone number, by source.',
    }),
    role: roleSchema.nullable(),
    kind: unitKindSchema,
    teamName: z.string().nullable(),
  })
  .meta({
    id: 'ImportRow',
    description:
      'A row with the source app is an invitation, and only it has a role.',
  });

export const importPreviewSchema = z
  .object({
    validRows: z.array(importRowSchema),
    errors: z.array(importErrorSchema),
    newTeamNames: z.array(z.string()),
    ignoredColumnNames: z.array(z.string()),
    ignoredSheetNames: z.array(z.string()),
  })
  .meta({ id: 'ImportPreview' });

export const importResultSchema = z
  .object({
    invitations: z.array(invitationSchema),
    trackerCount: z.int(),
    basicPhoneCount: z.int(),
    newTeamCount: z.int(),
  })
  .meta({ id: 'ImportResult' });

export const activationSheetInputSchema = z
  .object({
    format: spreadsheetFormatSchema,
    activationCodes: z
      .array(z.string().max(32))
      .min(1)
      .max(MAX_IMPORT_ROW_COUNT),
  })
  .meta({ id: 'ActivationSheetInput' });

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportColumn = z.output<typeof importColumnSchema>;
export type IdentifierColumn = (typeof IDENTIFIER_COLUMNS)[number];
export type ImportError = z.output<typeof importErrorSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
