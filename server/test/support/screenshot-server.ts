// The demo server on a temporary database. The setup of `npm run screenshots` forks this file.
import { once } from 'node:events';
import {
  createTownMap,
  importMapIfChanged,
  readExtractMap,
} from '../../dev/demo-map.ts';
import { DEMO_PASSWORD } from '../../dev/demo-accounts.ts';
import { startDemoServer } from '../../dev/demo-server.ts';
import { createServiceArea } from '../../dev/fleet/service-area.ts';
import { createTemporaryDatabase } from '../../dev/local-database.ts';
import { generateToken } from '../../src/auth/secrets.ts';
import { runProgram } from '../../src/cli/run-program.ts';
import { systemClock } from '../../src/clock.ts';
import { createLogger } from '../../src/logger.ts';

const { E2E_CONSOLE_DIRECTORY, MAP_EXTRACT_PATH } = process.env;

async function serveUntilStopped(context) {
  const stopSignal = Promise.race([
    once(process, 'disconnect'),
    once(process, 'SIGINT'),
  ]);
  const map = MAP_EXTRACT_PATH
    ? await readExtractMap(MAP_EXTRACT_PATH)
    : createTownMap();
  await importMapIfChanged(context, map);
  const server = await startDemoServer({
    ...context,
    host: '127.0.0.1',
    port: 0,
    gatewayToken: generateToken(),
    serviceArea: createServiceArea(map.entities),
    historyDayCount: 7,
    consoleDirectory: E2E_CONSOLE_DIRECTORY,
  });
  process.send({ E2E_API_URL: server.url, E2E_DEMO_PASSWORD: DEMO_PASSWORD });
  await stopSignal;
  await server.close();
}

await runProgram(async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  try {
    await serveUntilStopped({
      ...temporaryDatabase,
      clock: systemClock,
      logger: createLogger('error'),
    });
  } finally {
    await temporaryDatabase.drop();
  }
});
