import type { AppContext } from '../app-context.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import { acquireAdvisoryLock } from '../database/advisory-locks.ts';
import type { Database } from '../database/connection.ts';
import type { LocationViewAction } from './audit-actions.ts';
import {
  insertAuditEvents,
  insertMissingViews,
  type NewAuditEvent,
} from './audit-repository.ts';

/** Refetches and further pages of one screen within this window count as one view. */
const VIEW_DEDUPLICATION_WINDOW_MS = 5 * MINUTE_MS;

/** A caller, or the operator when `userId` is null. */
export interface Actor {
  companyId: string;
  userId: string | null;
}

type AuditEventInput = Omit<NewAuditEvent, 'actorId'>;

export function recordAuditEvents(
  database: Database,
  { companyId, userId }: Actor,
  events: AuditEventInput[],
): Promise<void> {
  return insertAuditEvents(
    database,
    companyId,
    events.map(event => ({ actorId: userId, ...event })),
  );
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
  await database.transaction().execute(async transaction => {
    // Concurrent requests of one screen would each insert the view.
    await acquireAdvisoryLock(transaction, 'location_views', userId);
    await insertMissingViews(transaction, companyId, {
      actorId: userId,
      action,
      unitIds,
      occurredAt: now,
      windowStart: addMilliseconds(now, -VIEW_DEDUPLICATION_WINDOW_MS),
    });
  });
}
