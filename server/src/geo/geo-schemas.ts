import { z } from 'zod';
import {
  coordinatesSchema,
  createNumericParameter,
  createTextSchema,
  idSchema,
  latitudeParameter,
  latitudeSchema,
  longitudeParameter,
  longitudeSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

/** Clients scale the tiles of this zoom level for closer views. */
export const MAX_TILE_ZOOM = 16;

const mapBoundsSchema = z
  .object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .meta({ id: 'MapBounds' });

export type MapBounds = z.output<typeof mapBoundsSchema>;

const mapInfoSchema = z
  .object({
    version: idSchema.meta({
      description: 'Changes with every import. Part of each tile URL.',
    }),
    bounds: mapBoundsSchema,
    maxZoom: z.int(),
    attribution: z.string(),
    importedAt: timestampSchema,
  })
  .meta({ id: 'MapInfo' });

export type MapInfo = z.output<typeof mapInfoSchema>;

export const mapStatusSchema = z
  .object({ map: mapInfoSchema.nullable() })
  .meta({ id: 'MapStatus', description: '`map` is null before an import.' });

export const tileParamsSchema = z
  .object({
    version: idSchema,
    z: createNumericParameter(z.int().min(0).max(MAX_TILE_ZOOM)),
    x: createNumericParameter(z.int().min(0)),
    y: createNumericParameter(z.int().min(0)),
  })
  .refine(
    tile => Math.max(tile.x, tile.y) < 2 ** tile.z,
    'x and y must be less than 2^z',
  );

export type TileParams = z.output<typeof tileParamsSchema>;

export const addressSchema = z
  .object({
    formattedAddress: z.string(),
    precision: z.enum([
      'house',
      'street',
      'settlement',
      'landmark',
      'coordinates',
    ]),
    name: z.string().meta({
      description:
        'The most specific part: street and number, street, settlement, landmark with its street, or coordinates.',
    }),
    settlement: z.string().nullable(),
  })
  .meta({ id: 'Address' });

export type Address = z.output<typeof addressSchema>;

export const reverseGeocodeResultSchema = z
  .object({ ...addressSchema.shape, isMapLoaded: z.boolean() })
  .meta({ id: 'ReverseGeocodeResult' });

export type ReverseGeocodeResult = z.output<typeof reverseGeocodeResultSchema>;

export const geocodeQuerySchema = z.object({ query: createTextSchema(1, 200) });

export const geocodeResultSchema = z
  .object({
    ...addressSchema.shape,
    ...coordinatesSchema.shape,
    unmappedHouseNumber: z.string().optional().meta({
      description:
        "The query's house number, when the street lacks it. The position is then that of the closest number, if any.",
    }),
  })
  .meta({ id: 'GeocodeResult' });

export type GeocodeResult = z.output<typeof geocodeResultSchema>;

export const routeQuerySchema = z.object({
  fromLat: latitudeParameter,
  fromLon: longitudeParameter,
  toLat: latitudeParameter,
  toLon: longitudeParameter,
});

const travelEstimateSchema = z
  .object({ distanceM: z.number(), durationS: z.number() })
  .meta({ id: 'TravelEstimate' });

export type TravelEstimate = z.output<typeof travelEstimateSchema>;

export const roadRouteSchema = z
  .object({
    ...travelEstimateSchema.shape,
    polyline: z.string().meta({
      description: 'Encoded polyline with 5 decimal places.',
    }),
  })
  .meta({ id: 'RoadRoute' });

export type RoadRoute = z.output<typeof roadRouteSchema>;
