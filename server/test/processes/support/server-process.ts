import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { buildSync } from 'esbuild';

/** Compiles the production entry point once, because tsx would double the start-up time of each process. */
export function compileEntryPoint() {
  // Two levels below the package, where the code expects to be relative to the migrations.
  const outputDirectory = mkdtempSync('node_modules/.crewlight-test-');
  const entryPath = path.join(outputDirectory, 'main.mjs');
  buildSync({
    entryPoints: ['src/main.ts'],
    outfile: entryPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  return {
    entryPath,
    removeFiles: () => rmSync(outputDirectory, { recursive: true }),
  };
}

/** Rejects with the exit status and standard error of a process that does not listen. */
export async function startServerProcess(entryPath, environment) {
  const childProcess = spawn(process.execPath, [entryPath], {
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
