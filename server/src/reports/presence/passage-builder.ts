import { MINUTE_MS } from '../../clock.ts';
import { getDistanceM } from '../../geometry/distance.ts';
import type {
  Segment,
  TrackListener,
  Waypoint,
} from '../../tracks/analysis/track-types.ts';
import { toPeriod } from '../../tracks/time-range.ts';
import { findCircleCrossing } from './circle-crossing.ts';
import type { Passage, SearchCircle } from './presence-schemas.ts';

/** A shorter absence is GPS noise at the edge, or a bend in the road. */
const MIN_ABSENCE_MS = 2 * MINUTE_MS;

interface Interval {
  startMs: number;
  endMs: number;
  minDistanceM: number;
  hasStop: boolean;
}

/** Collects the periods in which a track, as History draws it, is inside a circle. */
export class PassageBuilder implements TrackListener {
  private readonly circle: SearchCircle;
  private readonly intervals: Interval[] = [];

  constructor(circle: SearchCircle) {
    this.circle = circle;
  }

  addStop(stop: Waypoint): void {
    this.addWaypoint(stop);
  }

  /** A unit can cross the circle between two fixes. Its path in a gap, a pause or a jump is unknown. */
  addSegment({ from, to, movingTimeMs }: Segment): void {
    this.addWaypoint(from);
    const crossing =
      movingTimeMs > 0 ? findCircleCrossing(this.circle, from, to) : null;
    if (crossing) {
      this.addInterval({
        startMs: Math.round(from.endMs + crossing.entryFraction * movingTimeMs),
        endMs: Math.round(from.endMs + crossing.exitFraction * movingTimeMs),
        minDistanceM: crossing.minDistanceM,
        hasStop: false,
      });
    }
  }

  /** `lastWaypoint` starts no segment, so the listener may not have received it. */
  buildPassages(lastWaypoint: Waypoint): Passage[] {
    this.addWaypoint(lastWaypoint);
    return this.intervals.map(({ startMs, endMs, minDistanceM, hasStop }) => ({
      ...toPeriod(startMs, endMs),
      minDistanceM: Math.round(minDistanceM),
      hasStop,
    }));
  }

  private addWaypoint(waypoint: Waypoint): void {
    const { startMs, endMs, isStop } = waypoint;
    const minDistanceM = getDistanceM(this.circle, waypoint);
    if (minDistanceM <= this.circle.radiusM) {
      this.addInterval({ startMs, endMs, minDistanceM, hasStop: isStop });
    }
  }

  private addInterval(interval: Interval): void {
    const previous = this.intervals.at(-1);
    if (!previous || interval.startMs - previous.endMs >= MIN_ABSENCE_MS) {
      this.intervals.push(interval);
      return;
    }
    previous.endMs = interval.endMs;
    previous.minDistanceM = Math.min(
      previous.minDistanceM,
      interval.minDistanceM,
    );
    previous.hasStop ||= interval.hasStop;
  }
}
