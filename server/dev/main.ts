import { runProgram } from '../src/cli/run-program.ts';
import { systemClock } from '../src/clock.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createLogger } from '../src/logger.ts';
import { formatDemoLogins } from './demo-accounts.ts';
import {
  createTownMap,
  importMapIfChanged,
  readExtractMap,
} from './demo-map.ts';
import { startDemoServer } from './demo-server.ts';
import { createServiceArea } from './fleet/service-area.ts';
import {
  createDatabaseIfMissing,
  LOCAL_DATABASE_URL,
} from './local-database.ts';

const { GATEWAY_TOKEN, HOST, LOG_LEVEL, MAP_EXTRACT_PATH, PORT } = process.env;

/** The listeners stay, because Ctrl-C arrives twice: from the terminal and from the parent process. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

await runProgram(async () => {
  const logger = createLogger(LOG_LEVEL || 'warn');
  await createDatabaseIfMissing(LOCAL_DATABASE_URL);
  const connection = await connectDatabase(LOCAL_DATABASE_URL, logger);
  await migrateDatabase(connection.database);
  const context = { ...connection, logger, clock: systemClock };

  const map = MAP_EXTRACT_PATH
    ? await readExtractMap(MAP_EXTRACT_PATH)
    : createTownMap();
  const serviceArea = createServiceArea(map.entities);
  await importMapIfChanged(context, map);

  console.log('Preparing the demo data…');
  const server = await startDemoServer({
    ...context,
    host: HOST || '127.0.0.1',
    port: Number(PORT || 3000),
    gatewayToken: GATEWAY_TOKEN || 'crewlight-demo-gateway',
    serviceArea,
    historyDayCount: 7,
  });
  console.log(`API: ${server.url}\n${formatDemoLogins()}`);

  await waitForStopSignal();
  await server.close();
  await connection.pool.end();
});
