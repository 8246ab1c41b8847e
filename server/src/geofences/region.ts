import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { Polygon } from 'geojson';
import { unwrapLongitude } from '../geometry/angles.ts';
import { getDegreeMargins, getDistanceM } from '../geometry/distance.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import type { GeofenceCircle, GeofenceShape } from './geofence-schemas.ts';

/** Across the antimeridian, `west` or `east` lies beyond ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A shape that is prepared for point tests. */
export interface Region {
  bounds: Bounds;
  /** Returns true for a point inside the shape or at most `marginM` from its edge. */
  containsPoint(point: Coordinates, marginM: number): boolean;
}

function getBounds(lons: number[], lats: number[]): Bounds {
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const { west, south, east, north } = bounds;
  const { latMargin, lonMargin } = getDegreeMargins(
    Math.max(north, -south),
    marginM,
  );
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}

/** Returns the closed GeoJSON polygon that takes the short way across the antimeridian. */
export function toPolygon(points: Coordinates[]): Polygon {
  const referenceLon = points[0]?.lon ?? 0;
  const ring = [...points, ...points.slice(0, 1)].map(({ lat, lon }) => [
    unwrapLongitude(lon, referenceLon),
    lat,
  ]);
  return { type: 'Polygon', coordinates: [ring] };
}

function createCircleRegion({ center, radiusM }: GeofenceCircle): Region {
  return {
    bounds: expandBounds(getBounds([center.lon], [center.lat]), radiusM),
    containsPoint: (point, marginM) =>
      getDistanceM(center, point) <= radiusM + marginM,
  };
}

function createPolygonRegion(points: Coordinates[]): Region {
  const polygon = toPolygon(points);
  const referenceLon = points[0]?.lon ?? 0;
  const bounds = getBounds(
    points.map(({ lon }) => unwrapLongitude(lon, referenceLon)),
    points.map(({ lat }) => lat),
  );

  // The distance costs far more than the bounds test that precedes it.
  function isNearEdge(lon: number, lat: number, marginM: number): boolean {
    const { west, south, east, north } = expandBounds(bounds, marginM);
    return (
      west <= lon &&
      lon <= east &&
      south <= lat &&
      lat <= north &&
      pointToPolygonDistance([lon, lat], polygon, { units: 'meters' }) <=
        marginM
    );
  }

  return {
    bounds,
    containsPoint(point, marginM) {
      const lon = unwrapLongitude(point.lon, referenceLon);
      return (
        booleanPointInPolygon([lon, point.lat], polygon) ||
        (marginM > 0 && isNearEdge(lon, point.lat, marginM))
      );
    },
  };
}

export function createRegion(shape: GeofenceShape): Region {
  return shape.type === 'circle'
    ? createCircleRegion(shape)
    : createPolygonRegion(shape.points);
}
