import { describe, expect, it } from 'vitest';
import { createCompany, generateLogin } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const inviteUser = (client, overrides = {}) =>
  client.post('/invitations', {
    login: generateLogin(),
    displayName: 'Nora Klein',
    role: 'employee',
    ...overrides,
  });

describe('POST /invitations', () => {
  it('creates an app unit for an employee', async () => {
    const { admin } = await createCompany(server);

    const { body } = await inviteUser(admin).expect(201);

    const unit = await admin.get(`/units/${body.user.unitId}`).expect(200);
    expect(unit.body).toMatchObject({ name: 'Nora Klein', source: 'app' });
  });

  it('creates no unit for a manager', async () => {
    const { admin } = await createCompany(server);

    const { body } = await inviteUser(admin, { role: 'manager' }).expect(201);

    expect(body.user.unitId).toBeNull();
  });

  it('rejects a login that another company has in a different case', async () => {
    const { admin } = await createCompany(server);
    const otherCompany = await createCompany(server);
    const login = otherCompany.manager.user.login.toUpperCase();

    const { body } = await inviteUser(admin, { login }).expect(409);

    expect(body).toMatchObject({ code: 'loginTaken', field: 'login' });
  });

  it('creates no unit when the login is taken', async () => {
    const { admin, employee } = await createCompany(server);

    await inviteUser(admin, { login: employee.user.login }).expect(409);

    expect((await admin.get('/units')).body).toHaveLength(1);
  });

  it('names the field when the login contains a space', async () => {
    const { admin } = await createCompany(server);

    const { body } = await inviteUser(admin, { login: 'nora k' }).expect(400);

    expect(body.field).toBe('login');
  });
});
