import { z } from 'zod';
import {
  coordinatesSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { unitKindSchema } from '../units/unit-schemas.ts';

const circleSchema = z
  .object({
    type: z.literal('circle'),
    center: coordinatesSchema,
    radiusM: z.number().min(25).max(10_000),
  })
  .meta({ id: 'GeofenceCircleInput' });

const polygonSchema = z
  .object({
    type: z.literal('polygon'),
    points: z.array(coordinatesSchema).min(3).max(100).meta({
      description: 'The vertices in order. The last one connects to the first.',
    }),
  })
  .meta({ id: 'GeofencePolygonInput' });

const shapeSchema = z
  .discriminatedUnion('type', [circleSchema, polygonSchema])
  .meta({ id: 'GeofenceShape' });

export const geofenceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string().nullable(),
    shape: shapeSchema,
    hasAlerts: z.boolean(),
  })
  .meta({ id: 'Geofence' });

export const geofenceInputSchema = z
  .object({
    name: nameSchema,
    address: createTextSchema(0, 200).nullish(),
    shape: shapeSchema,
    hasAlerts: z.boolean().default(true),
  })
  .meta({ id: 'GeofenceInput' });

export const visitSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    unitName: z.string(),
    unitKind: unitKindSchema,
    arrivedAt: timestampSchema,
    lastSeenAt: timestampSchema,
    departedAt: timestampSchema.nullable().meta({
      description: 'Null while the visit is open, then equal to lastSeenAt.',
    }),
  })
  .meta({ id: 'Visit' });

export const occupancySchema = z
  .object({ geofenceId: idSchema, unitCount: z.int() })
  .meta({ id: 'GeofenceOccupancy' });

export type GeofenceCircle = z.output<typeof circleSchema>;
export type GeofenceShape = z.output<typeof shapeSchema>;
export type Geofence = z.output<typeof geofenceSchema>;
export type GeofenceInput = z.output<typeof geofenceInputSchema>;
export type Visit = z.output<typeof visitSchema>;
export type GeofenceOccupancy = z.output<typeof occupancySchema>;
