import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DailyTotals } from '../../database/generated-tables.ts';
import type { StaleMark } from '../../fixes/stale-mark-repository.ts';
import type { TimeRange } from '../../tracks/time-range.ts';

export type StoredTotals = Selectable<DailyTotals>;

function selectDays(days: TimeRange[]) {
  return sql`unnest(
    ${days.map(day => day.from)}::timestamptz[],
    ${days.map(day => day.to)}::timestamptz[]
  ) AS days (started_at, ended_at)`;
}

export async function deleteStaleTotals(
  transaction: Database,
  companyId: string,
  marks: StaleMark[],
): Promise<void> {
  await sql`
    DELETE FROM daily_totals
    USING unnest(
      ${marks.map(mark => mark.unitId)}::uuid[],
      ${marks.map(mark => mark.staleFrom)}::timestamptz[]
    ) AS marks (unit_id, stale_from)
    WHERE company_id = ${companyId} AND daily_totals.unit_id = marks.unit_id
      AND ended_at > stale_from`.execute(transaction);
}

/** Adds a leased row for each unit and day that has a fix and no row yet. */
export async function insertLeases(
  transaction: Database,
  companyId: string,
  unitIds: string[],
  days: TimeRange[],
): Promise<void> {
  // MATERIALIZED and LIMIT hold the plan to one index probe per missing day.
  await sql`
    WITH missing AS MATERIALIZED (
      SELECT unit_id, started_at, ended_at FROM unnest(${unitIds}::uuid[]) AS unit_id, ${selectDays(days)}
      EXCEPT
      SELECT unit_id, started_at, ended_at FROM daily_totals JOIN ${selectDays(days)} USING (started_at, ended_at)
      WHERE company_id = ${companyId} AND unit_id = ANY (${unitIds}::uuid[])
    )
    INSERT INTO daily_totals (company_id, unit_id, started_at, ended_at)
    SELECT ${companyId}, unit_id, started_at, ended_at
    FROM missing, LATERAL (
      SELECT FROM fixes
      WHERE company_id = ${companyId} AND unit_id = missing.unit_id
        AND recorded_at >= started_at AND recorded_at < ended_at
      ORDER BY recorded_at
      LIMIT 1
    ) AS first_fix`.execute(transaction);
}

/** Oldest first. */
export async function listStoredTotals(
  database: Database,
  companyId: string,
  unitIds: string[],
  days: TimeRange[],
): Promise<StoredTotals[]> {
  const { rows } = await sql<StoredTotals>`
    SELECT * FROM daily_totals JOIN ${selectDays(days)} USING (started_at, ended_at)
    WHERE company_id = ${companyId} AND unit_id = ANY (${unitIds}::uuid[])
    ORDER BY started_at`.execute(database);
  return rows;
}

/**
 * Stores each result whose lease still exists. A locked row is being deleted or
 * completed by another transaction, and waiting for it could deadlock.
 */
export async function completeLeases(
  database: Database,
  companyId: string,
  unitId: string,
  results: StoredTotals[],
): Promise<void> {
  const leaseIds = results.map(result => result.leaseId);
  await sql`
    WITH leases AS (
      SELECT lease_id FROM daily_totals
      WHERE company_id = ${companyId} AND unit_id = ${unitId} AND lease_id = ANY (${leaseIds}::uuid[])
      FOR UPDATE SKIP LOCKED
    )
    UPDATE daily_totals SET
      lease_id = NULL,
      distance_m = results.distance_m,
      moving_time_s = results.moving_time_s,
      stop_count = results.stop_count,
      has_track = results.has_track
    FROM leases JOIN unnest(
      ${leaseIds}::uuid[],
      ${results.map(result => result.distanceM)}::integer[],
      ${results.map(result => result.movingTimeS)}::integer[],
      ${results.map(result => result.stopCount)}::integer[],
      ${results.map(result => result.hasTrack)}::boolean[]
    ) AS results (lease_id, distance_m, moving_time_s, stop_count, has_track) USING (lease_id)
    WHERE company_id = ${companyId} AND unit_id = ${unitId}
      AND daily_totals.lease_id = leases.lease_id`.execute(database);
}

/**
 * A mark stays if its unit changed after `listStaleMarks`, or is changing now.
 * Call this last in `transaction`, because ingest waits for the cleared rows.
 */
export async function clearTotalsMarks(
  transaction: Database,
  companyId: string,
  marks: StaleMark[],
): Promise<void> {
  await sql`
    UPDATE latest_positions SET totals_stale_from = NULL
    WHERE company_id = ${companyId} AND unit_id IN (
      SELECT unit_id
      FROM latest_positions AS latest
      JOIN unnest(
        ${marks.map(mark => mark.unitId)}::uuid[],
        ${marks.map(mark => mark.version)}::integer[]
      ) AS marks (unit_id, version) USING (unit_id, version)
      WHERE company_id = ${companyId}
      FOR UPDATE OF latest SKIP LOCKED
    )`.execute(transaction);
}
