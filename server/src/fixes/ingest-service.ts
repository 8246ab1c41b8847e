import { defineSingleton, type AppContext } from '../app-context.ts';
import { createBatchLoader } from '../database/batch-loader.ts';
import { getMetrics } from '../metrics/metrics.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import { isInFuture, isTooOld } from './fix-rules.ts';
import type { FixInput } from './fix-schemas.ts';
import { insertFixes } from './ingest-repository.ts';
import type { IngestResult, RejectionCode } from './ingest-schemas.ts';
import {
  isRejected,
  omitRejected,
  type IngestItem,
  type IngestOutcome,
} from './new-fix.ts';
import { fillMissingSpeeds } from './speed-derivation.ts';

/** Converts a source's records to fixes or rejections, one for each record, in order. */
type RecordConverter<SourceRecord> = (
  context: AppContext,
  records: (SourceRecord | RejectionCode)[],
) => IngestItem[] | Promise<IngestItem[]>;

/** Applies the rules that need no stored data. */
export function findRejectionCode(
  fix: FixInput,
  now: Date,
): RejectionCode | undefined {
  // A receiver without a position reports 0,0.
  if (fix.lat === 0 && fix.lon === 0) {
    return 'invalidCoordinates';
  }
  if (isInFuture(fix.recordedAt, now)) {
    return 'timeInFuture';
  }
  return isTooOld(fix.recordedAt, now) ? 'timeTooOld' : undefined;
}

async function storeItems(
  context: AppContext,
  items: IngestItem[],
): Promise<IngestOutcome[]> {
  const now = context.clock.now();
  const checkedItems = items.map(item =>
    isRejected(item) ? item : (findRejectionCode(item, now) ?? item),
  );
  const fixes = omitRejected(checkedItems);
  await fillMissingSpeeds(context, fixes);
  const skippedFixes = await insertFixes(context.pool, fixes, now);
  for (const fix of fixes.filter(fix => !skippedFixes.has(fix))) {
    scheduleUnitUpdate(context, fix.companyId, fix.unitId);
  }
  return checkedItems.map(item =>
    isRejected(item) ? item : (skippedFixes.get(item) ?? 'accepted'),
  );
}

function summarizeOutcomes(outcomes: IngestOutcome[]): IngestResult {
  const result: IngestResult = {
    acceptedCount: 0,
    duplicateCount: 0,
    rejected: [],
  };
  outcomes.forEach((outcome, index) => {
    if (outcome === 'accepted') {
      result.acceptedCount += 1;
    } else if (outcome === 'duplicate') {
      result.duplicateCount += 1;
    } else {
      result.rejected.push({ index, code: outcome });
    }
  });
  return result;
}

function recordIngestMetrics(context: AppContext, result: IngestResult): void {
  const { ingestedRecords } = getMetrics(context);
  ingestedRecords.inc({ outcome: 'accepted' }, result.acceptedCount);
  ingestedRecords.inc({ outcome: 'duplicate' }, result.duplicateCount);
  ingestedRecords.inc({ outcome: 'rejected' }, result.rejected.length);
}

/**
 * Returns the ingest function of one source. It resolves after commit.
 * Concurrent requests share their SQL statements, and each gets its own result.
 */
export function defineIngest<SourceRecord>(
  convertRecords: RecordConverter<SourceRecord>,
) {
  type Records = (SourceRecord | RejectionCode)[];
  const getLoader = defineSingleton(context =>
    createBatchLoader(async (records: Records) =>
      storeItems(context, await convertRecords(context, records)),
    ),
  );
  return async (
    context: AppContext,
    records: Records,
  ): Promise<IngestResult> => {
    const result = summarizeOutcomes(await getLoader(context)(records));
    recordIngestMetrics(context, result);
    return result;
  };
}
