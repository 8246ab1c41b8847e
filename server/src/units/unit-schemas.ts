import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { MAX_DRAWN_ACCURACY_M } from '../fixes/fix-rules.ts';
import { fixSchema, positionSourceSchema } from '../fixes/fix-schemas.ts';
import {
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

export const deviceIdSchema = z
  .string()
  .trim()
  .min(1)
  .max(64)
  .regex(/^[\w.:-]+$/, 'must contain only letters, digits and . : _ -');

/** Parses an international number, with any spaces, dashes or brackets, to E.164. */
export const phoneNumberSchema = z
  .string()
  .trim()
  .min(1)
  .max(32)
  .regex(/^\(?(\+|00)[\d\s().-]+$/, 'must be digits after a + and country code')
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(
      text.replace(/^\(?(\+|00)/, '+'),
    );
    if (!phoneNumber?.isPossible()) {
      context.addIssue('has an unknown country code or the wrong length');
      return z.NEVER;
    }
    return String(phoneNumber.number);
  });

export const unitKindSchema = z
  .enum(['employee', 'vehicle'])
  .meta({ id: 'UnitKind' });

const unitStatusSchema = z
  .enum(['moving', 'stopped', 'offline', 'noFix'])
  .meta({ id: 'UnitStatus' });

const unitPositionSchema = fixSchema
  .pick({ lat: true, lon: true, headingDeg: true, recordedAt: true })
  .extend({ accuracyM: z.number().max(MAX_DRAWN_ACCURACY_M) })
  .meta({ id: 'UnitPosition', description: 'The last drawn fix.' });

const unitSharingSchema = z
  .object({
    state: z
      .enum(['onShift', 'paused', 'offShift'])
      .meta({ id: 'SharingState' }),
    shiftId: idSchema.nullable(),
    shiftStartedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'UnitSharing', description: 'Only for the source app.' });

const consentStateSchema = z
  .enum(['pending', 'granted', 'withdrawn'])
  .meta({ id: 'ConsentState', description: 'Only for the source network.' });

const unitDriverSchema = z
  .object({ userId: idSchema, displayName: z.string() })
  .meta({ id: 'UnitDriver' });

export const unitSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    kind: unitKindSchema,
    source: positionSourceSchema,
    deviceId: z.string().nullable(),
    phoneNumber: z.string().nullable(),
    status: unitStatusSchema,
    offlineAt: timestampSchema.nullable().meta({
      description: 'Without a newer fix, the unit is offline after this time.',
    }),
    lastFixId: idSchema.nullable(),
    lastFix: fixSchema.nullable(),
    position: unitPositionSchema.nullable(),
    sharing: unitSharingSchema.nullable(),
    consentState: consentStateSchema.nullable(),
    consentRequestedAt: timestampSchema.nullable().meta({
      description: 'Null until the gateway accepts a consent request.',
    }),
    nextPositionRequestAt: timestampSchema.nullable().meta({
      description: 'A position request before this time gets a 429.',
    }),
    userId: idSchema.nullable().meta({
      description: 'The employee whose app is this unit, unless deactivated.',
    }),
    driver: unitDriverSchema.nullable(),
    teamId: idSchema.nullable(),
    archivedAt: timestampSchema.nullable().meta({
      description: 'When the unit was removed.',
    }),
    version: z.int().meta({
      description:
        'Increases with each change. Discard a copy whose version is lower than the cached one.',
    }),
  })
  .meta({ id: 'Unit' });

export const archivedUnitSchema = unitSchema
  .pick({
    id: true,
    name: true,
    kind: true,
    source: true,
    deviceId: true,
    phoneNumber: true,
  })
  .extend({ archivedAt: timestampSchema })
  .meta({
    id: 'ArchivedUnit',
    description: 'A removed unit, without its positions.',
  });

const trackerInputSchema = z
  .object({
    name: nameSchema,
    kind: unitKindSchema,
    source: z.literal('tracker'),
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'TrackerInput' });

const basicPhoneInputSchema = z
  .object({
    name: nameSchema,
    kind: unitKindSchema,
    source: z.literal('network'),
    phoneNumber: phoneNumberSchema,
  })
  .meta({ id: 'BasicPhoneInput' });

export const unitInputSchema = z
  .discriminatedUnion('source', [trackerInputSchema, basicPhoneInputSchema])
  .meta({ id: 'UnitInput' });

/** Strict, so that an attempt to edit a device id or phone number is an error. */
export const unitChangesSchema = z
  .strictObject({ name: nameSchema })
  .meta({ id: 'UnitChanges' });

export type Unit = z.output<typeof unitSchema>;
export type ArchivedUnit = z.output<typeof archivedUnitSchema>;
export type UnitStatus = z.output<typeof unitStatusSchema>;
export type UnitSharing = z.output<typeof unitSharingSchema>;
export type UnitInput = z.output<typeof unitInputSchema>;
export type UnitChanges = z.output<typeof unitChangesSchema>;

/** Identifies a unit in work that spans companies, such as a gateway batch. */
export interface UnitKey {
  companyId: string;
  unitId: string;
}
