import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import {
  createCompany,
  generateLogin,
  PASSWORD,
} from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function createInvitation() {
  const { admin } = await createCompany(server);
  const input = {
    login: generateLogin(),
    displayName: 'Nora',
    role: 'manager',
  };
  return (await admin.post('/invitations', input).expect(201)).body;
}

const activateAccount = (activationCode, password = PASSWORD) =>
  server.anonymousClient.post('/auth/activate', { activationCode, password });

describe('POST /auth/activate', () => {
  it('sets the password that the user then signs in with', async () => {
    const { user, activationCode } = await createInvitation();

    await activateAccount(activationCode).expect(200);

    const response = await server.anonymousClient.post('/auth/login', {
      login: user.login,
      password: PASSWORD,
    });
    expect(response.status).toBe(200);
  });

  it('ignores case and separators in the code', async () => {
    const { activationCode } = await createInvitation();

    const typedCode = activationCode.toLowerCase().replaceAll('-', ' ');

    expect((await activateAccount(typedCode)).status).toBe(200);
  });

  it('rejects a used code', async () => {
    const { activationCode } = await createInvitation();
    await activateAccount(activationCode).expect(200);

    const { body } = await activateAccount(activationCode).expect(400);

    expect(body.code).toBe('invalidActivationCode');
  });

  it('rejects a code after 7 days', async () => {
    const { activationCode } = await createInvitation();
    server.clock.advanceBy(7 * DAY_MS);

    const { body } = await activateAccount(activationCode).expect(400);

    expect(body.code).toBe('invalidActivationCode');
  });

  it('keeps the code valid after a password that is too short', async () => {
    const { activationCode } = await createInvitation();

    await activateAccount(activationCode, 'short').expect(400);

    expect((await activateAccount(activationCode)).status).toBe(200);
  });
});
