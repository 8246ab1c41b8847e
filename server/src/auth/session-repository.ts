import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../database/connection.ts';
import type { ServiceStatus } from '../database/generated-tables.ts';
import { selectByKeys } from '../database/key-lookup.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import type { Caller } from './caller.ts';

interface StoredSession extends Caller {
  tokenHash: string;
  lastUsedMs: number;
  serviceStatus: ServiceStatus;
}

const querySessions = definePreparedQuery(
  'find-sessions',
  (_database, [tokenHashes]: [string[]]) =>
    selectByKeys(
      { tokenHash: sql`${tokenHashes}::text[]` },
      sql<StoredSession>`
        SELECT sessions.id AS session_id, sessions.company_id, sessions.user_id,
          sessions.token_hash, round(date_part('epoch', sessions.last_used_at) * 1000) AS last_used_ms,
          users.role, units.id AS unit_id, units.version AS unit_version,
          companies.time_zone, companies.service_status
        FROM sessions
        JOIN companies ON companies.id = sessions.company_id,
        -- Without statistics, the plan for a plain join reads all of the company's users and units.
        LATERAL (
          SELECT * FROM users WHERE company_id = sessions.company_id AND id = sessions.user_id LIMIT 1
        ) AS users
        LEFT JOIN LATERAL (
          SELECT * FROM units WHERE company_id = users.company_id AND id = users.unit_id LIMIT 1
        ) AS units ON users.role = 'employee'
        WHERE sessions.token_hash = keys.token_hash AND users.deactivated_at IS NULL`,
    ),
);

/** A prepared statement, because it runs for every request. */
export function findSessions(
  connection: DatabaseConnection,
  tokenHashes: string[],
): Promise<StoredSession[]> {
  return querySessions(connection, [tokenHashes]);
}

export async function insertSession(
  database: Database,
  companyId: string,
  session: { userId: string; tokenHash: string; lastUsedAt: Date },
): Promise<void> {
  await database
    .insertInto('sessions')
    .values({ companyId, ...session })
    .execute();
}

export async function updateSessionLastUse(
  database: Database,
  companyId: string,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt })
    .where('companyId', '=', companyId)
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  database: Database,
  companyId: string,
  sessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .where('id', '=', sessionId)
    .execute();
}

/** Deletes the user's sessions other than `excludedSessionId` and returns their ids. */
export async function deleteUserSessions(
  database: Database,
  companyId: string,
  userId: string,
  excludedSessionId: string | null = null,
): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .where('id', 'is distinct from', excludedSessionId)
    .returning('id')
    .execute();
  return sessions.map(session => session.id);
}

export async function deleteSessionsUnusedSince(
  database: Database,
  cutoffTime: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', cutoffTime)
    .execute();
}

export async function deleteCompanySessions(
  database: Database,
  companyId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .execute();
}
