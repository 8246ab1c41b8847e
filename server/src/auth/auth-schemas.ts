import { z } from 'zod';
import { companySchema } from '../companies/company-schemas.ts';
import { createTextSchema } from '../http/common-schemas.ts';
import { userSchema } from '../users/user-schemas.ts';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z
  .object({
    login: createTextSchema(1, 100).normalize().toLowerCase(),
    password: currentPasswordSchema,
  })
  .meta({ id: 'Credentials' });

export const consoleSessionSchema = z.object({ remember: z.boolean() });

export const consoleCredentialsSchema = credentialsSchema
  .extend(consoleSessionSchema.shape)
  .meta({ id: 'ConsoleCredentials' });

export const activationInputSchema = z
  .object({
    activationCode: createTextSchema(1, 40),
    password: newPasswordSchema,
  })
  .meta({ id: 'ActivationInput' });

export const passwordChangeInputSchema = z
  .object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'PasswordChangeInput' });

export const sessionSchema = z
  .object({ user: userSchema, company: companySchema })
  .meta({ id: 'Session' });

export const tokenSessionSchema = sessionSchema
  .extend({ token: z.string() })
  .meta({ id: 'TokenSession' });

export type Credentials = z.output<typeof credentialsSchema>;
export type ActivationInput = z.output<typeof activationInputSchema>;
export type PasswordChangeInput = z.output<typeof passwordChangeInputSchema>;
export type Session = z.output<typeof sessionSchema>;
export type TokenSession = z.output<typeof tokenSessionSchema>;
