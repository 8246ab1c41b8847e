import { sql } from 'kysely';
import { expect } from 'vitest';

async function countBlockedQueries({ database }) {
  const { rows } = await sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

export async function waitForBlockedQueries(server, queryCount) {
  await expect.poll(() => countBlockedQueries(server)).toBe(queryCount);
}

/**
 * Makes `requests` overlap: writes to `tableName` are blocked until each one,
 * sent in order, waits for a lock. Returns the responses.
 */
export async function sendOverlappingRequests(server, tableName, requests) {
  const responsePromises = [];
  await server.database.transaction().execute(async transaction => {
    await sql`LOCK TABLE ${sql.table(tableName)} IN SHARE MODE`.execute(
      transaction,
    );
    for (const request of requests) {
      // supertest sends a request only when it is awaited or converted to a promise.
      responsePromises.push(Promise.resolve(request));
      await waitForBlockedQueries(server, responsePromises.length);
    }
  });
  return Promise.all(responsePromises);
}
