import { describe, expect, it } from 'vitest';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({
  transportPolicy: { isTlsRequired: false, trustProxy: 'loopback' },
});

/** `clientAddress` is only a header value: every request goes to the test server. */
const postFrom = (clientAddress, path, body) =>
  server.anonymousClient.post(path, body).set('x-forwarded-for', clientAddress);

const signIn = (clientAddress, login, password = PASSWORD) =>
  postFrom(clientAddress, '/auth/login', { login, password });

const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));

describe('sign-in limit', () => {
  it('returns 429 with Retry-After after 10 failures', async () => {
    const { login } = (await createCompany(server)).manager.user;
    await repeatRequest(10, () => signIn('192.0.2.1', login, 'wrong'));

    const response = await signIn('192.0.2.1', login).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not lock the user out at another address', async () => {
    const { login } = (await createCompany(server)).manager.user;
    await repeatRequest(12, () => signIn('192.0.2.2', login, 'wrong'));

    expect((await signIn('192.0.2.3', login)).status).toBe(200);
  });

  it('does not lock out another user at the same address', async () => {
    const { manager, admin } = await createCompany(server);
    await repeatRequest(12, () =>
      signIn('192.0.2.4', manager.user.login, 'wrong'),
    );

    expect((await signIn('192.0.2.4', admin.user.login)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { login } = (await createCompany(server)).manager.user;
    await repeatRequest(10, () => signIn('192.0.2.5', login));

    expect((await signIn('192.0.2.5', login)).status).toBe(200);
  });
});

describe('activation limit', () => {
  it('returns 429 after 100 wrong codes from one address', async () => {
    const activateAccount = index =>
      postFrom('192.0.2.6', '/auth/activate', {
        activationCode: `WRONG-${index}`,
        password: PASSWORD,
      });
    await repeatRequest(100, activateAccount);

    expect((await activateAccount(100)).status).toBe(429);
  });
});
