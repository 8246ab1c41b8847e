import { forkServerScript } from './server-process';

async function forkServer(port) {
  const { serverProcess, message, exit } = await forkServerScript(
    process.env.E2E_RESTARTABLE_SERVER_PATH,
    { DATABASE_URL: process.env.E2E_DATABASE_URL, PORT: port },
  );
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
