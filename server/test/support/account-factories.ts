import { randomUUID } from 'node:crypto';
import { updatePasswordHash } from '../../src/auth/credential-repository.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { generateToken, hashToken } from '../../src/auth/secrets.ts';
import { insertSession } from '../../src/auth/session-repository.ts';
import { insertCompany } from '../../src/companies/company-repository.ts';
import { insertInvitedUser } from '../../src/users/invitation-service.ts';
import { createTestClient } from './test-client.ts';

export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);

export const generateLogin = () => `user-${randomUUID()}`;

/** Creates an activated user and returns their signed-in client, with `user` attached. */
export async function createUser(server, companyId, overrides = {}) {
  const { database, clock } = server;
  const { user } = await insertInvitedUser(
    database,
    { companyId, userId: null },
    {
      login: generateLogin(),
      displayName: 'Jonas Weber',
      role: 'employee',
      ...overrides,
    },
    clock.now(),
  );
  await updatePasswordHash(database, companyId, user.id, passwordHash);
  const token = generateToken();
  await insertSession(database, companyId, {
    userId: user.id,
    tokenHash: hashToken(token),
    lastUsedAt: clock.now(),
  });
  return {
    user: { ...user, state: 'active' },
    ...createTestClient(server.url, token),
  };
}

/** Creates a company with a signed-in admin, manager and employee. */
export async function createCompany(server, overrides = {}) {
  const { id: companyId } = await insertCompany(server.database, {
    name: 'Veldmark Heating',
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
  return {
    companyId,
    admin: await createUser(server, companyId, {
      role: 'admin',
      displayName: 'Ines Vogel',
    }),
    manager: await createUser(server, companyId, {
      role: 'manager',
      displayName: 'Marta Roth',
    }),
    employee: await createUser(server, companyId),
  };
}

export const signIn = (server, { user }, password = PASSWORD) =>
  server.anonymousClient.post('/auth/login', { login: user.login, password });
