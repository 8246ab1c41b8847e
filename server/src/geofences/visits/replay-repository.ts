import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { MAX_DRAWN_ACCURACY_M } from '../../fixes/fix-rules.ts';
import type { StaleMark } from '../../fixes/stale-mark-repository.ts';

export interface StaleCompany {
  companyId: string;
  unitIds: string[];
}

/** Returns, for every company that has geofences, up to `maxUnitCount` units with the oldest marks. */
export async function listStaleCompanies(
  database: Database,
  maxUnitCount: number,
): Promise<StaleCompany[]> {
  const { rows } = await sql<StaleCompany>`
    SELECT company_id, (array_agg(unit_id ORDER BY stale_from))[1:${maxUnitCount}] AS unit_ids
    FROM latest_positions, least(visits_stale_from, visits_replay_from) AS stale_from
    WHERE stale_from IS NOT NULL AND company_id IN (SELECT company_id FROM geofences)
    GROUP BY company_id`.execute(database);
  return rows;
}

/** Locks the rows in the order that ingest does, or the two would deadlock. */
export async function markCompanyVisitsStale(
  transaction: Database,
  companyId: string,
  staleFrom: Date,
): Promise<void> {
  await sql`
    UPDATE latest_positions SET visits_stale_from = least(visits_stale_from, ${staleFrom})
    WHERE company_id = ${companyId} AND unit_id IN (
      SELECT unit_id FROM latest_positions WHERE company_id = ${companyId} ORDER BY unit_id FOR UPDATE
    )`.execute(transaction);
}

/**
 * Moves the marks to a column that ingest does not write, so that fixes which arrive during a
 * long replay get a mark of their own. A row that ingest has locked is left for the next run.
 */
export async function claimStaleMarks(
  transaction: Database,
  companyId: string,
  unitIds: string[],
): Promise<void> {
  await sql`
    UPDATE latest_positions
    SET visits_replay_from = least(visits_replay_from, visits_stale_from), visits_stale_from = NULL
    WHERE company_id = ${companyId} AND unit_id IN (
      SELECT unit_id FROM latest_positions
      WHERE company_id = ${companyId} AND unit_id = ANY (${unitIds}::uuid[])
      FOR UPDATE SKIP LOCKED
    )`.execute(transaction);
}

/** Locks the rows in the order that ingest does. Call this last in `transaction`, because ingest waits for them. */
export async function clearClaimedMarks(
  transaction: Database,
  companyId: string,
  unitIds: string[],
): Promise<void> {
  await sql`
    UPDATE latest_positions SET visits_replay_from = NULL
    WHERE company_id = ${companyId} AND unit_id IN (
      SELECT unit_id FROM latest_positions
      WHERE company_id = ${companyId} AND unit_id = ANY (${unitIds}::uuid[])
      ORDER BY unit_id FOR UPDATE
    )`.execute(transaction);
}

/** Returns, by unit id, the time of the last drawn fix before each mark. */
export async function findLastEvaluatedTimes(
  database: Database,
  companyId: string,
  marks: StaleMark[],
): Promise<Map<string, Date>> {
  const { rows } = await sql<{ unitId: string; recordedAt: Date }>`
    SELECT unit_id, recorded_at
    FROM unnest(
      ${marks.map(mark => mark.unitId)}::uuid[],
      ${marks.map(mark => mark.staleFrom)}::timestamptz[]
    ) AS marks (unit_id, stale_from),
    LATERAL (
      SELECT recorded_at FROM fixes
      WHERE company_id = ${companyId} AND unit_id = marks.unit_id
        AND recorded_at < stale_from AND accuracy_m <= ${MAX_DRAWN_ACCURACY_M}
      ORDER BY recorded_at DESC
      LIMIT 1
    ) AS fix`.execute(database);
  return new Map(rows.map(row => [row.unitId, row.recordedAt]));
}
