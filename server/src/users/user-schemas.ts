import { z } from 'zod';
import { roleSchema } from '../auth/caller.ts';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

export const loginSchema = createTextSchema(2, 80)
  .regex(/^\S+$/, 'must not contain whitespace')
  .normalize()
  .toLowerCase();

export const userSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    login: z.string(),
    role: roleSchema,
    displayName: z.string(),
    unitId: idSchema.nullable(),
    state: z.enum(['invited', 'active', 'deactivated']).meta({
      id: 'UserState',
      description: 'A password reset returns a user to invited.',
    }),
  })
  .meta({ id: 'User' });

export const invitationInputSchema = z
  .object({ login: loginSchema, displayName: nameSchema, role: roleSchema })
  .meta({ id: 'InvitationInput' });

export const invitationSchema = z
  .object({
    user: userSchema,
    activationCode: z.string(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const userChangesSchema = z
  .object({ displayName: nameSchema, role: roleSchema, isActive: z.boolean() })
  .partial()
  .meta({ id: 'UserChanges' });

export type User = z.output<typeof userSchema>;
export type InvitationInput = z.output<typeof invitationInputSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
