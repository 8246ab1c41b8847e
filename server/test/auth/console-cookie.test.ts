import { describe, expect, it } from 'vitest';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { connectSocket } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const OTHER_ORIGIN = 'https://other.example';

const server = await startTestServer();
const { anonymousClient } = server;

async function signIn({ remember = false, origin = server.url } = {}) {
  const { manager } = await createCompany(server);
  const credentials = { login: manager.user.login, password: PASSWORD };
  const response = await anonymousClient
    .post('/auth/console-login', { ...credentials, remember })
    .set('origin', origin);
  const setCookie = response.headers['set-cookie']?.[0];
  return { response, setCookie, cookie: setCookie?.split(';')[0] };
}

describe('POST /auth/console-login', () => {
  it('sets an HttpOnly, Secure, SameSite=Strict cookie', async () => {
    const { setCookie } = await signIn();

    expect(setCookie).toContain('HttpOnly; Secure; SameSite=Strict');
  });

  it('omits the token from the body', async () => {
    const { response } = await signIn();

    expect(Object.keys(response.body)).toEqual(['user', 'company']);
  });

  it.each([true, false])(
    'sets Max-Age only when remembered (remember: %s)',
    async remember => {
      const { setCookie } = await signIn({ remember });

      expect(setCookie.includes('Max-Age')).toBe(remember);
    },
  );

  it('refuses another origin', async () => {
    const { response } = await signIn({ origin: OTHER_ORIGIN });

    expect(response.body.code).toBe('crossOriginRequest');
  });
});

describe('session cookie', () => {
  it('authenticates a GET without an Origin header', async () => {
    const { cookie } = await signIn();

    const response = await anonymousClient.get('/auth/session').set({ cookie });

    expect(response.status).toBe(200);
  });

  it.each([{}, { origin: OTHER_ORIGIN }])(
    'does not authenticate a POST with headers %o',
    async headers => {
      const { cookie } = await signIn();

      const response = await anonymousClient
        .post('/auth/logout')
        .set({ cookie, ...headers });

      expect(response.body.code).toBe('crossOriginRequest');
    },
  );

  it('authenticates a socket from the same origin', async () => {
    const { cookie } = await signIn();

    const socket = await connectSocket(server.url, {
      extraHeaders: { cookie, origin: server.url },
    });

    expect(socket.connected).toBe(true);
  });

  it('does not authenticate a socket from another origin', async () => {
    const { cookie } = await signIn();

    const connection = connectSocket(server.url, {
      extraHeaders: { cookie, origin: OTHER_ORIGIN },
    });

    await expect(connection).rejects.toMatchObject({ data: { status: 403 } });
  });
});
