import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { DAY_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { findAddresses } from '../geo/address-service.ts';
import {
  TrackAnalyzer,
  type TrackAnalysis,
} from './analysis/track-analyzer.ts';
import type { TrackListener, Waypoint } from './analysis/track-types.ts';
import { authorizeHistoryView, type HistoryScope } from './history-access.ts';
import type { TimeRange } from './time-range.ts';
import { TimelineBuilder } from './timeline-builder.ts';
import { readTrackFixes } from './track-repository.ts';
import type { Track, TrackPosition } from './track-schemas.ts';

const MIN_LINE_TOLERANCE_M = 3;
/** A longer range is viewed at a lower zoom level, so its lines can be coarser. */
const LINE_TOLERANCE_PER_DAY_M = 1;
/** About one sample for two pixels of the console's speed chart. */
const SPEED_INTERVAL_COUNT = 600;

export async function analyzeTrack(
  database: Database,
  scope: HistoryScope,
  listener?: TrackListener,
): Promise<TrackAnalysis> {
  const analyzer = new TrackAnalyzer(scope.periods, listener);
  await readTrackFixes(database, scope, fix => analyzer.addFix(fix));
  return analyzer.finishAnalysis();
}

function getLineToleranceM({ from, to }: TimeRange): number {
  const dayCount = (to.getTime() - from.getTime()) / DAY_MS;
  return Math.max(MIN_LINE_TOLERANCE_M, dayCount * LINE_TOLERANCE_PER_DAY_M);
}

function toPosition({ lat, lon }: Waypoint, timeMs: number): TrackPosition {
  return { lat, lon, address: null, recordedAt: new Date(timeMs) };
}

async function fillAddresses(
  context: AppContext,
  locations: Omit<TrackPosition, 'recordedAt'>[],
): Promise<void> {
  const addresses = await findAddresses(context, locations);
  locations.forEach((location, index) => {
    location.address = addresses[index] ?? null;
  });
}

export async function getTrack(
  context: AppContext,
  caller: Caller,
  unitId: string,
  range: TimeRange,
): Promise<Track> {
  const scope = await authorizeHistoryView(context, caller, unitId, range);
  const builder = new TimelineBuilder(getLineToleranceM(range));
  const { summary, firstWaypoint, lastWaypoint } = await analyzeTrack(
    context.database,
    scope,
    builder,
  );
  if (!firstWaypoint || !lastWaypoint) {
    return {
      summary,
      stops: [],
      timeline: [],
      firstPosition: null,
      lastPosition: null,
    };
  }
  const durationMs = lastWaypoint.endMs - firstWaypoint.startMs;
  const { stops, timeline } = builder.buildTimeline(
    durationMs / SPEED_INTERVAL_COUNT,
  );
  const firstPosition = toPosition(firstWaypoint, firstWaypoint.startMs);
  const lastPosition = toPosition(lastWaypoint, lastWaypoint.endMs);
  await fillAddresses(context, [firstPosition, lastPosition, ...stops]);
  return { summary, stops, timeline, firstPosition, lastPosition };
}
