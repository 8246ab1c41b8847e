import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inject } from 'vitest';

/** Runs the operator's command line on `databaseUrl`. Rejects with `code` and `stderr` on failure. */
export function runOperatorCommand(databaseUrl, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [inject('operatorPath'), ...commandArguments],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
