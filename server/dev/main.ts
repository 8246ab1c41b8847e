import { once } from 'node:events';
import { createApp } from '../src/app.ts';
import { runProgram } from '../src/cli/run-program.ts';
import { SECOND_MS, systemClock } from '../src/clock.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createLogger } from '../src/logger.ts';
import { formatDemoLogins } from './demo-accounts.ts';
import { FakeGateway } from './fake-gateway.ts';
import {
  createDatabaseIfMissing,
  LOCAL_DATABASE_URL,
} from './local-database.ts';
import { seedAccounts } from './seed/seed-accounts.ts';

await runProgram(async () => {
  const logger = createLogger(process.env.LOG_LEVEL || 'warn');
  const gatewayToken = process.env.GATEWAY_TOKEN || 'crewlight-demo-gateway';
  await createDatabaseIfMissing(LOCAL_DATABASE_URL);
  const connection = await connectDatabase(LOCAL_DATABASE_URL, logger);
  await migrateDatabase(connection.database);

  const clock = systemClock;
  const gateway = new FakeGateway({
    gatewayToken,
    clock,
    logger,
    responseDelayMs: 3 * SECOND_MS,
  });
  const app = createApp({
    ...connection,
    logger,
    clock,
    gateway,
    gatewayToken,
    transportPolicy: { isTlsRequired: false },
  });
  await seedAccounts(app.context);
  const serverUrl = await app.listen(
    Number(process.env.PORT || 3000),
    '127.0.0.1',
  );
  gateway.connect(serverUrl);
  await app.startJobs();
  console.log(`API: ${serverUrl}\n${formatDemoLogins()}`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  gateway.close();
  await app.close();
  await connection.pool.end();
});
