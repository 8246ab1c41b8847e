import { z } from 'zod';
import { addressSchema } from '../geo/geo-schemas.ts';
import {
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

const periodShape = {
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  durationS: z.int(),
};

const locationShape = {
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: addressSchema.nullable(),
};

const encodedLineSchema = z.string().meta({
  description:
    'An encoded polyline of precision 5. Across the antimeridian, its longitudes continue past ±180.',
});

export const trackSummarySchema = z
  .object({ distanceM: z.int(), movingTimeS: z.int(), stopCount: z.int() })
  .meta({ id: 'TrackSummary' });

const trackStopSchema = z
  .object({
    ...periodShape,
    ...locationShape,
    hasDeparted: z.boolean().meta({
      description:
        'True when a leg follows. Otherwise endedAt is only when the unit was last seen there.',
    }),
  })
  .meta({ id: 'TrackStop' });

const trackPositionSchema = z
  .object({ ...locationShape, recordedAt: timestampSchema })
  .meta({ id: 'TrackPosition' });

const timelineLegSchema = z
  .object({
    type: z.literal('leg'),
    ...periodShape,
    distanceM: z.int(),
    encodedLine: encodedLineSchema,
    speedsKmh: z.array(z.int()).meta({
      description:
        'The peak speed in each of one or more equal intervals from startedAt to endedAt.',
    }),
  })
  .meta({ id: 'TimelineLeg' });

const timelineStopSchema = z
  .object({
    type: z.literal('stop'),
    stopIndex: z.int().meta({ description: "Index into the track's stops." }),
  })
  .meta({ id: 'TimelineStop' });

const timelineGapSchema = z
  .object({
    type: z.literal('gap'),
    ...periodShape,
    distanceM: z.int(),
    encodedLine: encodedLineSchema,
  })
  .meta({ id: 'TimelineGap', description: 'Over 10 minutes without a fix.' });

const timelineBreakSchema = z
  .object({
    type: z.literal('break'),
    ...periodShape,
    reason: z.enum(['paused', 'offShift']),
  })
  .meta({
    id: 'TimelineBreak',
    description: 'The time between two fixes in which sharing was turned off.',
  });

const timelineEntrySchema = z
  .discriminatedUnion('type', [
    timelineLegSchema,
    timelineStopSchema,
    timelineGapSchema,
    timelineBreakSchema,
  ])
  .meta({ id: 'TimelineEntry' });

export const trackSchema = z
  .object({
    summary: trackSummarySchema,
    stops: z.array(trackStopSchema),
    timeline: z.array(timelineEntrySchema).meta({
      description:
        'Covers firstPosition to lastPosition: each entry starts when the previous one ends.',
    }),
    firstPosition: trackPositionSchema.nullable(),
    lastPosition: trackPositionSchema.nullable(),
  })
  .meta({ id: 'Track' });

export type TrackSummary = z.output<typeof trackSummarySchema>;
export type TrackPosition = z.output<typeof trackPositionSchema>;
export type TimelineLeg = z.output<typeof timelineLegSchema>;
export type TimelineBreak = z.output<typeof timelineBreakSchema>;
export type TimelineEntry = z.output<typeof timelineEntrySchema>;
export type Track = z.output<typeof trackSchema>;
