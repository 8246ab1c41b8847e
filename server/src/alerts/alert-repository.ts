import { sql } from 'kysely';
import { MANAGER_ROLES } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import {
  DEFAULT_ALERT_SETTINGS,
  type AlertPage,
  type AlertQuery,
  type AlertReadInput,
  type AlertSettings,
  type AlertSettingsChanges,
  type NewAlert,
} from './alert-schemas.ts';

const PAGE_SIZE = 50;

/**
 * Stores the alerts whose episode has none yet, and adds them to the inboxes of the
 * managers who enabled their kind. Returns the ids of those managers.
 * FOR KEY SHARE waits for a running deletion, so that no alert outlives it.
 */
export async function insertAlerts(
  database: Database,
  companyId: string,
  alerts: NewAlert[],
  now: Date,
): Promise<string[]> {
  if (alerts.length === 0) {
    return [];
  }
  const { rows } = await sql<{ userId: string }>`
    WITH candidates AS (
      SELECT input.*
      FROM unnest(
        ${alerts.map(alert => alert.kind)}::alert_kind[],
        ${alerts.map(alert => alert.unitId)}::uuid[],
        ${alerts.map(alert => alert.episodeKey)}::text[],
        ${alerts.map(alert => alert.occurredAt)}::timestamptz[],
        ${alerts.map(alert => alert.geofenceId)}::uuid[],
        ${alerts.map(alert => alert.taskId)}::uuid[],
        ${alerts.map(alert => alert.batteryPct)}::smallint[]
      ) AS input (kind, unit_id, episode_key, occurred_at, geofence_id, task_id, battery_pct)
      JOIN units ON units.company_id = ${companyId} AND units.id = unit_id
      WHERE archived_at IS NULL AND occurred_at >= coalesce(deleted_before, '-infinity')
      FOR KEY SHARE OF units
    ), inserted AS (
      INSERT INTO alerts (company_id, created_at,
        kind, unit_id, episode_key, occurred_at, geofence_id, task_id, battery_pct)
      SELECT ${companyId}, ${now}, * FROM candidates ORDER BY occurred_at, unit_id, episode_key
      ON CONFLICT DO NOTHING
      RETURNING company_id, id, kind
    ), delivered AS (
      INSERT INTO alert_recipients (company_id, user_id, alert_id)
      SELECT users.company_id, users.id, inserted.id
      FROM inserted
      JOIN users USING (company_id)
      LEFT JOIN alert_settings AS setting ON setting.company_id = users.company_id
        AND setting.user_id = users.id AND setting.kind = inserted.kind
      WHERE role = ANY (${MANAGER_ROLES}::user_role[]) AND deactivated_at IS NULL
        AND coalesce(
          is_enabled,
          (${JSON.stringify(DEFAULT_ALERT_SETTINGS)}::jsonb -> inserted.kind::text)::boolean
        )
      RETURNING user_id
    )
    SELECT DISTINCT user_id FROM delivered`.execute(database);
  return rows.map(row => row.userId);
}

/** Returns a page of the user's inbox, most recently raised first. */
export async function listAlerts(
  database: Database,
  companyId: string,
  userId: string,
  { filter, cursor }: AlertQuery,
): Promise<AlertPage> {
  const query = database
    .selectFrom('alertRecipients as recipient')
    .innerJoin('alerts', join =>
      join
        .on('alerts.companyId', '=', companyId)
        .onRef('alerts.id', '=', 'recipient.alertId'),
    )
    .innerJoin('units', join =>
      join
        .on('units.companyId', '=', companyId)
        .onRef('units.id', '=', 'alerts.unitId'),
    )
    .leftJoin('geofences', join =>
      join
        .on('geofences.companyId', '=', companyId)
        .onRef('geofences.id', '=', 'alerts.geofenceId'),
    )
    .leftJoin('tasks', join =>
      join
        .on('tasks.companyId', '=', companyId)
        .onRef('tasks.id', '=', 'alerts.taskId'),
    )
    .select([
      'alerts.id',
      'alerts.kind',
      'alerts.occurredAt',
      'recipient.isRead',
      'alerts.unitId',
      'units.name as unitName',
      'geofences.name as geofenceName',
      'alerts.taskId',
      'tasks.title as taskTitle',
      'alerts.batteryPct',
    ])
    .where('recipient.companyId', '=', companyId)
    .where('recipient.userId', '=', userId)
    .$if(filter === 'unread', builder => builder.where('isRead', '=', false))
    .orderBy('alertId', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await (
    cursor ? query.where('alertId', '<=', cursor) : query
  ).execute();
  return {
    alerts: rows.slice(0, PAGE_SIZE),
    nextCursor: rows[PAGE_SIZE]?.id ?? null,
  };
}

export function countUnreadAlerts(
  database: Database,
  companyId: string,
  userId: string,
): Promise<{ unreadCount: number }> {
  return database
    .selectFrom('alertRecipients')
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where(where => where.and({ companyId, userId, isRead: false }))
    .executeTakeFirstOrThrow();
}

export async function updateReadMarks(
  database: Database,
  companyId: string,
  userId: string,
  { alertId, includesEarlier }: AlertReadInput,
): Promise<void> {
  await database
    .updateTable('alertRecipients')
    .set({ isRead: true })
    .where(where => where.and({ companyId, userId, isRead: false }))
    .where('alertId', includesEarlier ? '<=' : '=', alertId)
    .execute();
}

export async function getAlertSettings(
  database: Database,
  companyId: string,
  userId: string,
): Promise<AlertSettings> {
  const rows = await database
    .selectFrom('alertSettings')
    .select(['kind', 'isEnabled'])
    .where(where => where.and({ companyId, userId }))
    .execute();
  return {
    ...DEFAULT_ALERT_SETTINGS,
    ...Object.fromEntries(rows.map(row => [row.kind, row.isEnabled])),
  };
}

export async function upsertAlertSettings(
  database: Database,
  companyId: string,
  userId: string,
  changes: AlertSettingsChanges,
): Promise<void> {
  await sql`
    INSERT INTO alert_settings (company_id, user_id, kind, is_enabled)
    SELECT ${companyId}, ${userId}, key::alert_kind, value::boolean
    FROM jsonb_each(${JSON.stringify(changes)}::jsonb)
    ON CONFLICT (company_id, user_id, kind) DO UPDATE SET is_enabled = excluded.is_enabled`.execute(
    database,
  );
}
