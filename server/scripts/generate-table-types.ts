import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '../dev/local-database.ts';

const temporaryDatabase = await createTemporaryDatabase();
try {
  execFileSync(
    'kysely-codegen',
    [
      '--dialect=postgres',
      '--camel-case',
      '--log-level=error',
      '--out-file=src/database/generated-tables.ts',
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, DATABASE_URL: temporaryDatabase.url },
    },
  );
} finally {
  await temporaryDatabase.drop();
}
