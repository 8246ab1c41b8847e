import { migrateDatabase } from '../database/migrations.ts';
import { withDatabase } from './command-context.ts';
import { runProgram } from './run-program.ts';

await runProgram(async () => {
  const migrationNames = await withDatabase(({ database }) =>
    migrateDatabase(database),
  );
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'No pending migrations',
  );
});
