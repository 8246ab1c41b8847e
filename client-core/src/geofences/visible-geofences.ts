import type { Geofence } from '../api/generated-api';
import {
  expandBounds,
  getBoundsCenter,
  getPixelDistance,
  unwrapLon,
  type MapBounds,
  type MapViewport,
} from '../map/camera';
import { getGeofenceBounds, getLabelPoint } from './geofence-geometry';

/** Further out, a geofence is a few pixels wide. */
const MIN_SHAPE_ZOOM = 10;
export const MIN_GEOFENCE_LABEL_ZOOM = 13;
/** A native map creates a view for each shape. */
const MAX_SHAPE_COUNT = 100;
const MIN_LABEL_SPACING_PX = 110;

/** Computes what does not depend on the viewport. */
export function measureGeofence(geofence: Geofence) {
  return {
    ...geofence,
    bounds: getGeofenceBounds([geofence]),
    labelPoint: getLabelPoint(geofence.shape),
  };
}

export type MeasuredGeofence = ReturnType<typeof measureGeofence>;

function areOverlapping(first: MapBounds, second: MapBounds): boolean {
  const lonOffset = unwrapLon(first.west, second.west) - first.west;
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west + lonOffset <= second.east &&
    first.east + lonOffset >= second.west
  );
}

/** Returns the geofences in and around `viewport`, nearest to its center first. */
export function findVisibleGeofences(
  geofences: readonly MeasuredGeofence[],
  { bounds, zoom }: MapViewport,
): MeasuredGeofence[] {
  if (zoom < MIN_SHAPE_ZOOM) {
    return [];
  }
  const drawnBounds = expandBounds(bounds, 0.5);
  const center = getBoundsCenter(bounds);
  const getDistancePx = ({ labelPoint }: MeasuredGeofence) =>
    getPixelDistance(center, labelPoint, zoom);
  return geofences
    .filter(
      geofence =>
        geofence.bounds && areOverlapping(geofence.bounds, drawnBounds),
    )
    .sort((first, second) => getDistancePx(first) - getDistancePx(second))
    .slice(0, MAX_SHAPE_COUNT);
}

/** Where two names would collide, the earlier geofence keeps its name. */
export function findLabeledGeofences(
  geofences: readonly MeasuredGeofence[],
  zoom: number,
): MeasuredGeofence[] {
  if (zoom < MIN_GEOFENCE_LABEL_ZOOM) {
    return [];
  }
  const labeledGeofences: MeasuredGeofence[] = [];
  for (const geofence of geofences) {
    const hasClearance = labeledGeofences.every(
      ({ labelPoint }) =>
        getPixelDistance(labelPoint, geofence.labelPoint, zoom) >=
        MIN_LABEL_SPACING_PX,
    );
    if (hasClearance) {
      labeledGeofences.push(geofence);
    }
  }
  return labeledGeofences;
}
