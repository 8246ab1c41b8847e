import type { Geofence, GeofenceShape } from '../api/generated-api';
import type { Point } from '../geo/points';
import { getBounds, unwrapLon, type MapBounds } from '../map/camera';
import { getCirclePoints, toRingPositions } from '../map/shapes';

export function getOutline(shape: GeofenceShape): Point[] {
  return shape.type === 'circle'
    ? getCirclePoints(shape.center, shape.radiusM)
    : shape.points;
}

export function getGeofenceBounds(
  geofences: readonly Geofence[],
): MapBounds | null {
  return getBounds(geofences.flatMap(({ shape }) => getOutline(shape)));
}

/** Returns the longitudes, west to east, at which the polygon's edges cross `lat`. */
function getCrossingLons(points: Point[], lat: number): number[] {
  const ring = toRingPositions(points);
  return ring
    .flatMap(([startLon, startLat], index) => {
      const [endLon, endLat] = ring[index + 1] ?? [startLon, startLat];
      const isCrossing =
        Math.min(startLat, endLat) <= lat && lat < Math.max(startLat, endLat);
      const fraction = (lat - startLat) / (endLat - startLat);
      return isCrossing ? startLon + fraction * (endLon - startLon) : [];
    })
    .sort((first, second) => first - second);
}

/** Returns a central point that is inside the shape, which a concave polygon's centroid may not be. */
export function getInteriorPoint(shape: GeofenceShape): Point {
  if (shape.type === 'circle') {
    return shape.center;
  }
  const lats = shape.points.map(point => point.lat);
  const lat = (Math.min(...lats) + Math.max(...lats)) / 2;
  const [westLon = 0, eastLon = 0] = getCrossingLons(shape.points, lat);
  return { lat, lon: unwrapLon((westLon + eastLon) / 2, 0) };
}

/** The name goes above the shape, where the markers of the units inside do not cover it. */
export function getLabelPoint(shape: GeofenceShape): Point {
  return {
    lat: Math.max(...getOutline(shape).map(point => point.lat)),
    lon: getInteriorPoint(shape).lon,
  };
}
