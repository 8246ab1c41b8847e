import type { Task } from '../api/generated-api';
import { formatCoordinates } from '../format/text';
import type { Point } from '../geo/points';

export function getTargetPoint({ targetLat, targetLon }: Task): Point | null {
  return targetLat === null || targetLon === null
    ? null
    : { lat: targetLat, lon: targetLon };
}

/** Returns the address, or the coordinates of a target without one. */
export function formatTarget(task: Task): string | null {
  const point = getTargetPoint(task);
  return task.targetAddress ?? (point && formatCoordinates(point));
}

/** Returns the address up to its first comma, for one-line rows. */
export function formatShortTarget(task: Task): string | null {
  return task.targetAddress?.split(',')[0] ?? formatTarget(task);
}
