import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { groupBy } from '../collections.ts';
import {
  findSharingPeriod,
  getSharingPeriods,
  type SharingPeriod,
} from '../shifts/sharing-periods.ts';
import { listShiftsOfUploads } from '../shifts/shift-repository.ts';
import { getOwnUnitId } from '../units/unit-service.ts';
import type { FixBatch } from './fix-schemas.ts';
import type { IngestResult } from './ingest-schemas.ts';
import { defineIngest, findRejectionCode } from './ingest-service.ts';
import {
  groupFixesByUnit,
  isRejected,
  omitRejected,
  type IngestItem,
} from './new-fix.ts';

async function rejectUnsharedFixes(
  context: AppContext,
  items: IngestItem[],
): Promise<IngestItem[]> {
  const ranges = groupFixesByUnit(omitRejected(items));
  const shifts = await listShiftsOfUploads(context, ranges);
  const periodsByUnitId = new Map<string, SharingPeriod[]>();
  for (const [unitId, unitShifts] of groupBy(shifts, shift => shift.unitId)) {
    periodsByUnitId.set(unitId, unitShifts.flatMap(getSharingPeriods));
  }
  return items.map(item => {
    if (isRejected(item)) {
      return item;
    }
    const periods = periodsByUnitId.get(item.unitId) ?? [];
    if (findSharingPeriod(periods, item.recordedAt.getTime())) {
      return item;
    }
    // A wrong time is outside every shift too, and is the more useful reason.
    return findRejectionCode(item, context.clock.now()) ?? 'sharingOff';
  });
}

const ingestSharedFixes = defineIngest(rejectUnsharedFixes);

export function ingestAppFixes(
  context: AppContext,
  caller: Caller,
  { fixes }: FixBatch,
): Promise<IngestResult> {
  const unit = { companyId: caller.companyId, unitId: getOwnUnitId(caller) };
  return ingestSharedFixes(
    context,
    fixes.map(fix => (isRejected(fix) ? fix : Object.assign(fix, unit))),
  );
}
