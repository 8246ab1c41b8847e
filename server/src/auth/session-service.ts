import type { AppContext } from '../app-context.ts';
import { getCompany } from '../companies/company-repository.ts';
import { assertServiceActive } from '../companies/service-status.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getSessionRoom } from '../realtime/rooms.ts';
import { getUser } from '../users/user-repository.ts';
import type {
  Credentials,
  PasswordChangeInput,
  Session,
  TokenSession,
} from './auth-schemas.ts';
import type { Caller } from './caller.ts';
import {
  findActiveLogin,
  lockPasswordHash,
  updatePasswordHash,
} from './credential-repository.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { generateToken, hashToken } from './secrets.ts';
import {
  deleteSession,
  deleteUserSessions,
  insertSession,
} from './session-repository.ts';

function createInvalidCredentialsError(): ApiError {
  return new ApiError(
    401,
    'invalidCredentials',
    'Login or password is incorrect.',
  );
}

export async function getSession(
  database: Database,
  { companyId, userId }: Pick<Caller, 'companyId' | 'userId'>,
): Promise<Session> {
  return {
    user: await getUser(database, companyId, userId),
    company: await getCompany(database, companyId),
  };
}

export async function signIn(
  { database, clock }: AppContext,
  { login, password }: Credentials,
): Promise<TokenSession> {
  const account = await findActiveLogin(database, login);
  const isPasswordValid = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordValid) {
    throw createInvalidCredentialsError();
  }
  const session = await getSession(database, account);
  assertServiceActive(session.company);

  const { companyId, userId } = account;
  const token = generateToken();
  await database.transaction().execute(async transaction => {
    // A password reset during the verification must not leave a valid token.
    const currentHash = await lockPasswordHash(transaction, companyId, userId);
    if (currentHash !== account.passwordHash) {
      throw createInvalidCredentialsError();
    }
    await insertSession(transaction, companyId, {
      userId,
      tokenHash: hashToken(token),
      lastUsedAt: clock.now(),
    });
  });
  return { token, ...session };
}

export async function signOut(
  { database, publisher }: AppContext,
  { companyId, sessionId }: Caller,
): Promise<void> {
  await deleteSession(database, companyId, sessionId);
  await publisher.disconnectRoom(getSessionRoom(sessionId));
}

/** Changes the caller's password and revokes their other sessions. */
export async function changePassword(
  { database, publisher }: AppContext,
  { companyId, userId, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  const newHash = await hashPassword(newPassword);
  const revokedIds = await database.transaction().execute(async transaction => {
    const currentHash = await lockPasswordHash(transaction, companyId, userId);
    if (!(await verifyPassword(currentPassword, currentHash))) {
      throw new ApiError(400, 'wrongPassword', 'currentPassword is incorrect', {
        field: 'currentPassword',
      });
    }
    await updatePasswordHash(transaction, companyId, userId, newHash);
    return deleteUserSessions(transaction, companyId, userId, sessionId);
  });
  for (const revokedId of revokedIds) {
    await publisher.disconnectRoom(getSessionRoom(revokedId));
  }
}
