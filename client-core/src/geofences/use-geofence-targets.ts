import type { Geofence } from '../api/generated-api';
import type { Point } from '../geo/points';
import { getInteriorPoint } from './geofence-geometry';
import { searchGeofences, useGeofences } from './use-geofences';

const MAX_TARGET_COUNT = 8;

export interface GeofenceTarget extends Point {
  id: string;
  name: string;
  /** The task's `targetAddress`. One-line views show its first part, the name. */
  formattedAddress: string;
}

export function toTaskTarget({
  id,
  name,
  address,
  shape,
}: Geofence): GeofenceTarget {
  return {
    id,
    name,
    formattedAddress: [name, address].filter(Boolean).join(', '),
    ...getInteriorPoint(shape),
  };
}

/** Returns the first geofences that match `query`, as task targets. An empty query matches all. */
export function useGeofenceTargets(query: string): GeofenceTarget[] {
  return searchGeofences(useGeofences(), query)
    .slice(0, MAX_TARGET_COUNT)
    .map(toTaskTarget);
}
