import { z } from 'zod';
import { timestampSchema } from '../http/common-schemas.ts';
import { auditActionSchema } from './audit-actions.ts';

const auditEventSchema = z
  .object({
    id: z.string(),
    action: auditActionSchema,
    occurredAt: timestampSchema,
    actorName: z.string().nullable().meta({
      description: 'Null for an operator command.',
    }),
    subjectName: z.string().nullable().meta({
      description: 'The unit or user acted on. Null for a company setting.',
    }),
    isActorSubject: z.boolean().meta({
      description: 'True when a user acted on their own account.',
    }),
  })
  .meta({ id: 'AuditEvent' });

export const auditEventPageSchema = z
  .object({
    events: z.array(auditEventSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'AuditEventPage' });

export const auditPageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

export const auditQuerySchema = auditPageQuerySchema.extend({
  category: z.enum(['locationView', 'administration']).optional(),
});

export type AuditEventPage = z.output<typeof auditEventPageSchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
