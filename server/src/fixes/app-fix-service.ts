import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { getPeriodsAtTimes } from '../shifts/sharing-period-cache.ts';
import { findSharingPeriod } from '../shifts/sharing-periods.ts';
import { getOwnUnitId } from '../units/unit-service.ts';
import type { FixBatch } from './fix-schemas.ts';
import type { IngestResult } from './ingest-schemas.ts';
import { defineIngest, findRejectionCode } from './ingest-service.ts';
import {
  isRejected,
  omitRejected,
  type IngestItem,
  type NewFix,
} from './new-fix.ts';

const ingestItems = defineIngest<NewFix>((_context, items) => items);

/** Rejects the fixes that were recorded off shift or during a pause, and stores the rest. */
export async function ingestAppFixes(
  context: AppContext,
  caller: Caller,
  { fixes }: FixBatch,
): Promise<IngestResult> {
  const unit = { companyId: caller.companyId, unitId: getOwnUnitId(caller) };
  const timesMs = omitRejected(fixes).map(fix => fix.recordedAt.getTime());
  const periods = await getPeriodsAtTimes(context, caller, timesMs);
  const items = fixes.map((fix): IngestItem => {
    if (isRejected(fix)) {
      return fix;
    }
    if (findSharingPeriod(periods, fix.recordedAt.getTime())) {
      return Object.assign(fix, unit);
    }
    // A wrong time is outside every shift too, and is the more useful reason.
    return findRejectionCode(fix, context.clock.now()) ?? 'sharingOff';
  });
  return ingestItems(context, items);
}
