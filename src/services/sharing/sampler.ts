import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import type { Point } from '@crewlight/client-core/geo/points';
import type { RecordedFix } from './records/fix-queue';

const FIX_INTERVAL_MS = MINUTE_MS;
const FIX_DISTANCE_M = 100;
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getHaversineDistanceM(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** A fix is due 60 s or 100 m after `previousFix`, whichever comes first. */
export function isFixDue(
  previousFix: RecordedFix | undefined,
  point: Point,
  timeMs: number,
): boolean {
  return (
    !previousFix ||
    timeMs - previousFix.recordedAtMs >= FIX_INTERVAL_MS ||
    getHaversineDistanceM(previousFix.reading, point) >= FIX_DISTANCE_M
  );
}
