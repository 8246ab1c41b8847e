import type { AppContext } from '../../app-context.ts';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Database } from '../../database/connection.ts';
import type { StaleMark } from '../../fixes/stale-mark-repository.ts';
import {
  getSharingPeriods,
  UNBOUNDED_PERIOD,
} from '../../shifts/sharing-periods.ts';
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

/** Runs each marked unit's fixes through the detector again. Live and late fixes differ only in where that starts. */
export async function replayUnits(
  { pool, clock }: AppContext,
  transaction: Database,
  input: ReplayInput,
): Promise<UnitReplay[]> {
  const now = clock.now();
  const ranges = await getReplayRanges(transaction, input, now);
  const visits = await listVisitsFrom(transaction, input.companyId, ranges);
  const shifts = await listShiftsInRanges(transaction, ranges);
  const readFixes = await prefetchTrackFixes(pool, ranges);

  const replays: UnitReplay[] = [];
  for (const range of ranges) {
    const { unitId, source, from } = range;
    const storedVisits = visits.filter(visit => visit.unitId === unitId);
    const periods =
      source === 'app'
        ? shifts
            .filter(shift => shift.unitId === unitId)
            .flatMap(getSharingPeriods)
        : [UNBOUNDED_PERIOD];
    const detector = new VisitDetector(
      input.index,
      periods,
      getStaysBefore(storedVisits, from),
    );
    await readFixes(range, fix => detector.addFix(fix));
    const detectedVisits = detector.finishDetection(now);
    replays.push({ unitId, from, storedVisits, detectedVisits });
  }
  return replays;
}
