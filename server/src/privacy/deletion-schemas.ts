import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

export const deletionRequestSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    unitId: idSchema.nullable().meta({
      description: 'Set instead of userId for a unit that has no user.',
    }),
    subjectName: z.string(),
    requestedAt: timestampSchema,
    dueAt: timestampSchema,
    state: z
      .enum(['pending', 'done', 'rejected'])
      .meta({ id: 'DeletionRequestState' }),
    note: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DeletionRequest' });

export const deletionRequestInputSchema = z
  .object({ userId: idSchema.optional(), unitId: idSchema.optional() })
  .refine(
    input => !(input.userId && input.unitId),
    'must not have both userId and unitId',
  )
  .meta({
    id: 'DeletionRequestInput',
    description:
      "Empty for the caller's own data. An admin can name a user or a unit.",
  });

export const deletionDecisionInputSchema = z
  .object({
    state: z.enum(['done', 'rejected']),
    note: createTextSchema(0, 1_000).optional(),
  })
  .refine(decision => decision.state === 'done' || decision.note, {
    path: ['note'],
    error: 'is required when state is rejected',
  })
  .meta({ id: 'DeletionDecisionInput' });

export type DeletionRequest = z.output<typeof deletionRequestSchema>;
export type DeletionRequestInput = z.output<typeof deletionRequestInputSchema>;
export type DeletionDecisionInput = z.output<
  typeof deletionDecisionInputSchema
>;
export type DeletionSubject = Pick<DeletionRequest, 'userId' | 'unitId'>;
