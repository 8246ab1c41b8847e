import { HOUR_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import type { Point } from '@crewlight/client-core/geo/points';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';
import type { StoredValue } from '../../../src/services/stored-value';
import { getHaversineDistanceM } from '../../../src/services/sharing/sampler';
import type { FakeLocation } from '../../fakes/sharing/fake-location';

const REPORT_INTERVAL_MS = SECOND_MS;
const LOOP_RADIUS_M = 400;
const SPEEDS_KMH = { still: 0, walk: 5.5, drive: 40, noSignal: 0 };

export type MovementMode = keyof typeof SPEEDS_KMH;

function getHeadingDeg(from: Point, to: Point): number {
  const eastDeg = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(eastDeg, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** Reports a position every second, along a route or, without one, in a loop. */
export function startMovementSimulator(
  location: FakeLocation,
  position: StoredValue<Point>,
) {
  let mode: MovementMode = 'still';
  let waypoints: Point[] | null = null;
  let lastReportAtMs = Date.now();

  /** Returns the heading, or null at the end of the route. */
  function advancePosition(distanceM: number): number | null {
    const from = position.read();
    waypoints ??= getCirclePoints(from, LOOP_RADIUS_M);
    const [to, ...laterWaypoints] = waypoints;
    if (!to) {
      return null;
    }
    const segmentLengthM = getHaversineDistanceM(from, to);
    if (segmentLengthM <= distanceM) {
      position.write(to);
      waypoints = laterWaypoints;
      return advancePosition(distanceM - segmentLengthM);
    }
    const fraction = distanceM / segmentLengthM;
    position.write({
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    });
    return getHeadingDeg(from, to);
  }

  setInterval(() => {
    // A browser slows the timers of a hidden tab.
    const elapsedMs = Date.now() - lastReportAtMs;
    lastReportAtMs += elapsedMs;
    if (mode === 'noSignal') {
      return;
    }
    const speedKmh = SPEEDS_KMH[mode];
    const distanceM = (speedKmh * 1_000 * elapsedMs) / HOUR_MS;
    const headingDeg = distanceM > 0 ? advancePosition(distanceM) : null;
    location.emitPosition({
      ...position.read(),
      headingDeg,
      speedKmh: headingDeg === null ? 0 : speedKmh,
    });
  }, REPORT_INTERVAL_MS);

  return {
    getPosition: () => position.read(),
    setMode(nextMode: MovementMode) {
      mode = nextMode;
    },
    setRoute(route: Point[] | null) {
      position.write(route?.[0] ?? position.read());
      waypoints = route;
    },
  };
}
