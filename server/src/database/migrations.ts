import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const filePath = path.join(MIGRATION_DIRECTORY, fileName);
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(await readFile(filePath, 'utf8')).execute(database);
      },
    };
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: readMigrations },
  });
}

/** Applies all pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } =
    await createMigrator(database).migrateToLatest();
  if (error instanceof Error) {
    throw new Error(`Migration failed: ${error.message}`, { cause: error });
  }
  return results.map(result => result.migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingMigration = migrations.find(migration => !migration.executedAt);
  if (pendingMigration) {
    throw new Error(
      `Migration ${pendingMigration.name} is pending. Run "npm run migrate".`,
    );
  }
}
