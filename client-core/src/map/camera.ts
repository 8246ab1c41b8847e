import type { Point } from '../geo/points';

/** Width of the world in pixels at zoom 0, as in MapLibre. */
export const WORLD_SIZE_PX = 512;
/** Shows a few streets around a point. */
export const STREET_ZOOM = 15.5;

const MAX_MERCATOR_LAT = 85.05;

export interface MapCamera {
  center: Point;
  zoom: number;
}

/** `west` is at most `east`, so one of them lies beyond ±180 across the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport {
  bounds: MapBounds;
  zoom: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

export const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 0 }, zoom: 1 };

/** Web Mercator: 0 at the northern edge of the world, 1 at the southern edge. */
function projectLat(lat: number): number {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LAT,
    Math.min(MAX_MERCATOR_LAT, lat),
  );
  return (
    0.5 - Math.atanh(Math.sin((clampedLat * Math.PI) / 180)) / (2 * Math.PI)
  );
}

function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. */
export function unwrapLon(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the bounds of `points`, the short way across the antimeridian, or null without points. */
export function getBounds(points: readonly Point[]): MapBounds | null {
  const [firstPoint] = points;
  if (!firstPoint) {
    return null;
  }
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const point of points) {
    const lon = unwrapLon(point.lon, firstPoint.lon);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
  }
  return bounds;
}

export function getBoundsCenter({
  west,
  south,
  east,
  north,
}: MapBounds): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Moves each edge outwards by `ratio` of the size, or inwards when `ratio` is negative. */
export function expandBounds(bounds: MapBounds, ratio: number): MapBounds {
  const lonMargin = (bounds.east - bounds.west) * ratio;
  const latMargin = (bounds.north - bounds.south) * ratio;
  return {
    west: bounds.west - lonMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lonMargin,
    north: bounds.north + latMargin,
  };
}

export function isInsideBounds(point: Point, bounds: MapBounds): boolean {
  const lon = unwrapLon(point.lon, (bounds.west + bounds.east) / 2);
  return (
    point.lat >= bounds.south &&
    point.lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `bounds` in `size`. */
export function fitCamera(
  bounds: MapBounds,
  size: PixelSize,
  maxZoom: number,
): MapCamera {
  const northY = projectLat(bounds.north);
  const southY = projectLat(bounds.south);
  const worldSizePx = Math.min(
    (size.width * 360) / (bounds.east - bounds.west),
    size.height / (southY - northY),
  );
  return {
    center: {
      lat: unprojectLat((northY + southY) / 2),
      lon: unwrapLon((bounds.west + bounds.east) / 2, 0),
    },
    zoom: Math.max(
      0,
      Math.min(maxZoom, Math.log2(worldSizePx / WORLD_SIZE_PX)),
    ),
  };
}

/** Returns what `camera` shows in `size`. */
export function getCameraBounds(
  { center, zoom }: MapCamera,
  size: PixelSize,
): MapBounds {
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const halfLonSpan = (size.width / worldSizePx) * 180;
  const halfYSpan = size.height / worldSizePx / 2;
  const centerY = projectLat(center.lat);
  return {
    west: center.lon - halfLonSpan,
    south: unprojectLat(centerY + halfYSpan),
    east: center.lon + halfLonSpan,
    north: unprojectLat(centerY - halfYSpan),
  };
}

export function getPixelDistance(
  first: Point,
  second: Point,
  zoom: number,
): number {
  const xDelta = (unwrapLon(second.lon, first.lon) - first.lon) / 360;
  const yDelta = projectLat(second.lat) - projectLat(first.lat);
  return Math.hypot(xDelta, yDelta) * WORLD_SIZE_PX * 2 ** zoom;
}

/** Returns the camera whose center is drawn `offsetPx` below the center of `camera`. */
export function shiftCameraDown(
  { center, zoom }: MapCamera,
  offsetPx: number,
): MapCamera {
  const y = projectLat(center.lat) + offsetPx / (WORLD_SIZE_PX * 2 ** zoom);
  return { center: { lat: unprojectLat(y), lon: center.lon }, zoom };
}
