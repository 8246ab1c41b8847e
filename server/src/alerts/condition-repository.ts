import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { getExpiryCutoff } from '../shifts/shift-rules.ts';
import { IS_TASK_OPEN } from '../tasks/task-list-repository.ts';
import { OFFLINE_THRESHOLD_MS } from '../units/unit-status.ts';
import type { NewAlert } from './alert-schemas.ts';

// Each query searches every company for the episodes that have no alert yet.

const LOW_BATTERY_PCT = 20;
/** Well above LOW_BATTERY_PCT, so that a fluctuating reading is one episode. */
const RECHARGED_BATTERY_PCT = 30;
/** Without a limit, a task would be reported again once retention has deleted its alert. */
const MAX_OVERDUE_AGE_MS = DAY_MS;

interface ConditionAlert extends NewAlert {
  companyId: string;
}

/** The open shifts that are not paused. `resumed_at` is the end of the last pause, or the shift's start. */
function selectSharingShifts(now: Date) {
  return sql`
    SELECT shifts.company_id, unit_id, shifts.started_at,
      greatest(shifts.started_at, max(pauses.ended_at)) AS resumed_at
    FROM shifts
    LEFT JOIN shift_pauses AS pauses ON pauses.company_id = shifts.company_id AND shift_id = shifts.id
    WHERE shifts.ended_at IS NULL AND shifts.started_at > ${getExpiryCutoff(now)}
    GROUP BY shifts.company_id, shifts.id
    HAVING count(pauses.started_at) = count(pauses.ended_at)`;
}

/** An episode ends with a fix recorded after its alert, so a partial upload of older fixes starts no new one. */
export async function listOfflineAlerts(
  database: Database,
  now: Date,
): Promise<ConditionAlert[]> {
  const { rows } = await sql<ConditionAlert>`
    WITH episodes AS (
      SELECT company_id, unit_id, greatest(resumed_at, last_fix_at) AS started_at
      FROM (${selectSharingShifts(now)}) AS sharing
      LEFT JOIN latest_positions USING (company_id, unit_id)
    )
    SELECT company_id, unit_id, 'unitOffline' AS kind,
      extract(epoch FROM started_at)::text AS episode_key,
      started_at + ${OFFLINE_THRESHOLD_MS} * interval '1 millisecond' AS occurred_at
    FROM episodes
    WHERE started_at < ${addMilliseconds(now, -OFFLINE_THRESHOLD_MS)} AND NOT EXISTS (
      SELECT FROM alerts
      WHERE company_id = episodes.company_id AND unit_id = episodes.unit_id
        AND kind = 'unitOffline' AND created_at > started_at
    )`.execute(database);
  return rows;
}

/** An episode starts with the shift, or with the shift's last fix that shows a recharged battery. */
export async function listLowBatteryAlerts(
  database: Database,
  now: Date,
): Promise<ConditionAlert[]> {
  const { rows } = await sql<ConditionAlert>`
    WITH episodes AS MATERIALIZED (
      SELECT company_id, unit_id, last_fix_at, battery_pct, greatest(sharing.started_at, (
        SELECT max(recorded_at) FROM fixes
        WHERE company_id = sharing.company_id AND unit_id = sharing.unit_id
          AND recorded_at >= sharing.started_at AND battery_pct >= ${RECHARGED_BATTERY_PCT}
      )) AS started_at
      FROM (${selectSharingShifts(now)}) AS sharing
      JOIN latest_positions USING (company_id, unit_id),
      LATERAL (
        SELECT battery_pct FROM fixes
        WHERE company_id = sharing.company_id AND unit_id = sharing.unit_id AND recorded_at = last_fix_at
        LIMIT 1
      ) AS last_fix
      WHERE last_fix_at >= sharing.started_at AND battery_pct < ${LOW_BATTERY_PCT}
    )
    SELECT company_id, unit_id, 'lowBattery' AS kind, battery_pct, last_fix_at AS occurred_at,
      extract(epoch FROM started_at)::text AS episode_key
    FROM episodes
    WHERE NOT EXISTS (
      SELECT FROM alerts
      WHERE company_id = episodes.company_id AND unit_id = episodes.unit_id
        AND kind = 'lowBattery' AND occurred_at >= started_at
    )`.execute(database);
  return rows;
}

export async function listOverdueAlerts(
  database: Database,
  now: Date,
): Promise<ConditionAlert[]> {
  const { rows } = await sql<ConditionAlert>`
    SELECT company_id, unit_id, 'taskOverdue' AS kind, id AS task_id, id AS episode_key, due_at AS occurred_at
    FROM tasks
    WHERE ${IS_TASK_OPEN}
      AND coalesce(due_at, 'infinity') BETWEEN ${addMilliseconds(now, -MAX_OVERDUE_AGE_MS)} AND ${now}
      AND NOT EXISTS (SELECT FROM alerts WHERE company_id = tasks.company_id AND task_id = tasks.id)`.execute(
    database,
  );
  return rows;
}
