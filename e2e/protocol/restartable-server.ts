import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../support/vite-builds';

async function forkServer(port) {
  const serverProcess = fork('test/support/restartable-server.ts', {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: process.env.E2E_DATABASE_URL,
      PORT: port,
    },
  });
  const exit = once(serverProcess, 'exit');
  const [message] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (!serverProcess.connected) {
    throw new Error(`The server exited with status ${message}`);
  }
  return {
    url: message,
    async kill() {
      serverProcess.kill('SIGKILL');
      await exit;
    },
  };
}

/** Starts a second server process on the run's database, so that killing it disturbs no other test. */
export async function startRestartableServer() {
  let server = await forkServer('0');
  const { url } = server;
  return {
    url,
    kill: () => server.kill(),
    async restart() {
      await server.kill();
      server = await forkServer(new URL(url).port);
    },
  };
}
