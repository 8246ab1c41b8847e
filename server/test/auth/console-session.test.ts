import { describe, expect, it } from 'vitest';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { anonymousClient } = server;
const { manager } = await createCompany(server);

/** Returns the headers that a browser sends after the sign-in. */
async function signIn(remember) {
  const origin = server.url;
  const { headers } = await anonymousClient
    .post('/auth/console-login', {
      login: manager.user.login,
      password: PASSWORD,
      remember,
    })
    .set({ origin });
  const cookie = headers['set-cookie']
    .map(line => line.split(';')[0])
    .join('; ');
  return { cookie, origin };
}

describe('GET /auth/console-session', () => {
  it.each([true, false])(
    'returns the choice made at sign-in (remember: %s)',
    async remember => {
      const headers = await signIn(remember);

      const { body } = await anonymousClient
        .get('/auth/console-session')
        .set(headers);

      expect(body).toEqual({ remember });
    },
  );
});

describe('PUT /auth/console-session', () => {
  it.each([true, false])(
    'sets Max-Age on both cookies only when remembered (remember: %s)',
    async remember => {
      const headers = await signIn(!remember);

      const response = await anonymousClient
        .put('/auth/console-session', { remember })
        .set(headers);

      expect(
        response.headers['set-cookie'].map(line => line.includes('Max-Age')),
      ).toEqual([remember, remember]);
    },
  );

  it('returns 403 for a bearer token without a cookie', async () => {
    const response = await manager.put('/auth/console-session', {
      remember: true,
    });

    expect(response.status).toBe(403);
  });
});
