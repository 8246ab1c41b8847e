import { z } from 'zod';
import {
  createNumericParameter,
  pointQuerySchema,
  timestampSchema,
} from '../../http/common-schemas.ts';
import { timeRangeSchema } from '../../tracks/time-range.ts';
import { reportUnitSchema } from '../report-schemas.ts';

export const presenceQuerySchema = timeRangeSchema.extend({
  ...pointQuerySchema.shape,
  radiusM: createNumericParameter(z.number().min(25).max(5_000)),
});

const passageSchema = z
  .object({
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    durationS: z.int(),
    minDistanceM: z.int(),
    hasStop: z
      .boolean()
      .meta({ description: 'False when the unit passed through.' }),
  })
  .meta({ id: 'Passage' });

export const presenceSchema = z
  .object({ unit: reportUnitSchema, passages: z.array(passageSchema) })
  .meta({ id: 'Presence' });

export type PresenceQuery = z.output<typeof presenceQuerySchema>;
export type SearchCircle = Pick<PresenceQuery, 'lat' | 'lon' | 'radiusM'>;
export type Passage = z.output<typeof passageSchema>;
export type Presence = z.output<typeof presenceSchema>;
