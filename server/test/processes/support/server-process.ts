import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { inject } from 'vitest';

/** Starts the production entry point. Rejects with the exit status and standard error of a process that does not listen. */
export async function startServerProcess(environment) {
  const childProcess = spawn(process.execPath, [inject('serverPath')], {
    env: { ...process.env, ...environment },
  });
  const errorOutput = readText(childProcess.stderr);
  const exitStatus = once(childProcess, 'close').then(([status]) => status);
  const logEntries = [];

  const url = await new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'server listening') {
        resolve(entry.url);
      }
    });
    exitStatus.then(async status =>
      reject(new Error(`Exit status ${status}: ${await errorOutput}`)),
    );
  });

  return {
    url,
    logEntries,
    /** Resolves to the exit status. */
    stop(signal) {
      childProcess.kill(signal);
      return exitStatus;
    },
  };
}
