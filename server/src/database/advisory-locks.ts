import { sql } from 'kysely';
import type { Database } from './connection.ts';

/** Waits for the lock on `name` and `id`, across processes, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: string,
  id = '',
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext(${name}), hashtext(${id}))`.execute(
    transaction,
  );
}

/** Like `acquireAdvisoryLock`, but returns false instead of waiting. */
export async function tryAcquireAdvisoryLock(
  transaction: Database,
  name: string,
  id: string,
): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext(${name}), hashtext(${id}))
  `.execute(transaction);
  return rows.length > 0;
}
