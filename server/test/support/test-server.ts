import { afterAll, beforeEach, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createLogger } from '../../src/logger.ts';
import { serverModules } from '../../src/modules.ts';
import { createFakeClock } from './fake-clock.ts';
import { createTestClient } from './test-client.ts';
import { createTestDatabase } from './test-database.ts';

export const GATEWAY_TOKEN = 'test-gateway-token';

/** Starts a server on its own database for the calling test file. */
export async function startTestServer(appOptions = {}) {
  const temporaryDatabase = await createTestDatabase();
  const { database, pool } = temporaryDatabase;
  const clock = createFakeClock();
  const gateway = {
    requestConsent: vi.fn(async () => undefined),
    requestPosition: vi.fn(async () => undefined),
  };
  const app = createApp({
    database,
    pool,
    clock,
    gateway,
    logger: createLogger('error'),
    gatewayToken: GATEWAY_TOKEN,
    transportPolicy: { isTlsRequired: false },
    ...appOptions,
  });
  const url = await app.listen(0, '127.0.0.1');

  beforeEach(() => {
    clock.reset();
    gateway.requestConsent.mockReset();
    gateway.requestPosition.mockReset();
  });
  afterAll(async () => {
    await app.close();
    await temporaryDatabase.drop();
  });

  return {
    url,
    databaseUrl: temporaryDatabase.url,
    context: app.context,
    database,
    clock,
    gateway,
    anonymousClient: createTestClient(url),
    gatewayClient: createTestClient(url, GATEWAY_TOKEN),
    runJob: name =>
      serverModules
        .flatMap(module => module.jobs ?? [])
        .find(job => job.name === name)
        .run(app.context),
  };
}
