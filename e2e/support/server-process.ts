import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './vite-builds';

/** Runs `scriptPath`, resolved from server/, and waits for its first IPC message. */
export async function forkServerScript(scriptPath, environment = {}) {
  const serverProcess = fork(scriptPath, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    execArgv: scriptPath.endsWith('.ts') ? ['--import', 'tsx'] : [],
    env: { ...process.env, ...environment },
  });
  const exit = once(serverProcess, 'exit');
  const [message] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (!serverProcess.connected) {
    throw new Error(`The server exited with status ${message}`);
  }
  return { serverProcess, message, exit };
}
