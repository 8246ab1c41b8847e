import moment from 'moment-timezone';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { loginSchema } from '../users/user-schemas.ts';

const timeZoneSchema = z
  .string()
  .refine(
    name => moment.tz.names().includes(name),
    'must be an IANA time zone, such as Europe/Berlin',
  );

export const companySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    serviceStatus: z.enum(['active', 'suspended']),
    timeZone: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Company' });

export const companyInputSchema = z.object({
  name: nameSchema,
  adminLogin: loginSchema,
  adminName: nameSchema.optional(),
  timeZone: timeZoneSchema,
});

export const retentionDaysSchema = z.int().min(7).max(3_650);

export const companySettingsSchema = z
  .object({
    timeZone: z.string(),
    noticeText: z.string().nullable(),
    noticeVersion: z.int(),
    retentionDays: z.int().nullable(),
  })
  .meta({ id: 'CompanySettings' });

export const companySettingsChangesSchema = z
  .object({
    timeZone: timeZoneSchema,
    noticeText: createTextSchema(1, 5_000).nullable().meta({
      description: "Null restores the clients' standard text.",
    }),
    retentionDays: retentionDaysSchema.nullable().meta({
      description: 'Null keeps location history indefinitely.',
    }),
  })
  .partial()
  .meta({ id: 'CompanySettingsChanges' });

export const trackingNoticeSchema = z
  .object({
    text: z.string().nullable().meta({
      description: "Null selects the clients' standard text.",
    }),
    version: z.int(),
    isAcknowledged: z.boolean(),
  })
  .meta({ id: 'TrackingNotice' });

export const noticeAcknowledgementInputSchema = z
  .object({ version: z.int32().min(1) })
  .meta({ id: 'NoticeAcknowledgementInput' });

export type Company = z.output<typeof companySchema>;
export type CompanyInput = z.output<typeof companyInputSchema>;
export type CompanySettings = z.output<typeof companySettingsSchema>;
export type CompanySettingsChanges = z.output<
  typeof companySettingsChangesSchema
>;
export type TrackingNotice = z.output<typeof trackingNoticeSchema>;
