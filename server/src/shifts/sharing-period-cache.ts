import { LRUCache } from 'lru-cache';
import { defineSingleton, type AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { groupBy } from '../collections.ts';
import { createBatchLoader } from '../database/batch-loader.ts';
import type { UnitRange } from '../tracks/time-range.ts';
import { getOwnUnitId } from '../units/unit-service.ts';
import {
  findSharingPeriod,
  getSharingPeriods,
  type SharingPeriod,
} from './sharing-periods.ts';
import { listShiftsInRanges } from './shift-repository.ts';

/** About 20 MB. */
const MAX_CACHED_PERIOD_COUNT = 100_000;

interface CacheEntry {
  unitVersion: Caller['unitVersion'];
  periods: SharingPeriod[];
}

/** The periods around each unit's last upload, by unit id. */
const getCache = defineSingleton(
  () =>
    new LRUCache<string, CacheEntry>({
      maxSize: MAX_CACHED_PERIOD_COUNT,
      sizeCalculation: ({ periods }) => periods.length + 1,
    }),
);

function mergeRanges(first: UnitRange, second: UnitRange): UnitRange {
  return {
    ...first,
    from: first.from < second.from ? first.from : second.from,
    to: first.to > second.to ? first.to : second.to,
  };
}

/** A unit's concurrent uploads share one range, so its shifts are read once. */
const getPeriodLoader = defineSingleton(({ database }) =>
  createBatchLoader(async (ranges: UnitRange[]) => {
    const rangesByUnitId = groupBy(ranges, range => range.unitId);
    const shifts = await listShiftsInRanges(
      database,
      [...rangesByUnitId.values()].map(group => group.reduce(mergeRanges)),
    );
    const periodsByUnitId = new Map<string, SharingPeriod[]>();
    for (const [unitId, unitShifts] of groupBy(shifts, shift => shift.unitId)) {
      periodsByUnitId.set(unitId, unitShifts.flatMap(getSharingPeriods));
    }
    return ranges.map(({ unitId }) => periodsByUnitId.get(unitId));
  }),
);

/**
 * Returns at least those of the caller's sharing periods that contain one of `timesMs`.
 * Saving or ending a shift increments the unit's version, so an entry of the
 * caller's `unitVersion` is current, whichever process made the change.
 */
export async function getPeriodsAtTimes(
  context: AppContext,
  caller: Caller,
  timesMs: number[],
): Promise<SharingPeriod[]> {
  const { companyId, unitVersion } = caller;
  const unitId = getOwnUnitId(caller);
  const cache = getCache(context);
  const entry = cache.get(unitId);
  const cachedPeriods = entry?.unitVersion === unitVersion ? entry.periods : [];
  if (timesMs.every(timeMs => findSharingPeriod(cachedPeriods, timeMs))) {
    return cachedPeriods;
  }
  const from = new Date(Math.min(...timesMs));
  const to = new Date(Math.max(...timesMs));
  const loadPeriods = getPeriodLoader(context);
  const [periods = []] = await loadPeriods([{ companyId, unitId, from, to }]);
  cache.set(unitId, { unitVersion, periods });
  return periods;
}
