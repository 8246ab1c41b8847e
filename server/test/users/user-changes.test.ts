import { describe, expect, it } from 'vitest';
import {
  createCompany,
  createUser,
  PASSWORD,
  signIn,
} from '../support/account-factories.ts';
import { sendOverlappingRequests } from '../support/database-locks.ts';
import { startTestServer } from '../support/test-server.ts';
import { createShift, createTracker } from '../support/tracking-factories.ts';

const server = await startTestServer();

const changeUser = (admin, { user }, changes) =>
  admin.patch(`/users/${user.id}`, changes);

const deactivateUser = (admin, client) =>
  changeUser(admin, client, { isActive: false }).expect(200);

describe('deactivation', () => {
  it("revokes the user's tokens", async () => {
    const { admin, manager } = await createCompany(server);

    await deactivateUser(admin, manager);

    expect((await manager.get('/units')).status).toBe(401);
  });

  it("closes the user's sockets", async () => {
    const { admin, manager } = await createCompany(server);
    const socket = await manager.connectSocket();

    await deactivateUser(admin, manager);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("of a manager refreshes the employees' conversations", async () => {
    const { admin, manager, employee } = await createCompany(server);
    const socket = await employee.connectSocket();

    await deactivateUser(admin, manager);

    await expect
      .poll(() => socket.getEvents('resource:change').at(-1)?.tags)
      .toContain('Conversations');
  });

  it('prevents sign-in', async () => {
    const { admin, manager } = await createCompany(server);

    await deactivateUser(admin, manager);

    expect((await signIn(server, manager)).status).toBe(401);
  });

  it('invalidates a code that is being used, without a deadlock', async () => {
    const { admin, manager } = await createCompany(server);
    const reset = await admin.post(`/users/${manager.user.id}/password-resets`);

    const responses = await sendOverlappingRequests(server, 'sessions', [
      changeUser(admin, manager, { isActive: false }),
      server.anonymousClient.post('/auth/activate', {
        activationCode: reset.body.activationCode,
        password: PASSWORD,
      }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 400]);
  });

  it("archives an employee's unit", async () => {
    const { admin, employee } = await createCompany(server);

    await deactivateUser(admin, employee);

    expect((await admin.get('/units')).body).toEqual([]);
  });

  it("ends an employee's open shift", async () => {
    const { admin, employee } = await createCompany(server);
    const shift = await createShift(server, employee);

    await deactivateUser(admin, employee);

    const { endedAt } = await server.database
      .selectFrom('shifts')
      .select('endedAt')
      .where('id', '=', shift.id)
      .executeTakeFirstOrThrow();
    expect(endedAt).toBeInstanceOf(Date);
  });

  it("ends a driver's assignment", async () => {
    const { admin, employee } = await createCompany(server);
    const vehicle = await createTracker(admin);
    await admin
      .put(`/units/${vehicle.id}/driver`, { userId: employee.user.id })
      .expect(204);

    await deactivateUser(admin, employee);

    expect((await admin.get(`/units/${vehicle.id}`)).body.driver).toBeNull();
  });
});

describe('reactivation', () => {
  it("restores an employee's unit", async () => {
    const { admin, employee } = await createCompany(server);
    await deactivateUser(admin, employee);

    await changeUser(admin, employee, { isActive: true }).expect(200);

    expect((await admin.get('/units')).body).toMatchObject([
      { id: employee.user.unitId },
    ]);
  });
});

describe('role change', () => {
  it("applies to the user's existing token", async () => {
    const { admin, manager } = await createCompany(server);

    await changeUser(admin, manager, { role: 'admin' }).expect(200);

    expect((await manager.get('/users')).status).toBe(200);
  });

  it("closes the user's sockets", async () => {
    const { admin, manager } = await createCompany(server);
    const socket = await manager.connectSocket();

    await changeUser(admin, manager, { role: 'employee' }).expect(200);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('gives a new employee a unit, and access to that unit only', async () => {
    const { admin, manager } = await createCompany(server);

    const { body } = await changeUser(admin, manager, { role: 'employee' });

    expect((await manager.get('/units')).body).toMatchObject([
      { id: body.unitId },
    ]);
  });
});

describe('rename', () => {
  it("also renames an employee's unit", async () => {
    const { admin, employee } = await createCompany(server);

    await changeUser(admin, employee, { displayName: 'Jonas Roth' });

    expect((await admin.get('/units')).body[0].name).toBe('Jonas Roth');
  });
});

describe('last admin', () => {
  it.each([{ role: 'manager' }, { isActive: false }])(
    'cannot be changed with %o',
    async changes => {
      const { admin } = await createCompany(server);

      const { body } = await changeUser(admin, admin, changes).expect(409);

      expect(body.code).toBe('lastAdmin');
    },
  );

  it('remains when two admins demote themselves concurrently', async () => {
    const { companyId, admin } = await createCompany(server);
    const secondAdmin = await createUser(server, companyId, { role: 'admin' });

    const responses = await Promise.all(
      [admin, secondAdmin].map(client =>
        changeUser(client, client, { role: 'manager' }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
