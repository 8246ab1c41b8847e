import type { Coordinates } from '../../http/common-schemas.ts';
import type { TimelineBreak } from '../track-schemas.ts';

export interface TrackFix extends Coordinates {
  timeMs: number;
  accuracyM: number;
  speedKmh: number | null;
}

/** A stop, or one drawn fix outside the stops, whose start and end are then equal. */
export interface Waypoint extends Coordinates {
  isStop: boolean;
  startMs: number;
  endMs: number;
  speedKmh: number | null;
}

/** What lies between two consecutive waypoints. */
export interface Segment {
  type: 'movement' | 'gap' | TimelineBreak['reason'];
  from: Waypoint;
  to: Waypoint;
  /** The distance that counts: 0 for an implausible speed, and where sharing was off. */
  distanceM: number;
  movingTimeMs: number;
}

/** Receives a track's stops and segments in time order. */
export interface TrackListener {
  addStop(stop: Waypoint): void;
  addSegment(segment: Segment): void;
}
