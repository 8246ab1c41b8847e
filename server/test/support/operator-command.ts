import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the operator's command line on `databaseUrl`. Rejects with `code` and `stderr` on failure. */
export function runOperatorCommand(databaseUrl, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/operator.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
