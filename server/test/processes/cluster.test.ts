import { describe, expect, it, onTestFinished } from 'vitest';
import { PASSWORD } from '../support/account-factories.ts';
import { emitMessage } from '../support/chat-factories.ts';
import { createTestClient } from '../support/test-client.ts';
import { createTestDatabase } from '../support/test-database.ts';
import {
  createBasicPhone,
  createShift,
  createTracker,
  getTimeMinutesAgo,
  ORIGIN,
  reportConsent,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { createCluster, createCompanyOn } from './support/cluster.ts';
import { enqueueJob, getJobState } from './support/job-queue.ts';

const METRICS_TOKEN = 'test-metrics-token';

const cluster = await createCluster();
const servers = await Promise.all([
  cluster.startProcess({ METRICS_TOKEN }),
  cluster.startProcess({ METRICS_TOKEN }),
]);
const [firstServer, secondServer] = servers;

const listLocatedUnitIds = socket =>
  new Set(
    socket
      .getEvents('unit:update')
      .flatMap(({ units }) => units)
      .filter(unit => unit.lastFix)
      .map(unit => unit.id),
  );

/** Sums the successful runs of `jobName` over both processes. */
async function countJobRuns(jobName) {
  const pattern = new RegExp(`name="${jobName}",outcome="success"} (\\d+)`);
  let runCount = 0;
  for (const server of servers) {
    const { text } = await server
      .createClient({ token: METRICS_TOKEN })
      .get('/metrics');
    runCount += Number(pattern.exec(text)?.[1] ?? 0);
  }
  return runCount;
}

describe('the production entry point', () => {
  it('serves HTTPS with its certificate', async () => {
    const { headers } = await firstServer.anonymousClient
      .get('/health')
      .expect(204);

    expect(firstServer.url).toMatch(/^https:/);
    expect(headers).toHaveProperty('strict-transport-security');
  });

  it('does not answer plain HTTP', async () => {
    const client = createTestClient(firstServer.url.replace('https:', 'http:'));

    await expect(client.get('/health')).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  it('refuses to start without GATEWAY_TOKEN', async () => {
    await expect(cluster.startProcess({ GATEWAY_TOKEN: '' })).rejects.toThrow(
      'Exit status 1: Invalid environment: GATEWAY_TOKEN must be set',
    );
  });

  it('refuses to start with a pending migration', async () => {
    const { url, pool, drop } = await createTestDatabase();
    onTestFinished(drop);
    await pool.query(
      'DELETE FROM kysely_migration WHERE name = (SELECT max(name) FROM kysely_migration)',
    );

    await expect(cluster.startProcess({ DATABASE_URL: url })).rejects.toThrow(
      /Exit status 1: Migration \S+ is pending/,
    );
  });
});

describe('two processes on one database', () => {
  it("deliver a message to the other process's socket", async () => {
    const { manager, employee } = await createCompanyOn(firstServer);
    const socket = await secondServer.createClient(employee).connectSocket();

    const { result } = await emitMessage(
      await manager.connectSocket(),
      employee,
    );

    await expect.poll(() => socket.getEvents('message:new')).toEqual([result]);
  });

  it.each(['manager', 'employee'])(
    "deliver a fix to the %s's socket on the other process",
    async role => {
      const company = await createCompanyOn(firstServer);
      const { employee } = company;
      const socket = await secondServer
        .createClient(company[role])
        .connectSocket();
      await createShift(firstServer, employee);

      await uploadFixes(firstServer, employee);

      await expect
        .poll(() => listLocatedUnitIds(socket))
        .toEqual(new Set([employee.user.unitId]));
    },
  );

  it('reject a fix after a pause that the other process stored', async () => {
    const { employee } = await createCompanyOn(firstServer);
    const { id, startedAt } = await createShift(firstServer, employee);
    await uploadFixes(firstServer, employee, [{ recordedAt: startedAt }]);
    const pauses = [{ startedAt: getTimeMinutesAgo(firstServer, 5) }];
    await secondServer
      .createClient(employee)
      .put(`/shifts/${id}`, { startedAt, pauses })
      .expect(200);

    const { rejected } = await uploadFixes(firstServer, employee);

    expect(rejected).toEqual([{ index: 0, code: 'sharingOff' }]);
  });

  it('deliver an event that is too large for NOTIFY', async () => {
    const { admin } = await createCompanyOn(firstServer);
    // A relayed id takes 39 bytes, and NOTIFY allows 8,000.
    const trackers = await Promise.all(
      Array.from({ length: 210 }, () => createTracker(admin)),
    );
    const socket = await secondServer.createClient(admin).connectSocket();
    const records = trackers.map(({ deviceId }) => ({
      ...ORIGIN,
      deviceId,
      ts: Date.now(),
    }));

    await firstServer.gatewayClient.post('/gateway/tracker-records', records);

    await expect.poll(() => listLocatedUnitIds(socket).size).toBe(210);
  });

  it("close the other process's socket at sign-out", async () => {
    const { manager } = await createCompanyOn(firstServer);
    const socket = await secondServer.createClient(manager).connectSocket();

    await manager.post('/auth/logout').expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuse a token as soon as the other process revokes it', async () => {
    const { admin, employee } = await createCompanyOn(firstServer);
    const client = secondServer.createClient(employee);
    await client.get('/units').expect(200);

    await admin.post(`/users/${employee.user.id}/password-resets`).expect(201);

    expect((await client.get('/units')).status).toBe(401);
  });

  it('run a scheduled job once', async () => {
    const jobId = await enqueueJob(cluster.pool, 'delete-expired-sessions');

    await expect.poll(() => getJobState(cluster.pool, jobId)).toBe('completed');

    expect(await countJobRuns('delete-expired-sessions')).toBe(1);
  });

  it('share the count of failed sign-ins', async () => {
    const { login } = (await createCompanyOn(firstServer)).manager.user;
    const signIn = (server, password) =>
      server.anonymousClient.post('/auth/login', { login, password });

    await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        signIn(servers[index % 2], 'wrong'),
      ),
    );

    expect((await signIn(firstServer, PASSWORD)).status).toBe(429);
  });

  it('send one of two simultaneous position requests', async () => {
    const { admin } = await createCompanyOn(firstServer);
    const phone = await createBasicPhone(admin);
    await reportConsent(firstServer, phone);
    cluster.gateway.requestCount = 0;

    const responses = await Promise.all(
      servers.map(server =>
        server.createClient(admin).post(`/units/${phone.id}/position-requests`),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([202, 429]);
    expect(cluster.gateway.requestCount).toBe(1);
  });
});
