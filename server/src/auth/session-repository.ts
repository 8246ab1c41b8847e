import type { Pool } from 'pg';
import type { Database } from '../database/connection.ts';
import type { ServiceStatus } from '../database/generated-tables.ts';
import type { Caller } from './caller.ts';

export interface StoredSession extends Caller {
  tokenHash: string;
  lastUsedAt: Date;
  serviceStatus: ServiceStatus;
}

/** A prepared statement, because it runs for every request. */
export async function findSessions(
  pool: Pool,
  tokenHashes: readonly string[],
): Promise<StoredSession[]> {
  const { rows } = await pool.query<StoredSession>({
    name: 'find-sessions',
    text: `
      SELECT sessions.id AS "sessionId", sessions.company_id AS "companyId",
        sessions.user_id AS "userId", sessions.token_hash AS "tokenHash",
        sessions.last_used_at AS "lastUsedAt", users.role,
        CASE WHEN users.role = 'employee' THEN users.unit_id END AS "unitId",
        companies.time_zone AS "timeZone", companies.service_status AS "serviceStatus"
      FROM sessions
      JOIN users ON users.company_id = sessions.company_id AND users.id = sessions.user_id
      JOIN companies ON companies.id = sessions.company_id
      WHERE sessions.token_hash = ANY($1) AND users.deactivated_at IS NULL`,
    values: [tokenHashes],
  });
  return rows;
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
