import type { Formatters } from '../format/formatters';
import { joinDetails } from '../format/text';
import type { Point } from '../geo/points';
import { findPeriodIndex, type DecodedTrack } from './decoded-track';
import type { PlaybackFix } from './fix-windows';

/** Playback crosses a stop, a gap or a break in this many steps, however long it lasted. */
const STEPS_PER_IDLE_PERIOD = 5;

export interface PlaybackCursor {
  timeMs: number;
  periodIndex: number;
  point: Point;
  /** The period's last fix up to `timeMs`. Null until it has loaded. */
  fix: PlaybackFix | null;
}

/** Returns how many of `fixes`, which are in time order, were recorded up to `timeMs`. */
function countFixesUpTo(fixes: readonly PlaybackFix[], timeMs: number): number {
  const index = fixes.findIndex(fix => fix.timeMs > timeMs);
  return index === -1 ? fixes.length : index;
}

/** Estimates the position from the simplified line alone. */
function estimatePoint(
  track: DecodedTrack,
  periodIndex: number,
  timeMs: number,
): Point {
  const period = track.periods[periodIndex];
  if (!period) {
    return track.firstPosition;
  }
  const progress = Math.min(
    1,
    (timeMs - period.startMs) / (period.endMs - period.startMs),
  );
  return (
    period.points[Math.floor(progress * (period.points.length - 1))] ??
    estimatePoint(track, periodIndex - 1, timeMs)
  );
}

/** `fixes` are the loaded fixes around `timeMs`, if any. */
export function getCursor(
  track: DecodedTrack,
  fixes: readonly PlaybackFix[],
  timeMs: number,
): PlaybackCursor {
  const periodIndex = findPeriodIndex(track, timeMs);
  const period = track.periods[periodIndex];
  const lastFix = fixes[countFixesUpTo(fixes, timeMs) - 1];
  const fix =
    lastFix && lastFix.timeMs >= (period ?? track).startMs ? lastFix : null;
  // The fixes of a stop scatter around its marker.
  const point =
    period?.type === 'stop'
      ? period.stop
      : (fix ?? estimatePoint(track, periodIndex, timeMs));
  return { timeMs, periodIndex, point, fix };
}

/** Returns the time of the first fix after `timeMs`. Periods end at a fix, loaded or not. */
export function getNextFixTimeMs(
  track: DecodedTrack,
  fixes: readonly PlaybackFix[],
  timeMs: number,
): number {
  const period = track.periods[findPeriodIndex(track, timeMs)] ?? track;
  return fixes[countFixesUpTo(fixes, timeMs)]?.timeMs ?? period.endMs;
}

export function getPreviousFixTimeMs(
  track: DecodedTrack,
  fixes: readonly PlaybackFix[],
  timeMs: number,
): number {
  const period = track.periods[findPeriodIndex(track, timeMs - 1)] ?? track;
  return fixes[countFixesUpTo(fixes, timeMs - 1) - 1]?.timeMs ?? period.startMs;
}

/** Returns the time `stepCount` playback steps after `timeMs`. In a leg, a step is one fix. */
export function advancePlayback(
  track: DecodedTrack,
  fixes: readonly PlaybackFix[],
  timeMs: number,
  stepCount: number,
): number {
  const period = track.periods[findPeriodIndex(track, timeMs)];
  if (!period) {
    return track.endMs;
  }
  if (period.type !== 'leg') {
    const stepMs = Math.ceil(
      (period.endMs - period.startMs) / STEPS_PER_IDLE_PERIOD,
    );
    return Math.min(timeMs + stepCount * stepMs, period.endMs);
  }
  const playedCount = countFixesUpTo(fixes, timeMs);
  const nextFix = fixes.slice(playedCount, playedCount + stepCount).at(-1);
  return Math.min(nextFix?.timeMs ?? Infinity, period.endMs);
}

/** `09:54 · 30 km/h` */
export function formatCursorLabel(
  { timeMs, fix }: PlaybackCursor,
  { formatTime, formatSpeed }: Formatters,
): string {
  const speedKmh = fix?.speedKmh ?? null;
  return joinDetails(
    formatTime(timeMs),
    speedKmh !== null && formatSpeed(speedKmh),
  );
}
