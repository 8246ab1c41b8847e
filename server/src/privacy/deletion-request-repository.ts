import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { DeletionRequest, DeletionSubject } from './deletion-schemas.ts';

const RESPONSE_PERIOD_DAYS = 30;

function selectRequests(database: Database, companyId: string) {
  return database
    .selectFrom('deletionRequests as request')
    .leftJoin('users', join =>
      join
        .onRef('users.companyId', '=', 'request.companyId')
        .onRef('users.id', '=', 'request.userId'),
    )
    .leftJoin('units', join =>
      join
        .onRef('units.companyId', '=', 'request.companyId')
        .onRef('units.id', '=', 'request.unitId'),
    )
    .select([
      'request.id',
      'request.userId',
      'request.unitId',
      sql<string>`coalesce(users.display_name, units.name)`.as('subjectName'),
      'request.requestedAt',
      sql<Date>`request.requested_at + ${RESPONSE_PERIOD_DAYS} * interval '24 hours'`.as(
        'dueAt',
      ),
      'request.state',
      'request.note',
      'request.resolvedAt',
    ])
    .where('request.companyId', '=', companyId);
}

/** Lists the pending requests by deadline, then the resolved ones, newest first. */
export function listDeletionRequests(
  database: Database,
  companyId: string,
  userId?: string,
): Promise<DeletionRequest[]> {
  const query = selectRequests(database, companyId)
    .orderBy('request.resolvedAt', order => order.desc().nullsFirst())
    .orderBy('request.requestedAt');
  return (
    userId ? query.where('request.userId', '=', userId) : query
  ).execute();
}

export function lockDeletionRequest(
  transaction: Database,
  companyId: string,
  requestId: string,
): Promise<DeletionRequest> {
  return selectRequests(transaction, companyId)
    .where('request.id', '=', requestId)
    .forUpdate('request')
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Deletion request', requestId),
    );
}

export function findPendingRequest(
  database: Database,
  companyId: string,
  { userId, unitId }: DeletionSubject,
): Promise<DeletionRequest | undefined> {
  return selectRequests(database, companyId)
    .where('request.state', '=', 'pending')
    .where('request.userId', 'is not distinct from', userId)
    .where('request.unitId', 'is not distinct from', unitId)
    .executeTakeFirst();
}

export async function insertDeletionRequest(
  database: Database,
  companyId: string,
  request: DeletionSubject & { requestedAt: Date },
): Promise<string> {
  const { id } = await database
    .insertInto('deletionRequests')
    .values({ companyId, ...request })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateDeletionRequest(
  database: Database,
  companyId: string,
  requestId: string,
  changes: Pick<DeletionRequest, 'state' | 'note' | 'resolvedAt'>,
): Promise<void> {
  await database
    .updateTable('deletionRequests')
    .set(changes)
    .where('companyId', '=', companyId)
    .where('id', '=', requestId)
    .execute();
}
