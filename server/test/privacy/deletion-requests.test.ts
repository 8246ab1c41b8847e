import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const requestDeletion = async (client, input = {}) =>
  (await client.post('/deletion-requests', input).expect(201)).body;

const resolveRequest = (admin, request, decision) =>
  admin.patch(`/deletion-requests/${request.id}`, decision);

describe('deletion request', () => {
  it("appears as pending in the admin's queue", async () => {
    const { admin, employee } = await createCompany(server);

    await requestDeletion(employee);

    expect((await admin.get('/deletion-requests')).body).toMatchObject([
      { userId: employee.user.id, state: 'pending' },
    ]);
  });

  it('is due after 30 days', async () => {
    const { employee } = await createCompany(server);

    const { requestedAt, dueAt } = await requestDeletion(employee);

    expect(Date.parse(dueAt) - Date.parse(requestedAt)).toBe(30 * DAY_MS);
  });

  it('is stored once when it is sent twice', async () => {
    const { employee } = await createCompany(server);

    const [first, second] = await Promise.all([
      requestDeletion(employee),
      requestDeletion(employee),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('is not listed for a manager', async () => {
    const { manager, employee } = await createCompany(server);

    await requestDeletion(employee);

    expect((await manager.get('/deletion-requests')).body).toEqual([]);
  });

  it('can be filed by an admin for a deactivated user', async () => {
    const { admin, employee } = await createCompany(server);
    const userId = employee.user.id;
    await admin.patch(`/users/${userId}`, { isActive: false }).expect(200);

    expect(await requestDeletion(admin, { userId })).toMatchObject({ userId });
  });

  it('cannot be filed by a manager for another user', async () => {
    const { manager, employee } = await createCompany(server);

    const response = await manager.post('/deletion-requests', {
      userId: employee.user.id,
    });

    expect(response.status).toBe(403);
  });
});

describe('rejection', () => {
  const rejection = { state: 'rejected', note: 'Needed for an open claim' };

  it('requires a note', async () => {
    const { admin, employee } = await createCompany(server);
    const request = await requestDeletion(employee);

    const { body } = await resolveRequest(admin, request, {
      state: 'rejected',
      note: ' ',
    }).expect(400);

    expect(body.field).toBe('note');
  });

  it('shows its note to the user', async () => {
    const { admin, employee } = await createCompany(server);

    await resolveRequest(admin, await requestDeletion(employee), rejection);

    const { body } = await employee.get('/deletion-requests');
    expect(body).toMatchObject([rejection]);
  });

  it('cannot be followed by completion', async () => {
    const { admin, employee } = await createCompany(server);
    const request = await requestDeletion(employee);
    await resolveRequest(admin, request, rejection).expect(200);

    const response = await resolveRequest(admin, request, { state: 'done' });

    expect(response.status).toBe(409);
  });
});
