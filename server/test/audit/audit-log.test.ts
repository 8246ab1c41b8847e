import { describe, expect, it } from 'vitest';
import { recordAuditEvents } from '../../src/audit/audit-recorder.ts';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { sendOverlappingRequests } from '../support/database-locks.ts';
import { createTestClient } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createTracker,
  getTimeMinutesAgo,
} from '../support/tracking-factories.ts';

const server = await startTestServer();

const listAccessEvents = async client =>
  (await client.get('/privacy/access-events').expect(200)).body.events;

const viewUnit = (client, unitId) => client.get(`/units/${unitId}`).expect(200);

describe('GET /privacy/access-events', () => {
  it("names the manager who opened the employee's detail", async () => {
    const { manager, employee } = await createCompany(server);

    await viewUnit(manager, employee.user.unitId);

    expect(await listAccessEvents(employee)).toMatchObject([
      { action: 'detailViewed', actorName: 'Marta Roth' },
    ]);
  });

  it.each(['track', 'fixes'])('lists a read of the %s', async resource => {
    const { manager, employee } = await createCompany(server);

    await manager.get(`/units/${employee.user.unitId}/${resource}`, {
      from: getTimeMinutesAgo(server, 60),
      to: getTimeMinutesAgo(server, 0),
    });

    expect(await listAccessEvents(employee)).toMatchObject([
      { action: 'historyViewed' },
    ]);
  });

  it('lists repeated reads within 5 minutes once', async () => {
    const { manager, employee } = await createCompany(server);

    await viewUnit(manager, employee.user.unitId);
    await viewUnit(manager, employee.user.unitId);

    expect(await listAccessEvents(employee)).toHaveLength(1);
  });

  it('lists concurrent reads once', async () => {
    const { manager, employee } = await createCompany(server);

    await sendOverlappingRequests(server, 'auditEvents', [
      viewUnit(manager, employee.user.unitId),
      viewUnit(manager, employee.user.unitId),
    ]);

    expect(await listAccessEvents(employee)).toHaveLength(1);
  });

  it("omits the employee's own reads", async () => {
    const { employee } = await createCompany(server);

    await viewUnit(employee, employee.user.unitId);

    expect(await listAccessEvents(employee)).toEqual([]);
  });

  it('omits the views of other units', async () => {
    const { admin, employee } = await createCompany(server);

    await viewUnit(admin, (await createTracker(admin)).id);

    expect(await listAccessEvents(employee)).toEqual([]);
  });

  it('names the admin who reset the password', async () => {
    const { admin, employee } = await createCompany(server);
    const { id, login } = employee.user;
    const reset = await admin.post(`/users/${id}/password-resets`);
    const credentials = { ...reset.body, login, password: PASSWORD };
    await server.anonymousClient.post('/auth/activate', credentials);
    const { body } = await server.anonymousClient.post(
      '/auth/login',
      credentials,
    );

    const events = await listAccessEvents(
      createTestClient(server.url, body.token),
    );

    expect(events).toMatchObject([
      { action: 'passwordReset', actorName: 'Ines Vogel' },
    ]);
  });
});

describe('GET /audit-events', () => {
  it('lists an admin action with its actor and subject, newest first', async () => {
    const { admin, manager } = await createCompany(server);

    await admin.patch(`/users/${manager.user.id}`, { role: 'admin' });

    expect((await admin.get('/audit-events')).body.events[0]).toMatchObject({
      action: 'roleChanged',
      actorName: 'Ines Vogel',
      subjectName: 'Marta Roth',
    });
  });

  it('sets isActorSubject only for a user who acts on their own account', async () => {
    const { admin, manager, employee } = await createCompany(server);
    await employee.post('/deletion-requests', {});
    await admin.post('/deletion-requests', { userId: manager.user.id });

    const { body } = await admin.get('/audit-events');

    expect(body.events.slice(0, 2)).toMatchObject([
      { action: 'deletionRequested', isActorSubject: false },
      { action: 'deletionRequested', isActorSubject: true },
    ]);
  });

  it('filters by category', async () => {
    const { admin, employee } = await createCompany(server);
    await viewUnit(admin, employee.user.unitId);

    const { body } = await admin.get('/audit-events', {
      category: 'locationView',
    });

    expect(body.events).toMatchObject([{ action: 'detailViewed' }]);
  });

  it('returns each event once across pages', async () => {
    const { companyId, admin } = await createCompany(server);
    const invitationCount = 3;
    const event = { action: 'noticeChanged', occurredAt: server.clock.now() };
    await recordAuditEvents(
      server.database,
      { companyId, userId: null },
      Array(100).fill(event),
    );

    const firstPage = (await admin.get('/audit-events')).body;
    const cursor = firstPage.nextCursor;
    const lastPage = (await admin.get('/audit-events', { cursor })).body;

    const ids = [...firstPage.events, ...lastPage.events].map(({ id }) => id);
    expect(ids).toHaveLength(100 + invitationCount);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
