import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { lockUnitsForShare } from '../units/unit-repository.ts';
import type { Unit } from '../units/unit-schemas.ts';

/**
 * Ingest and shift changes lower visits_stale_from and totals_stale_from in latest_positions to
 * the earliest time they affect. A consumer handles its marks under a lock that excludes its other runs.
 */
type StaleColumn = 'visitsReplayFrom' | 'totalsStaleFrom';

export interface StaleMark {
  unitId: string;
  source: Unit['source'];
  staleFrom: Date;
  version: number;
}

/** Until `transaction` ends, `lockUnit` (deletion, retention, shift changes) waits for the listed units. Ingest does not. */
export async function listStaleMarks(
  transaction: Database,
  companyId: string,
  column: StaleColumn,
  unitIds: string[],
): Promise<StaleMark[]> {
  // A separate statement, so that the marks are read after any wait for the locks.
  await lockUnitsForShare(transaction, companyId, unitIds);
  const { rows } = await sql<StaleMark>`
    SELECT unit_id, source, ${sql.ref(column)} AS stale_from, latest.version
    FROM latest_positions AS latest
    JOIN units ON units.company_id = latest.company_id AND units.id = unit_id
    WHERE latest.company_id = ${companyId} AND unit_id = ANY (${unitIds}::uuid[])
      AND ${sql.ref(column)} IS NOT NULL`.execute(transaction);
  return rows;
}

/** For a change other than a new fix, such as a shift's pause or end. */
export async function markHistoryStale(
  transaction: Database,
  companyId: string,
  unitId: string,
  staleFrom: Date,
): Promise<void> {
  await sql`
    UPDATE latest_positions SET
      visits_stale_from = least(visits_stale_from, ${staleFrom}),
      totals_stale_from = least(totals_stale_from, ${staleFrom}),
      version = version + 1
    WHERE company_id = ${companyId} AND unit_id = ${unitId}`.execute(
    transaction,
  );
}
