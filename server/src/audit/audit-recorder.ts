import { sql } from 'kysely';
import type { AppContext } from '../app-context.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import type { AuditAction, LocationViewAction } from './audit-actions.ts';

/** Refetches and further pages of one screen within this window count as one view. */
const VIEW_DEDUPLICATION_WINDOW_MS = 5 * MINUTE_MS;

/** A caller, or the operator when `userId` is null. */
export interface Actor {
  companyId: string;
  userId: string | null;
}

interface AuditEventInput {
  action: AuditAction;
  occurredAt: Date;
  subjectUserId?: string | null;
  subjectUnitId?: string | null;
}

export async function recordAuditEvents(
  database: Database,
  { companyId, userId }: Actor,
  events: AuditEventInput[],
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values(events.map(event => ({ companyId, actorId: userId, ...event })))
    .execute();
}

export function recordAuditEvent(
  database: Database,
  actor: Actor,
  event: AuditEventInput,
): Promise<void> {
  return recordAuditEvents(database, actor, [event]);
}

/** Records that a manager read the location of `unitIds`. An employee's own reads are not views. */
export async function recordLocationViews(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  caller: Caller,
  action: LocationViewAction,
  unitIds: string[],
): Promise<void> {
  if (!isManager(caller)) {
    return;
  }
  const { companyId, userId } = caller;
  const now = clock.now();
  const windowStart = addMilliseconds(now, -VIEW_DEDUPLICATION_WINDOW_MS);
  await sql`
    INSERT INTO audit_events (company_id, actor_id, action, occurred_at, subject_unit_id)
    SELECT ${companyId}, ${userId}, ${action}, ${now}, unit_id
    FROM unnest(${unitIds}::uuid[]) AS unit_id
    WHERE NOT EXISTS (
      SELECT FROM audit_events
      WHERE company_id = ${companyId} AND subject_unit_id = unit_id
        AND occurred_at > ${windowStart} AND actor_id = ${userId} AND action = ${action}
    )`.execute(database);
}
