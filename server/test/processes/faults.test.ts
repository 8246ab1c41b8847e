import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { emitMessage } from '../support/chat-factories.ts';
import {
  createBasicPhone,
  createShift,
  reportConsent,
  uploadFixes,
} from '../support/tracking-factories.ts';
import {
  createCluster,
  createCompanyOn,
  POOL_SIZE,
} from './support/cluster.ts';
import { startWriteLoad } from './support/write-load.ts';

const WARN_LEVEL = 40;
/** Each of the 20 rounds has its own poll timeout, which detects a stall. */
const DROP_TEST_TIMEOUT_MS = 300_000;

const cluster = await createCluster();
const server = await cluster.startProcess();

const waitForResync = socket =>
  expect.poll(() => socket.getEvents('cache:resync')).not.toEqual([]);

/** Sends messages until one arrives, because those sent before a process listens again are not relayed. */
async function waitForRelay(sender, recipient) {
  const senderSocket = await sender.connectSocket();
  const recipientSocket = await recipient.connectSocket();
  await expect
    .poll(
      async () => {
        await emitMessage(senderSocket, recipient);
        return recipientSocket.getEvents('message:new');
      },
      { interval: 200 },
    )
    .not.toEqual([]);
}

describe('SIGKILL under load', () => {
  it("loses no acknowledged write, and the other process's clients are told to catch up", async () => {
    const killedServer = await cluster.startProcess();
    const company = await createCompanyOn(server);
    const socket = await company.manager.connectSocket();
    const load = await startWriteLoad(cluster, [killedServer, server], company);
    await load.waitForProgress(20);

    await killedServer.stop('SIGKILL');
    await load.waitForProgress(20);

    const { storedIndexes, acknowledgedIndexes, failures } = await load.stop();
    expect(storedIndexes).toEqual(acknowledgedIndexes);
    expect(failures).toEqual(new Set(['connectionError']));
    await waitForResync(socket);
  });
});

describe('SIGTERM', () => {
  it('under load loses no acknowledged write and exits without a warning', async () => {
    const stoppedServer = await cluster.startProcess();
    const load = await startWriteLoad(
      cluster,
      [stoppedServer, server],
      await createCompanyOn(server),
    );
    await load.waitForProgress(20);

    const exitStatus = await stoppedServer.stop('SIGTERM');
    await load.waitForProgress(20);

    const { storedIndexes, acknowledgedIndexes, failures } = await load.stop();
    expect(storedIndexes).toEqual(acknowledgedIndexes);
    expect(failures).toEqual(new Set(['connectionError']));
    expect(exitStatus).toBe(0);
    expect(
      stoppedServer.logEntries.filter(({ level }) => level >= WARN_LEVEL),
    ).toEqual([]);
  });

  it('lets a running upload finish and publishes its unit:update', async () => {
    const stoppedServer = await cluster.startProcess();
    const { manager, employee } = await createCompanyOn(server);
    await createShift(server, employee);
    const socket = await manager.connectSocket();
    const countBlockedWrites = async () =>
      (
        await cluster.pool
          .query(`SELECT FROM pg_locks JOIN pg_database ON oid = database
        WHERE datname = current_database() AND relation = 'fixes'::regclass AND NOT granted`)
      ).rowCount;

    // The lock keeps the upload running until the shutdown has begun.
    const { upload, exit } = await cluster.database
      .transaction()
      .execute(async transaction => {
        await sql`LOCK TABLE fixes IN SHARE MODE`.execute(transaction);
        const upload = uploadFixes(
          server,
          stoppedServer.createClient(employee),
        );
        await expect.poll(countBlockedWrites).toBe(1);
        const exit = stoppedServer.stop('SIGTERM');
        await expect
          .poll(() => stoppedServer.logEntries.map(({ msg }) => msg))
          .toContain('server stopping');
        return { upload, exit };
      });

    expect(await upload).toMatchObject({ acceptedCount: 1 });
    expect(await exit).toBe(0);
    await expect
      .poll(() => socket.getEvents('unit:update').at(-1))
      .toMatchObject({ units: [{ status: 'stopped' }] });
  });
});

describe('a stalled gateway', () => {
  it('fails only its own requests, which can be repeated afterwards', async () => {
    const { gateway } = cluster;
    const company = await createCompanyOn(server);
    const phones = await Promise.all(
      Array.from({ length: 2 * POOL_SIZE }, () =>
        createBasicPhone(company.admin),
      ),
    );
    await Promise.all(phones.map(phone => reportConsent(server, phone)));
    async function requestPositions() {
      const responses = await Promise.all(
        phones.map(({ id }) =>
          company.manager.post(`/units/${id}/position-requests`),
        ),
      );
      return new Set(responses.map(({ status }) => status));
    }

    Object.assign(gateway, { isStalled: true, requestCount: 0 });
    const stalledStatuses = requestPositions();
    await expect.poll(() => gateway.requestCount).toBe(phones.length);
    gateway.isStalled = false;
    const load = await startWriteLoad(cluster, [server], company);
    await load.waitForProgress(20);

    const { storedIndexes, acknowledgedIndexes, failures } = await load.stop();
    expect(storedIndexes).toEqual(acknowledgedIndexes);
    expect(failures).toEqual(new Set());
    expect(await stalledStatuses).toEqual(new Set([502]));
    expect(await requestPositions()).toEqual(new Set([202]));
  });
});

describe('dropping every database connection 20 times under load', () => {
  it(
    'loses no acknowledged write, and both processes recover',
    { timeout: DROP_TEST_TIMEOUT_MS },
    async () => {
      const secondServer = await cluster.startProcess();
      const company = await createCompanyOn(server);
      const socket = await company.manager.connectSocket();
      const load = await startWriteLoad(
        cluster,
        [secondServer, server],
        company,
      );

      for (let dropCount = 0; dropCount < 20; dropCount++) {
        await load.waitForProgress(2);
        expect(await cluster.dropConnections()).toBeGreaterThan(0);
      }
      socket.events.length = 0;
      await load.waitForProgress(2);

      const { storedIndexes, acknowledgedIndexes, failures } =
        await load.stop();
      expect(storedIndexes).toEqual(acknowledgedIndexes);
      expect([...failures].filter(status => status !== 503)).toEqual([]);
      await waitForResync(socket);
      await waitForRelay(
        secondServer.createClient(company.employee),
        company.manager,
      );
      await waitForRelay(
        company.admin,
        secondServer.createClient(company.manager),
      );
      expect(await secondServer.stop('SIGTERM')).toBe(0);
    },
  );
});
