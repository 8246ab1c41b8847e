import { describe, expect, it } from 'vitest';
import { suspendCompany } from '../../src/companies/operator-service.ts';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { createTestClient } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const signIn = (login, password = PASSWORD) =>
  server.anonymousClient.post('/auth/login', { login, password });

describe('POST /auth/login', () => {
  it('returns a token that identifies the user', async () => {
    const { manager } = await createCompany(server);

    const { body } = await signIn(manager.user.login).expect(200);

    const client = createTestClient(server.url, body.token);
    const session = await client.get('/auth/session').expect(200);
    expect(session.body.user).toEqual(manager.user);
  });

  it('ignores case and surrounding spaces in the login', async () => {
    const { manager } = await createCompany(server);

    const response = await signIn(` ${manager.user.login.toUpperCase()} `);

    expect(response.status).toBe(200);
  });

  it('returns the same 401 for a wrong password and an unknown login', async () => {
    const { manager } = await createCompany(server);

    const wrongPassword = await signIn(manager.user.login, 'wrong').expect(401);
    const unknownLogin = await signIn('unknown').expect(401);

    expect(wrongPassword.body).toEqual(unknownLogin.body);
  });

  it('returns 403 with the suspension message for a suspended company', async () => {
    const { companyId, manager } = await createCompany(server);
    await suspendCompany(server.context, companyId);

    const { body } = await signIn(manager.user.login).expect(403);

    expect(body.message).toBe('Service is not active for your company.');
  });

  it('does not reveal a suspension for a wrong password', async () => {
    const { companyId, manager } = await createCompany(server);
    await suspendCompany(server.context, companyId);

    const response = await signIn(manager.user.login, 'wrong');

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const { manager } = await createCompany(server);

    await manager.post('/auth/logout').expect(204);

    expect((await manager.get('/auth/session')).status).toBe(401);
  });

  it("closes the session's sockets", async () => {
    const { manager } = await createCompany(server);
    const socket = await manager.connectSocket();

    await manager.post('/auth/logout').expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
