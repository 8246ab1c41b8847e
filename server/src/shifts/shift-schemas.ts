import { z } from 'zod';
import {
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { trackSummarySchema } from '../tracks/track-schemas.ts';

const MAX_PAUSE_COUNT = 1_000;

const periodInputShape = {
  startedAt: timestampInputSchema,
  endedAt: timestampInputSchema.nullish(),
};

function isOrdered(period: { startedAt: Date; endedAt?: Date | null }) {
  return !period.endedAt || period.endedAt >= period.startedAt;
}

const REVERSED_PERIOD_ISSUE = {
  path: ['endedAt'],
  error: 'must not be before startedAt',
};

const pauseInputSchema = z
  .object(periodInputShape)
  .refine(isOrdered, REVERSED_PERIOD_ISSUE)
  .meta({ id: 'PauseInput' });

export const shiftInputSchema = z
  .object({
    ...periodInputShape,
    pauses: z.array(pauseInputSchema).max(MAX_PAUSE_COUNT).default([]),
  })
  .refine(isOrdered, REVERSED_PERIOD_ISSUE)
  .refine(
    shift => shift.pauses.every(pause => pause.startedAt >= shift.startedAt),
    { path: ['pauses'], error: "must not start before the shift's startedAt" },
  )
  .meta({ id: 'ShiftInput' });

const pauseSchema = z
  .object({ startedAt: timestampSchema, endedAt: timestampSchema.nullable() })
  .meta({ id: 'Pause' });

export const shiftSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    isEndedAutomatically: z.boolean().meta({
      description:
        'The employee did not end it: it reached 16 hours, a later shift started, or the unit or user was removed.',
    }),
    pauses: z.array(pauseSchema),
  })
  .meta({ id: 'Shift' });

const summarizedShiftSchema = shiftSchema
  .extend({
    sharingTimeS: z.int().meta({
      description: 'The duration so far, less pauses.',
    }),
    summary: trackSummarySchema,
  })
  .meta({ id: 'SummarizedShift' });

export const shiftPageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export const shiftPageSchema = z
  .object({
    shifts: z.array(summarizedShiftSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ShiftPage' });

export type ShiftInput = z.output<typeof shiftInputSchema>;
export type Pause = z.output<typeof pauseSchema>;
export type Shift = z.output<typeof shiftSchema>;
export type SummarizedShift = z.output<typeof summarizedShiftSchema>;
export type ShiftPageQuery = z.output<typeof shiftPageQuerySchema>;
export type ShiftPage = z.output<typeof shiftPageSchema>;
