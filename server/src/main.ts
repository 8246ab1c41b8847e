import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createApp } from './app.ts';
import { runProgram } from './cli/run-program.ts';
import { SECOND_MS, systemClock } from './clock.ts';
import { readServerConfig, type ServerConfig } from './config.ts';
import { connectDatabase } from './database/connection.ts';
import { assertMigrated } from './database/migrations.ts';
import { createHttpGateway } from './gateway/http-gateway.ts';
import { createLogger } from './logger.ts';

/** Shorter than the 30 s after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function readTlsFiles({ TLS_CERT_PATH, TLS_KEY_PATH }: ServerConfig) {
  return TLS_CERT_PATH && TLS_KEY_PATH
    ? { cert: readFileSync(TLS_CERT_PATH), key: readFileSync(TLS_KEY_PATH) }
    : undefined;
}

await runProgram(async () => {
  const config = readServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const connection = await connectDatabase(
    config.DATABASE_URL,
    logger,
    config.DATABASE_POOL_SIZE,
  );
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
    metricsToken: config.METRICS_TOKEN,
    tls: readTlsFiles(config),
    transportPolicy: { isTlsRequired: true, trustProxy: config.TRUST_PROXY },
  });
  await app.startJobs();
  const url = await app.listen(config.PORT, config.HOST);
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  logger.info({ url }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await connection.pool.end();
  logger.info('server stopped');
  // After a database outage, the socket adapter can leave a reconnection timer running.
  process.exit(0);
});
