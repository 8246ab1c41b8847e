import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import {
  connectDatabase,
  type Database,
  type DatabaseConnection,
} from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createLogger } from '../src/logger.ts';

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/crewlight';

const silentLogger = createLogger('silent');

interface TemporaryDatabase extends DatabaseConnection {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `callback` on the `postgres` database, which exists on every server. */
async function withMaintenanceDatabase(
  callback: (database: Database) => Promise<unknown>,
): Promise<void> {
  const { database, pool } = await connectDatabase(
    getDatabaseUrl('postgres'),
    silentLogger,
  );
  try {
    await callback(database);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(
  url: string,
  templateName = 'template0',
): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await withMaintenanceDatabase(async database => {
    const { rows } =
      await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`.execute(
        database,
      );
    if (rows.length === 0) {
      await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(templateName)} ENCODING 'UTF8'`.execute(
        database,
      );
    }
  });
}

/**
 * Creates a database with a random name on the server of LOCAL_DATABASE_URL:
 * a copy of `templateName`, or else a newly migrated one.
 */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `${templateName ?? 'crewlight_temporary'}_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(url, templateName);
  const connection = await connectDatabase(url, silentLogger);
  if (!templateName) {
    await migrateDatabase(connection.database);
  }
  return {
    ...connection,
    name,
    url,
    async drop() {
      if (!connection.pool.ended) {
        await connection.pool.end();
      }
      await withMaintenanceDatabase(database =>
        sql`DROP DATABASE ${sql.id(name)} WITH (FORCE)`.execute(database),
      );
    },
  };
}

/** Drops the remaining copies that `createTemporaryDatabase` made of `templateName`. */
export function dropDatabaseCopies(templateName: string): Promise<void> {
  return withMaintenanceDatabase(async database => {
    const { rows } = await sql<{ datname: string }>`
      SELECT datname FROM pg_database WHERE starts_with(datname, ${`${templateName}_`})
    `.execute(database);
    for (const { datname } of rows) {
      await sql`DROP DATABASE ${sql.id(datname)} WITH (FORCE)`.execute(
        database,
      );
    }
  });
}
