import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertAlerts } from '../../src/alerts/alert-repository.ts';
import {
  buildInsideFixes,
  createVisitScenario,
} from '../geofences/support/visit-scenario.ts';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function raiseAlerts({ companyId, employee }, alertCount) {
  const now = server.clock.now();
  const alerts = Array.from({ length: alertCount }, () => ({
    kind: 'unitOffline',
    unitId: employee.user.unitId,
    episodeKey: randomUUID(),
    occurredAt: now,
  }));
  return insertAlerts(server.database, companyId, alerts, now);
}

const getPage = async (client, query) =>
  (await client.get('/alerts', query).expect(200)).body;

const getUnreadCount = async client =>
  (await client.get('/alerts/unread-count').expect(200)).body.unreadCount;

/** Returns a company with three unread alerts, whose `alertIds` are newest first. */
async function createInbox() {
  const company = await createCompany(server);
  await raiseAlerts(company, 3);
  const { alerts } = await getPage(company.manager);
  return { ...company, alertIds: alerts.map(alert => alert.id) };
}

describe('the inbox', () => {
  it("is refreshed on the manager's clients by a new alert", async () => {
    const scenario = await createVisitScenario(server);
    const socket = await scenario.manager.connectSocket();

    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:10'));

    await expect
      .poll(() => socket.getEvents('resource:change'))
      .toContainEqual({ tags: ['Alerts'] });
  });

  it('pages through every alert once', async () => {
    const company = await createCompany(server);
    await raiseAlerts(company, 60);

    const firstPage = await getPage(company.manager);
    const lastPage = await getPage(company.manager, {
      cursor: firstPage.nextCursor,
    });

    const alertIds = [...firstPage.alerts, ...lastPage.alerts].map(
      alert => alert.id,
    );
    expect([
      alertIds.length,
      new Set(alertIds).size,
      lastPage.nextCursor,
    ]).toEqual([60, 60, null]);
  });

  it("has none of another company's alerts", async () => {
    await createInbox();
    const { manager } = await createCompany(server);

    expect((await getPage(manager)).alerts).toEqual([]);
  });

  it('is forbidden to an employee', async () => {
    const { employee } = await createInbox();

    expect((await employee.get('/alerts')).status).toBe(403);
  });
});

describe('POST /alerts/read-marks', () => {
  it("lowers only the caller's unread count", async () => {
    const { admin, manager, alertIds } = await createInbox();

    await manager
      .post('/alerts/read-marks', { alertId: alertIds[1] })
      .expect(204);

    expect([
      await getUnreadCount(manager),
      await getUnreadCount(admin),
    ]).toEqual([2, 3]);
  });

  it('leaves a later alert unread with includesEarlier', async () => {
    const { manager, alertIds } = await createInbox();

    await manager
      .post('/alerts/read-marks', {
        alertId: alertIds[1],
        includesEarlier: true,
      })
      .expect(204);

    expect((await getPage(manager, { filter: 'unread' })).alerts).toMatchObject(
      [{ id: alertIds[0] }],
    );
  });
});

describe('alert settings', () => {
  it('default to every kind except geofenceLeft', async () => {
    const { manager } = await createCompany(server);

    expect((await manager.get('/alert-settings')).body).toEqual({
      geofenceEntered: true,
      geofenceLeft: false,
      unitOffline: true,
      lowBattery: true,
      taskOverdue: true,
    });
  });

  it('withhold a disabled kind from that manager only', async () => {
    const company = await createCompany(server);
    const { admin, manager } = company;
    await manager.patch('/alert-settings', { unitOffline: false }).expect(200);

    await raiseAlerts(company, 1);

    expect([
      await getUnreadCount(manager),
      await getUnreadCount(admin),
    ]).toEqual([0, 1]);
  });
});
