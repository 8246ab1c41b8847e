import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createApp } from './app.ts';
import { runProgram } from './cli/run-program.ts';
import { systemClock } from './clock.ts';
import { readServerConfig, type ServerConfig } from './config.ts';
import { connectDatabase } from './database/connection.ts';
import { assertMigrated } from './database/migrations.ts';
import { createHttpGateway } from './gateway/http-gateway.ts';
import { createLogger } from './logger.ts';

function readTlsFiles({ TLS_CERT_PATH, TLS_KEY_PATH }: ServerConfig) {
  return TLS_CERT_PATH && TLS_KEY_PATH
    ? { cert: readFileSync(TLS_CERT_PATH), key: readFileSync(TLS_KEY_PATH) }
    : undefined;
}

await runProgram(async () => {
  const config = readServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const connection = await connectDatabase(config.DATABASE_URL, logger);
  await assertMigrated(connection.database);

  const app = createApp({
    ...connection,
    logger,
    clock: systemClock,
    gateway: createHttpGateway({
      url: config.GATEWAY_URL,
      token: config.GATEWAY_TOKEN,
    }),
    gatewayToken: config.GATEWAY_TOKEN,
    tls: readTlsFiles(config),
    transportPolicy: { isTlsRequired: true, trustProxy: config.TRUST_PROXY },
  });
  await app.startJobs();
  const url = await app.listen(config.PORT, config.HOST);
  logger.info({ url }, 'server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.close();
  await connection.pool.end();
  logger.info('server stopped');
});
