import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import {
  LOCATION_VIEW_ACTIONS,
  type AuditAction,
  type LocationViewAction,
} from './audit-actions.ts';
import type { AuditEventPage, AuditQuery } from './audit-schemas.ts';

const PAGE_SIZE = 100;

export interface NewAuditEvent {
  actorId: string | null;
  action: AuditAction;
  occurredAt: Date;
  subjectUserId?: string | null;
  subjectUnitId?: string | null;
}

interface NewViews {
  actorId: string;
  action: LocationViewAction;
  unitIds: string[];
  occurredAt: Date;
  windowStart: Date;
}

export async function insertAuditEvents(
  database: Database,
  companyId: string,
  events: NewAuditEvent[],
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values(events.map(event => ({ companyId, ...event })))
    .execute();
}

/** Skips each unit for which the actor has an event with `action` after `windowStart`. */
export async function insertMissingViews(
  transaction: Database,
  companyId: string,
  { actorId, action, unitIds, occurredAt, windowStart }: NewViews,
): Promise<void> {
  await sql`
    INSERT INTO audit_events (company_id, actor_id, action, occurred_at, subject_unit_id)
    SELECT ${companyId}, ${actorId}, ${action}, ${occurredAt}, unit_id
    FROM unnest(${unitIds}::uuid[]) AS unit_id
    WHERE NOT EXISTS (
      SELECT FROM audit_events
      WHERE company_id = ${companyId} AND subject_unit_id = unit_id
        AND occurred_at > ${windowStart} AND actor_id = ${actorId} AND action = ${action}
    )`.execute(transaction);
}

function selectEvents(database: Database, companyId: string) {
  return database
    .selectFrom('auditEvents as event')
    .leftJoin('users as actor', join =>
      join
        .onRef('actor.companyId', '=', 'event.companyId')
        .onRef('actor.id', '=', 'event.actorId'),
    )
    .leftJoin('users as subjectUser', join =>
      join
        .onRef('subjectUser.companyId', '=', 'event.companyId')
        .onRef('subjectUser.id', '=', 'event.subjectUserId'),
    )
    .leftJoin('units as subjectUnit', join =>
      join
        .onRef('subjectUnit.companyId', '=', 'event.companyId')
        .onRef('subjectUnit.id', '=', 'event.subjectUnitId'),
    )
    .select(({ fn }) => [
      'event.id',
      'event.action',
      'event.occurredAt',
      'actor.displayName as actorName',
      fn
        .coalesce('subjectUnit.name', 'subjectUser.displayName')
        .as('subjectName'),
      sql<boolean>`(event.actor_id = event.subject_user_id) IS TRUE`.as(
        'isActorSubject',
      ),
    ])
    .$narrowType<{ action: AuditAction }>()
    .where('event.companyId', '=', companyId);
}

async function readPage(
  query: ReturnType<typeof selectEvents>,
  cursor: string | undefined,
): Promise<AuditEventPage> {
  const rows = await (cursor ? query.where('event.id', '<=', cursor) : query)
    .orderBy('event.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    events: rows.slice(0, PAGE_SIZE),
    nextCursor: rows[PAGE_SIZE]?.id ?? null,
  };
}

export function listAuditEvents(
  database: Database,
  companyId: string,
  { category, cursor }: AuditQuery,
): Promise<AuditEventPage> {
  const query = selectEvents(database, companyId);
  if (!category) {
    return readPage(query, cursor);
  }
  const operator = category === 'locationView' ? 'in' : 'not in';
  return readPage(
    query.where('event.action', operator, LOCATION_VIEW_ACTIONS),
    cursor,
  );
}

/** Lists the views of a user's unit, and the password resets that could give access to their account. */
export function listAccessEvents(
  database: Database,
  companyId: string,
  user: { id: string; unitId: string | null },
  cursor: string | undefined,
): Promise<AuditEventPage> {
  const query = selectEvents(database, companyId).where(expression =>
    expression.or([
      expression('event.subjectUnitId', '=', user.unitId).and(
        'event.action',
        'in',
        LOCATION_VIEW_ACTIONS,
      ),
      expression('event.subjectUserId', '=', user.id).and(
        'event.action',
        '=',
        'passwordReset',
      ),
    ]),
  );
  return readPage(query, cursor);
}
