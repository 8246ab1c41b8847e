import type { AppContext } from '../../app-context.ts';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import {
  groupBy,
  mapConcurrently,
  splitIntoBatches,
} from '../../collections.ts';
import { listActiveCompanies } from '../../companies/company-repository.ts';
import { acquireAdvisoryLock } from '../../database/advisory-locks.ts';
import type { Database } from '../../database/connection.ts';
import { listStaleMarks } from '../../fixes/stale-mark-repository.ts';
import { getDay, listDays } from '../company-days.ts';
import type { ReportScope } from '../report-definition.ts';
import type { ReportUnit } from '../report-schemas.ts';
import { listReportUnits } from '../report-unit-repository.ts';
import {
  clearTotalsMarks,
  completeLeases,
  deleteStaleTotals,
  insertLeases,
  listStoredTotals,
  type StoredTotals,
} from './daily-totals-repository.ts';
import { analyzeDays } from './day-analysis.ts';

/** Shift changes wait for the units of a running transaction, so it covers few enough to be short. */
const TRANSACTION_UNIT_COUNT = 100;
const PRECOMPUTED_PERIOD_MS = 31 * DAY_MS;

type CacheScope = Pick<ReportScope, 'companyId' | 'units' | 'days'>;

/**
 * Drops the stale days and leases the missing ones. They are computed afterwards,
 * with no lock held: whatever invalidates a day meanwhile deletes its lease too.
 */
function readCache(
  database: Database,
  { companyId, units, days }: CacheScope,
): Promise<StoredTotals[]> {
  const unitIds = units.map(unit => unit.id);
  return database.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, 'daily_totals', companyId);
    const marks = await listStaleMarks(
      transaction,
      companyId,
      'totalsStaleFrom',
      unitIds,
    );
    await deleteStaleTotals(transaction, companyId, marks);
    await insertLeases(transaction, companyId, unitIds, days);
    const storedTotals = await listStoredTotals(
      transaction,
      companyId,
      unitIds,
      days,
    );
    await clearTotalsMarks(transaction, companyId, marks);
    return storedTotals;
  });
}

/** Returns `storedTotals` with its leased days computed and stored. */
async function computeLeasedDays(
  { database }: AppContext,
  unit: ReportUnit & { companyId: string },
  storedTotals: StoredTotals[],
): Promise<StoredTotals[]> {
  const leasedDays = storedTotals.filter(day => day.leaseId !== null);
  if (leasedDays.length === 0) {
    return storedTotals;
  }
  const results = await analyzeDays(database, unit, leasedDays);
  await completeLeases(database, unit.companyId, unit.id, results);
  return storedTotals.map(
    day => results.find(result => result.leaseId === day.leaseId) ?? day,
  );
}

/** Returns the totals of each unit's days that have a fix, oldest first. */
export async function getDailyTotals(context: AppContext, scope: CacheScope) {
  const { companyId } = scope;
  const results: { unit: ReportUnit; days: StoredTotals[] }[] = [];
  for (const units of splitIntoBatches(scope.units, TRANSACTION_UNIT_COUNT)) {
    const storedTotals = await readCache(context.database, { ...scope, units });
    const totalsByUnitId = groupBy(storedTotals, day => day.unitId);
    const batchResults = await mapConcurrently(units, async unit => ({
      unit,
      days: await computeLeasedDays(
        context,
        { ...unit, companyId },
        totalsByUnitId.get(unit.id) ?? [],
      ),
    }));
    results.push(...batchResults);
  }
  return results;
}

/** Fills the cache for the finished days of the last month, so that a report has only today to compute. */
export async function precomputeDailyTotals(
  context: AppContext,
): Promise<void> {
  const { database, clock } = context;
  for (const { id: companyId, timeZone } of await listActiveCompanies(
    database,
  )) {
    const to = getDay(clock.now(), timeZone).from;
    const from = addMilliseconds(to, -PRECOMPUTED_PERIOD_MS);
    await getDailyTotals(context, {
      companyId,
      units: await listReportUnits(database, companyId, { from }),
      days: listDays({ from, to }, timeZone),
    });
  }
}
