import { describe, expect, it } from 'vitest';
import { limitFailedAttempts } from '../../src/auth/attempt-limiter.ts';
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

describe('client network', () => {
  it.each([
    ['the same IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['another IPv6 /64', '2001:db8:0:2::1', '2001:db8:0:3::1', 200],
    ['the same IPv4-mapped address', '192.0.2.7', '::ffff:192.0.2.7', 429],
    [
      'another IPv4-mapped address',
      '::ffff:192.0.2.8',
      '::ffff:192.0.2.9',
      200,
    ],
  ])(
    'applies the limit of %s',
    async (_name, failingAddress, nextAddress, expectedStatus) => {
      const { login } = (await createCompany(server)).manager.user;
      await repeatRequest(10, () => signIn(failingAddress, login, 'wrong'));

      expect((await signIn(nextAddress, login)).status).toBe(expectedStatus);
    },
  );
});

describe('device cookie', () => {
  const OFFICE_ADDRESS = '192.0.2.10';

  async function getDeviceCookie(login) {
    const { headers } = await signIn(OFFICE_ADDRESS, login).expect(200);
    return headers['set-cookie'][0].split(';')[0];
  }

  it("keeps a stranger at the same address from locking out the user's device", async () => {
    const { login } = (await createCompany(server)).manager.user;
    const cookie = await getDeviceCookie(login);
    await repeatRequest(11, () => signIn(OFFICE_ADDRESS, login, 'wrong'));

    const response = await signIn(OFFICE_ADDRESS, login).set({ cookie });

    expect(response.status).toBe(200);
  });

  it('gives no further attempts at another login', async () => {
    const { manager, employee } = await createCompany(server);
    const { login } = manager.user;
    const cookie = await getDeviceCookie(employee.user.login);
    await repeatRequest(10, () => signIn(OFFICE_ADDRESS, login, 'wrong'));

    const response = await signIn(OFFICE_ADDRESS, login).set({ cookie });

    expect(response.status).toBe(429);
  });

  it('has its own limit of 10 failures', async () => {
    const { login } = (await createCompany(server)).manager.user;
    const cookie = await getDeviceCookie(login);
    await repeatRequest(10, () =>
      signIn(OFFICE_ADDRESS, login, 'wrong').set({ cookie }),
    );

    const response = await signIn(OFFICE_ADDRESS, login).set({ cookie });

    expect(response.status).toBe(429);
  });
});

describe('activation limit', () => {
  it('returns 429 after 100 wrong codes from one address', async () => {
    const activateAccount = index =>
      postFrom('192.0.2.6', '/auth/activate', {
        activationCode: `WRONG-${index}`,
        password: PASSWORD,
      });
    await repeatRequest(100, index => activateAccount(index).expect(400));

    expect((await activateAccount(100)).status).toBe(429);
  });
});

describe('limitFailedAttempts', () => {
  it('does not count the refusals in a burst of valid attempts', async () => {
    const runAttempt = (subject, attempt = async () => 'accepted') =>
      limitFailedAttempts(
        server.context,
        { source: 'burst', subject },
        attempt,
      );
    const finishCallbacks = [];
    const runningAttempts = repeatRequest(100, index =>
      runAttempt(
        `running-${index}`,
        () => new Promise(resolve => finishCallbacks.push(resolve)),
      ),
    );
    await expect.poll(() => finishCallbacks).toHaveLength(100);
    await repeatRequest(100, index =>
      expect(runAttempt(`refused-${index}`)).rejects.toMatchObject({
        status: 429,
      }),
    );

    finishCallbacks.forEach(finishAttempt => finishAttempt());
    await runningAttempts;

    expect(await runAttempt('later')).toBe('accepted');
  });
});
