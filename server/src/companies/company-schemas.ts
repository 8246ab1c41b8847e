import moment from 'moment-timezone';
import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { loginSchema } from '../users/user-schemas.ts';

export const timeZoneSchema = z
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

export type Company = z.output<typeof companySchema>;
export type CompanyInput = z.output<typeof companyInputSchema>;
