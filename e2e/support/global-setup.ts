import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { forkServerScript } from './server-process';
import { PREVIEW_CONFIG_PATH } from './vite-builds';

/** Forks the server and adds its addresses to `process.env`, which the workers inherit. */
async function startApiServer(scriptPath) {
  const { serverProcess, message, exit } = await forkServerScript(scriptPath);
  Object.assign(process.env, message);
  return async () => {
    serverProcess.disconnect();
    await exit;
  };
}

async function startPreviewServer() {
  process.env.API_URL = process.env.E2E_API_URL;
  const { preview } = await import('vite');
  const server = await preview({
    configFile: PREVIEW_CONFIG_PATH,
    logLevel: 'silent',
    build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.E2E_PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}

/** `serverScriptPath` is relative to server/. Returns the function that stops the servers. */
export async function startServers(serverScriptPath) {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'crewlight-e2e-'));
  process.env.E2E_CONSOLE_DIRECTORY = path.join(buildDirectory, 'console');
  process.env.E2E_PREVIEW_DIRECTORY = path.join(buildDirectory, 'preview');
  await mkdir(process.env.E2E_PREVIEW_DIRECTORY);

  const stopApiServer = await startApiServer(serverScriptPath);
  const stopPreviewServer = await startPreviewServer();
  return async () => {
    await stopPreviewServer();
    await stopApiServer();
    await rm(buildDirectory, { recursive: true });
  };
}

export default function startTestServers() {
  return startServers('test/support/e2e-server.ts');
}
