import { describe, expect, it } from 'vitest';
import {
  createCompany,
  PASSWORD,
  signIn,
} from '../support/account-factories.ts';
import { sendOverlappingRequests } from '../support/database-locks.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const resetPassword = (admin, { user }) =>
  admin.post(`/users/${user.id}/password-resets`).expect(201);

describe('POST /users/:id/password-resets', () => {
  it('invalidates the old password', async () => {
    const { admin, employee } = await createCompany(server);

    await resetPassword(admin, employee);

    expect((await signIn(server, employee)).status).toBe(401);
  });

  it("revokes the user's tokens", async () => {
    const { admin, employee } = await createCompany(server);

    await resetPassword(admin, employee);

    expect((await employee.get('/auth/session')).status).toBe(401);
  });

  it("closes the user's sockets", async () => {
    const { admin, employee } = await createCompany(server);
    const socket = await employee.connectSocket();

    await resetPassword(admin, employee);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('invalidates an earlier code that is being used, without a deadlock', async () => {
    const { admin, employee } = await createCompany(server);
    const { activationCode } = (await resetPassword(admin, employee)).body;

    const responses = await sendOverlappingRequests(server, 'sessions', [
      admin.post(`/users/${employee.user.id}/password-resets`),
      server.anonymousClient.post('/auth/activate', {
        activationCode,
        password: PASSWORD,
      }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 400]);
  });

  it('returns a code that sets a new password', async () => {
    const { admin, employee } = await createCompany(server);
    const { activationCode } = (await resetPassword(admin, employee)).body;

    await server.anonymousClient
      .post('/auth/activate', { activationCode, password: 'a new password' })
      .expect(200);

    expect((await signIn(server, employee, 'a new password')).status).toBe(200);
  });
});
