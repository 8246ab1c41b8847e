import { getDistanceM } from '../../geometry/distance.ts';
import type { StopBuilder } from './stop-builder.ts';
import { STOP_RADIUS_M, type StopListener } from './stop-detector.ts';
import type { TrackFix, Waypoint } from './track-types.ts';

function toWaypoint({ lat, lon, timeMs, speedKmh }: TrackFix): Waypoint {
  return { isStop: false, lat, lon, startMs: timeMs, endMs: timeMs, speedKmh };
}

function isSameLocation(first: StopBuilder, second: StopBuilder): boolean {
  return (
    getDistanceM(first.estimatePosition(), second.estimatePosition()) <=
    STOP_RADIUS_M
  );
}

/** Merges two stops within STOP_RADIUS_M that have at most one fix between them, and emits the waypoints. */
export class StopMerger implements StopListener {
  private readonly onWaypoint: (waypoint: Waypoint) => void;
  private pendingStop: StopBuilder | undefined;
  private fixesAfterStop: TrackFix[] = [];

  constructor(onWaypoint: (waypoint: Waypoint) => void) {
    this.onWaypoint = onWaypoint;
  }

  addStop(stop: StopBuilder): void {
    if (this.pendingStop && isSameLocation(this.pendingStop, stop)) {
      for (const fix of this.fixesAfterStop.splice(0)) {
        this.pendingStop.addFix(fix);
      }
      this.pendingStop.appendStop(stop);
    } else {
      this.flushWaypoints();
      this.pendingStop = stop;
    }
  }

  addMovingFix(fix: TrackFix): void {
    this.fixesAfterStop.push(fix);
    if (this.fixesAfterStop.length > 1) {
      this.flushWaypoints();
    }
  }

  flushWaypoints(): void {
    if (this.pendingStop) {
      this.onWaypoint(this.pendingStop.buildWaypoint());
    }
    for (const fix of this.fixesAfterStop) {
      this.onWaypoint(toWaypoint(fix));
    }
    this.pendingStop = undefined;
    this.fixesAfterStop = [];
  }
}
