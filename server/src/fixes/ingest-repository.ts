import { sql } from 'kysely';
import type { Pool } from 'pg';
import {
  encodeFloatArray,
  generateUuidArray,
} from '../database/binary-arrays.ts';
import type { DatabaseConnection } from '../database/connection.ts';
import { selectByKeys } from '../database/key-lookup.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import { MAX_DRAWN_ACCURACY_M } from './fix-rules.ts';
import type { IngestOutcome, NewFix } from './new-fix.ts';

// Prepared statements, because they run for every upload. Each spans the companies of a joined batch.

export type PrecedingFix = Pick<
  NewFix,
  'unitId' | 'lat' | 'lon' | 'accuracyM' | 'recordedAt'
>;

const queryPrecedingFixes = definePreparedQuery(
  'find-preceding-fixes',
  (
    _database,
    [companyIds, unitIds, startTimes]: [string[], string[], Date[]],
  ) =>
    selectByKeys(
      {
        companyId: sql`${companyIds}::uuid[]`,
        unitId: sql`${unitIds}::uuid[]`,
        startTime: sql`${startTimes}::timestamptz[]`,
      },
      sql<PrecedingFix>`
        SELECT unit_id, lat, lon, accuracy_m, recorded_at
        FROM fixes
        WHERE company_id = keys.company_id AND unit_id = keys.unit_id AND recorded_at < keys.start_time
        ORDER BY recorded_at DESC
        LIMIT 1`,
    ),
);

/** Returns, by unit id, the newest stored fix before each of `firstFixes`, which has one fix per unit. */
export async function findPrecedingFixes(
  connection: DatabaseConnection,
  firstFixes: NewFix[],
): Promise<Map<string, PrecedingFix>> {
  const fixes = await queryPrecedingFixes(connection, [
    firstFixes.map(fix => fix.companyId),
    firstFixes.map(fix => fix.unitId),
    firstFixes.map(fix => fix.recordedAt),
  ]);
  return new Map(fixes.map(fix => [fix.unitId, fix]));
}

/**
 * FOR KEY SHARE waits for a transaction that holds `lockUnit` and then reads the
 * updated row, so a concurrent deletion, removal or withdrawal applies to every fix.
 * Both inserts are in key order, or concurrent batches would deadlock.
 * The subqueries around $1 and $2 make PostgreSQL reuse the plan, as in `selectByKeys`.
 */
const INSERT_FIXES_SQL = `
  WITH locked_units AS (
    SELECT unit_number, unit.*
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]))
      WITH ORDINALITY AS keys (company_id, unit_id, unit_number),
    LATERAL (
      SELECT company_id, id AS unit_id, source, archived_at, consent_state, deleted_before
      FROM units
      WHERE company_id = keys.company_id AND id = keys.unit_id
      FOR KEY SHARE
    ) AS unit
  ), input AS (
    SELECT generate_subscripts($3::float8[], 1) AS ordinal, unnest($3) AS unit_number,
      unnest($4::float8[]) AS time_ms, unnest($5::float8[]) AS lat, unnest($6::float8[]) AS lon,
      unnest($7::float8[]) AS accuracy_m, unnest($8::float8[]) AS speed_kmh,
      unnest($9::float8[]) AS heading_deg, unnest($10::float8[]) AS battery_pct, unnest($11::uuid[]) AS id
  ), checked AS (
    SELECT input.*, company_id, unit_id, source, recorded_at,
      CASE
        WHEN archived_at IS NOT NULL THEN 'unitRemoved'
        WHEN consent_state <> 'granted' THEN 'consentMissing'
        WHEN recorded_at < deleted_before THEN 'dataDeleted'
      END AS rejection_code
    FROM input
    CROSS JOIN LATERAL (SELECT to_timestamp(time_ms / 1000)::timestamptz(3)) AS times (recorded_at)
    JOIN locked_units USING (unit_number)
  ), inserted AS (
    INSERT INTO fixes (company_id, unit_id, recorded_at, id, received_at, lat, lon,
      accuracy_m, speed_kmh, heading_deg, battery_pct, source)
    SELECT company_id, unit_id, recorded_at, id, $12, lat, lon,
      accuracy_m, speed_kmh, heading_deg, battery_pct, source
    FROM checked
    WHERE rejection_code IS NULL
    ORDER BY unit_id, recorded_at, ordinal
    ON CONFLICT DO NOTHING
    RETURNING company_id, unit_id, recorded_at, id, accuracy_m
  ), advanced AS (
    INSERT INTO latest_positions AS latest (company_id, unit_id, last_fix_at, last_drawn_fix_at,
      visits_stale_from, totals_stale_from)
    SELECT company_id, unit_id, max(recorded_at),
      max(recorded_at) FILTER (WHERE accuracy_m <= ${MAX_DRAWN_ACCURACY_M}),
      min(recorded_at), min(recorded_at)
    FROM inserted
    GROUP BY unit_id, company_id
    ORDER BY unit_id
    ON CONFLICT (company_id, unit_id) DO UPDATE SET
      last_fix_at = greatest(latest.last_fix_at, excluded.last_fix_at),
      last_drawn_fix_at = greatest(latest.last_drawn_fix_at, excluded.last_drawn_fix_at),
      visits_stale_from = least(latest.visits_stale_from, excluded.visits_stale_from),
      totals_stale_from = least(latest.totals_stale_from, excluded.totals_stale_from),
      version = latest.version + 1
  )
  SELECT ordinal - 1 AS index, coalesce(rejection_code, 'duplicate') AS outcome
  FROM checked
  WHERE (SELECT count(*) FROM inserted) < cardinality($3)
    AND id NOT IN (SELECT id FROM inserted)`;

/** Returns the distinct units, and for each fix its unit's position among them, from 1. */
function numberUnits(fixes: NewFix[]) {
  const units: UnitKey[] = [];
  const numbersByUnitId = new Map<string, number>();
  const unitNumbers = fixes.map(fix => {
    const unitNumber = numbersByUnitId.get(fix.unitId) ?? units.push(fix);
    numbersByUnitId.set(fix.unitId, unitNumber);
    return unitNumber;
  });
  return { units, unitNumbers };
}

/** Stores `fixes`, advances the latest positions and sets the stale marks. Returns the fixes that were skipped, with the reason. */
export async function insertFixes(
  pool: Pool,
  fixes: NewFix[],
  receivedAt: Date,
): Promise<Map<NewFix | undefined, IngestOutcome>> {
  const { units, unitNumbers } = numberUnits(fixes);
  const { rows } = await pool.query<{ index: number; outcome: IngestOutcome }>({
    name: 'insert-fixes',
    text: INSERT_FIXES_SQL,
    values: [
      units.map(unit => unit.companyId),
      units.map(unit => unit.unitId),
      encodeFloatArray(unitNumbers),
      encodeFloatArray(fixes.map(fix => fix.recordedAt.getTime())),
      encodeFloatArray(fixes.map(fix => fix.lat)),
      encodeFloatArray(fixes.map(fix => fix.lon)),
      encodeFloatArray(fixes.map(fix => fix.accuracyM)),
      encodeFloatArray(fixes.map(fix => fix.speedKmh)),
      encodeFloatArray(fixes.map(fix => fix.headingDeg)),
      encodeFloatArray(fixes.map(fix => fix.batteryPct)),
      // gen_random_uuid() would take a sixth of the statement's time.
      generateUuidArray(fixes.length),
      receivedAt,
    ],
  });
  return new Map(rows.map(({ index, outcome }) => [fixes[index], outcome]));
}
