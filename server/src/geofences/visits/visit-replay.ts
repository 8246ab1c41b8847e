import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { groupBy } from '../../collections.ts';
import type { Database } from '../../database/connection.ts';
import type { StaleMark } from '../../fixes/stale-mark-repository.ts';
import { getUnitSharingPeriods } from '../../shifts/sharing-periods.ts';
import { listShiftsInRanges } from '../../shifts/shift-repository.ts';
import type { UnitRange } from '../../tracks/time-range.ts';
import { prefetchTrackFixes } from '../../tracks/track-repository.ts';
import type { GeofenceIndex } from '../geofence-index.ts';
import { findLastEvaluatedTimes } from './replay-repository.ts';
import {
  REPLAY_PERIOD_MS,
  VisitDetector,
  type DetectedVisit,
  type Stay,
} from './visit-detector.ts';
import { listVisitsFrom, type StoredVisit } from './visit-repository.ts';

interface ReplayInput {
  companyId: string;
  index: GeofenceIndex;
  marks: StaleMark[];
  maxFixCount: number;
}

/** A unit's visits from `from` on: as they are stored, and as its fixes now give them. */
export interface UnitReplay {
  unitId: string;
  from: Date;
  storedVisits: StoredVisit[];
  detectedVisits: DetectedVisit[];
}

async function getReplayRanges(
  transaction: Database,
  { companyId, index, marks }: ReplayInput,
  now: Date,
): Promise<(UnitRange & StaleMark)[]> {
  const evaluatedTimes = await findLastEvaluatedTimes(
    transaction,
    companyId,
    marks,
  );
  // Includes the fixes of a device whose clock is ahead.
  const to = addMilliseconds(now, DAY_MS);
  return marks.map(mark => {
    const evaluatedTime = evaluatedTimes.get(mark.unitId) ?? mark.staleFrom;
    const fromMs = Math.max(
      index.startMs,
      evaluatedTime.getTime() - REPLAY_PERIOD_MS,
    );
    return { ...mark, companyId, from: new Date(fromMs), to };
  });
}

/** Returns the parts of `visits` that precede `time`. */
function getStaysBefore(visits: StoredVisit[], time: Date): Stay[] {
  return visits
    .filter(visit => visit.arrivedAt < time)
    .map(({ geofenceId, arrivedAt, lastSeenAt }) => ({
      geofenceId,
      arrivedMs: arrivedAt.getTime(),
      lastSeenMs: Math.min(lastSeenAt.getTime(), time.getTime()),
    }));
}

/**
 * Runs the marked units' fixes through the detector again. Live and late fixes differ only in
 * where that starts. The result leaves out the units that follow `maxFixCount` fixes.
 */
export async function replayUnits(
  transaction: Database,
  input: ReplayInput,
  now: Date,
): Promise<UnitReplay[]> {
  const ranges = await getReplayRanges(transaction, input, now);
  const visits = await listVisitsFrom(transaction, input.companyId, ranges);
  const shifts = await listShiftsInRanges(transaction, ranges);
  const readFixes = await prefetchTrackFixes(transaction, ranges);
  const visitsByUnitId = groupBy(visits, visit => visit.unitId);
  const shiftsByUnitId = groupBy(shifts, shift => shift.unitId);

  const replays: UnitReplay[] = [];
  let fixCount = 0;
  // Short ranges go first, so that a backfill does not delay live units.
  ranges.sort((first, second) => second.from.getTime() - first.from.getTime());
  for (const range of ranges) {
    if (fixCount >= input.maxFixCount) {
      break;
    }
    const { unitId, source, from } = range;
    const storedVisits = visitsByUnitId.get(unitId) ?? [];
    const periods = getUnitSharingPeriods(
      source,
      shiftsByUnitId.get(unitId) ?? [],
    );
    const detector = new VisitDetector(
      input.index,
      periods,
      getStaysBefore(storedVisits, from),
    );
    await readFixes(range, fix => {
      fixCount += 1;
      detector.addFix(fix);
    });
    const detectedVisits = detector.finishDetection(now);
    replays.push({ unitId, from, storedVisits, detectedVisits });
  }
  return replays;
}
