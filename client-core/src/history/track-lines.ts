import type { Point } from '../geo/points';
import { getPixelDistance } from '../map/camera';
import type { DecodedTrack, TrackPeriod } from './decoded-track';
import type { PlaybackCursor } from './playback-cursor';

/** A pixel is about 10 m at this zoom, so progress only decides between passes that close. */
const CUT_ZOOM = 12;

/** Joins legs across their stops into as few lines as possible. A gap or a break ends a line. */
export function getSolidLines(periods: readonly TrackPeriod[]): Point[][] {
  const runs: Point[][][] = [[]];
  for (const { type, points } of periods) {
    if (type === 'leg' || type === 'stop') {
      runs.at(-1)?.push(points);
    } else {
      runs.push([]);
    }
  }
  return runs.map(run => run.flat()).filter(line => line.length > 1);
}

/** Returns the lines to draw dashed. */
export function getGapLines(periods: readonly TrackPeriod[]): Point[][] {
  return periods
    .filter(({ type }) => type === 'gap')
    .map(({ points }) => points);
}

/**
 * Cuts `line` at `point`. The simplified line has no times, so where it passes
 * `point` twice, the pass nearer to `progress` (0 to 1) is chosen.
 */
function cutLine(
  line: readonly Point[],
  point: Point,
  progress: number,
): Point[] {
  let bestIndex = 0;
  let bestCost = Infinity;
  line.forEach((end, index) => {
    const start = line[index - 1] ?? end;
    const detourPx =
      getPixelDistance(start, point, CUT_ZOOM) +
      getPixelDistance(point, end, CUT_ZOOM) -
      getPixelDistance(start, end, CUT_ZOOM);
    const cost = detourPx + Math.abs(index / line.length - progress);
    if (cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  });
  return [...line.slice(0, bestIndex), point];
}

/** Returns the solid lines from the start of `track` to `cursor`. */
export function getPlayedLines(
  { periods }: DecodedTrack,
  cursor: PlaybackCursor,
): Point[][] {
  const period = periods[cursor.periodIndex];
  const playedPeriods = periods.slice(0, Math.max(cursor.periodIndex, 0));
  if (period?.type === 'leg') {
    const progress =
      (cursor.timeMs - period.startMs) / (period.endMs - period.startMs);
    playedPeriods.push({
      ...period,
      points: cutLine(period.points, cursor.point, progress),
    });
  }
  return getSolidLines(playedPeriods);
}
