import type { Point } from '@crewlight/client-core/geo/points';
import {
  expandBounds,
  isInsideBounds,
  STREET_ZOOM,
  type MapBounds,
  type MapViewport,
} from '@crewlight/client-core/map/camera';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

type CameraMap = Pick<
  MapLibreMap,
  'getBounds' | 'getZoom' | 'fitBounds' | 'flyTo'
>;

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

export function fitBounds(map: CameraMap, bounds: MapBounds): void {
  map.fitBounds(toBoundsArray(bounds), {
    ...FIT_OPTIONS,
    duration: ANIMATION_DURATION_MS,
  });
}

/** Centers `point` unless it is already well inside the view at `minZoom` or closer. */
export function revealPoint(map: CameraMap, point: Point, minZoom = 0): void {
  const { bounds, zoom } = getViewport(map);
  if (zoom < minZoom || !isInsideBounds(point, expandBounds(bounds, -0.08))) {
    map.flyTo({
      center: [point.lon, point.lat],
      zoom: Math.max(zoom, minZoom),
      duration: ANIMATION_DURATION_MS,
    });
  }
}
