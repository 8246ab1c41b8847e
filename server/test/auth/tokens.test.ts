import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import {
  createCompany,
  PASSWORD,
  signIn,
} from '../support/account-factories.ts';
import { createTestClient } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const listSessions = companyId =>
  server.database
    .selectFrom('sessions')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();

describe('token', () => {
  it('is not stored in plain text', async () => {
    const { companyId, manager } = await createCompany(server);

    const { body } = await signIn(server, manager).expect(200);

    const storedJson = JSON.stringify(await listSessions(companyId));
    expect(storedJson).not.toContain(body.token);
  });

  it('expires after 30 days without use', async () => {
    const { manager } = await createCompany(server);

    server.clock.advanceBy(30 * DAY_MS + 1);

    expect((await manager.get('/auth/session')).status).toBe(401);
  });

  it('stays valid beyond 30 days while it is used', async () => {
    const { manager } = await createCompany(server);
    server.clock.advanceBy(20 * DAY_MS);
    await manager.get('/auth/session').expect(200);

    server.clock.advanceBy(20 * DAY_MS);

    expect((await manager.get('/auth/session')).status).toBe(200);
  });

  it('is deleted by the cleanup job once expired', async () => {
    const { companyId } = await createCompany(server);
    server.clock.advanceBy(31 * DAY_MS);

    await server.runJob('delete-expired-sessions');

    expect(await listSessions(companyId)).toEqual([]);
  });
});

describe('PUT /auth/password', () => {
  const change = { currentPassword: PASSWORD, newPassword: 'a new password' };

  it('replaces the password', async () => {
    const { manager } = await createCompany(server);

    await manager.put('/auth/password', change).expect(204);

    expect((await signIn(server, manager)).status).toBe(401);
    expect((await signIn(server, manager, change.newPassword)).status).toBe(
      200,
    );
  });

  it('revokes every token except the current one', async () => {
    const { manager } = await createCompany(server);
    const { body } = await signIn(server, manager);
    const otherDevice = createTestClient(server.url, body.token);

    await manager.put('/auth/password', change).expect(204);

    expect((await otherDevice.get('/auth/session')).status).toBe(401);
    expect((await manager.get('/auth/session')).status).toBe(200);
  });

  it('names the field when the current password is wrong', async () => {
    const { manager } = await createCompany(server);

    const { body } = await manager
      .put('/auth/password', { ...change, currentPassword: 'wrong' })
      .expect(400);

    expect(body.field).toBe('currentPassword');
  });
});
