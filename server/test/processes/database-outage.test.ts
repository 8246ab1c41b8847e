import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { systemClock as clock } from '../../src/clock.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createLogger } from '../../src/logger.ts';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { emitMessage } from '../support/chat-factories.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startDatabaseProxy } from './support/database-proxy.ts';

const OUTAGE_REFUSAL = { status: 503, error: { code: 'databaseUnavailable' } };

const logger = createLogger('silent');
const temporaryDatabase = await createTestDatabase();
const proxy = await startDatabaseProxy(temporaryDatabase.url);
const connection = await connectDatabase(proxy.url, logger);
const app = createApp({
  ...connection,
  clock,
  logger,
  transportPolicy: { isTlsRequired: false },
});
const url = await app.listen(0, '127.0.0.1');
const { manager, employee } = await createCompany({
  ...connection,
  clock,
  url,
});

afterAll(async () => {
  await app.close();
  await connection.pool.end();
  proxy.stop();
  await temporaryDatabase.drop();
});

function stopDatabase() {
  proxy.stop();
  onTestFinished(proxy.restart);
}

describe('during a database outage', () => {
  it.each(['/health', '/units'])(
    'GET %s returns 503 with Retry-After',
    async path => {
      stopDatabase();

      const { headers } = await manager.get(path).expect(503);

      expect(headers['retry-after']).toBe('1');
    },
  );

  it('sign-in returns 503, so that the app keeps its saved password', async () => {
    stopDatabase();

    const { status } = await manager.post('/auth/login', {
      login: manager.user.login,
      password: PASSWORD,
    });

    expect(status).toBe(503);
  });

  it('a new socket is refused with 503', async () => {
    stopDatabase();

    await expect(manager.connectSocket()).rejects.toMatchObject({
      data: OUTAGE_REFUSAL,
    });
  });

  it('an open socket gets 503, and works again afterwards', async () => {
    const socket = await manager.connectSocket();

    proxy.stop();
    const outageReply = await emitMessage(socket, employee);
    await proxy.restart();

    expect(outageReply).toMatchObject(OUTAGE_REFUSAL);
    await expect
      .poll(() => emitMessage(socket, employee))
      .toHaveProperty('result');
  });
});
