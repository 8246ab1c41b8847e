import type {
  TimelineBreak,
  TimelineEntry,
  Track,
  TrackPosition,
  TrackStop,
  TrackSummary,
} from '../api/generated-api';
import { decodePolyline, type Point } from '../geo/points';

const MAX_STOP_MARKER_COUNT = 290;

interface PeriodBase {
  startMs: number;
  endMs: number;
  /** The line of a leg or a gap, the position of a stop, and nothing for a break. */
  points: Point[];
}

export interface LegPeriod extends PeriodBase {
  type: 'leg';
  distanceM: number;
  /** The peak speed in each of equal intervals from `startMs` to `endMs`. */
  speedsKmh: number[];
}

export interface StopPeriod extends PeriodBase {
  type: 'stop';
  /** Starts at 1. */
  stopNumber: number;
  stop: TrackStop;
}

interface GapPeriod extends PeriodBase {
  type: 'gap';
}

interface BreakPeriod extends PeriodBase {
  type: 'break';
  reason: TimelineBreak['reason'];
}

export type TrackPeriod = LegPeriod | StopPeriod | GapPeriod | BreakPeriod;

/** A track with at least one fix. */
export interface DecodedTrack {
  summary: TrackSummary;
  firstPosition: TrackPosition;
  lastPosition: TrackPosition;
  startMs: number;
  endMs: number;
  /** Cover `startMs` to `endMs` without overlap. Each starts and ends at a fix. */
  periods: TrackPeriod[];
  stops: StopPeriod[];
  /** Every drawn point, for fitting the camera. */
  points: Point[];
}

function parsePeriodTimes({
  startedAt,
  endedAt,
}: {
  startedAt: string;
  endedAt: string;
}) {
  return { startMs: Date.parse(startedAt), endMs: Date.parse(endedAt) };
}

function decodeStop(stops: TrackStop[], stopIndex: number): StopPeriod {
  const stop = stops[stopIndex];
  if (!stop) {
    throw new RangeError(
      `stopIndex must be below ${stops.length}, received ${stopIndex}`,
    );
  }
  return {
    type: 'stop',
    ...parsePeriodTimes(stop),
    points: [stop],
    stopNumber: stopIndex + 1,
    stop,
  };
}

function decodePeriod(entry: TimelineEntry, stops: TrackStop[]): TrackPeriod {
  switch (entry.type) {
    case 'stop':
      return decodeStop(stops, entry.stopIndex);
    case 'leg':
      return {
        type: 'leg',
        ...parsePeriodTimes(entry),
        points: decodePolyline(entry.encodedLine),
        distanceM: entry.distanceM,
        speedsKmh: entry.speedsKmh,
      };
    case 'gap':
      return {
        type: 'gap',
        ...parsePeriodTimes(entry),
        points: decodePolyline(entry.encodedLine),
      };
    case 'break':
      return {
        type: 'break',
        ...parsePeriodTimes(entry),
        points: [],
        reason: entry.reason,
      };
  }
}

/** Returns null for a range without fixes. */
export function decodeTrack({
  summary,
  firstPosition,
  lastPosition,
  timeline,
  stops,
}: Track): DecodedTrack | null {
  if (!firstPosition || !lastPosition) {
    return null;
  }
  const periods = timeline.map(entry => decodePeriod(entry, stops));
  return {
    summary,
    firstPosition,
    lastPosition,
    startMs: Date.parse(firstPosition.recordedAt),
    endMs: Date.parse(lastPosition.recordedAt),
    periods,
    stops: periods.filter(period => period.type === 'stop'),
    points: [
      firstPosition,
      ...periods.flatMap(({ points }) => points),
      lastPosition,
    ],
  };
}

/** Returns the index of the period that holds `timeMs`, or -1 for a track of one fix. */
export function findPeriodIndex(
  { periods }: DecodedTrack,
  timeMs: number,
): number {
  const index = periods.findIndex(({ endMs }) => timeMs < endMs);
  return index === -1 ? periods.length - 1 : index;
}

/** Returns the stops that get a marker: the longest ones, when a long range has too many. */
export function getMarkedStops({ stops }: DecodedTrack): StopPeriod[] {
  return stops.length <= MAX_STOP_MARKER_COUNT
    ? stops
    : [...stops]
        .sort((first, second) => second.stop.durationS - first.stop.durationS)
        .slice(0, MAX_STOP_MARKER_COUNT);
}
