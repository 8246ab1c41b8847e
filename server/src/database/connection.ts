import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import { SECOND_MS } from '../clock.ts';
import type { DB } from './generated-tables.ts';

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that stopped without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation takes longer than the large unit queries that trigger it.
    options: '-c jit=off',
    ...options,
  });
  // An 'error' event without a listener terminates the process. The pool emits
  // it for idle clients; a checked-out client emits it on itself.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Rejects when the database does not answer. */
export async function pingDatabase(pool: pg.Pool): Promise<void> {
  await pool.query('SELECT 1');
}

/** Opens a pool and verifies it with one query. The caller closes it with `pool.end()`. */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<DatabaseConnection> {
  const pool = createPool(
    { connectionString: databaseUrl, max: poolSize },
    logger,
  );
  try {
    await pingDatabase(pool);
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error },
    );
  }
  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}
