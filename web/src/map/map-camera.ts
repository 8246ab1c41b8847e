import type { Point } from '@crewlight/client-core/geo/points';
import {
  expandBounds,
  getBounds,
  isInsideBounds,
  STREET_ZOOM,
  type MapBounds,
  type MapViewport,
} from '@crewlight/client-core/map/camera';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

type CameraMap = Pick<
  MapLibreMap,
  'getBounds' | 'getZoom' | 'fitBounds' | 'easeTo'
>;

export const MAX_ZOOM = 19;
/** Shows a few kilometers around a point. */
export const DISTRICT_ZOOM = 12;

const ANIMATION_DURATION_MS = 600;

/** The padding keeps markers and their labels clear of the controls. */
export const FIT_OPTIONS = { padding: 80, maxZoom: STREET_ZOOM };

export function toPoint(lngLat: LngLat): Point {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}

export function toBoundsArray({
  west,
  south,
  east,
  north,
}: MapBounds): [number, number, number, number] {
  return [west, south, east, north];
}

export function getViewport(map: CameraMap): MapViewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { bounds: { west, south, east, north }, zoom: map.getZoom() };
}

export function fitBounds(
  map: CameraMap,
  bounds: MapBounds,
  maxZoom = STREET_ZOOM,
): void {
  map.fitBounds(toBoundsArray(bounds), {
    ...FIT_OPTIONS,
    maxZoom,
    duration: ANIMATION_DURATION_MS,
  });
}

/** A point at the very edge counts as hidden, because its marker is cut off. */
function isInView(map: CameraMap, point: Point): boolean {
  return isInsideBounds(point, expandBounds(getViewport(map).bounds, -0.08));
}

/** Centers `point` unless it is already in view at `minZoom` or closer. */
export function revealPoint(map: CameraMap, point: Point, minZoom = 0): void {
  const zoom = map.getZoom();
  if (zoom < minZoom || !isInView(map, point)) {
    map.easeTo({
      center: [point.lon, point.lat],
      zoom: Math.max(zoom, minZoom),
      duration: ANIMATION_DURATION_MS,
    });
  }
}

/** Fits `points` unless all of them are already in view. */
export function revealPoints(map: CameraMap, points: Point[]): void {
  const bounds = getBounds(points);
  if (bounds && !points.every(point => isInView(map, point))) {
    fitBounds(map, bounds);
  }
}
