import type { AppContext } from '../app-context.ts';
import { addMilliseconds, DAY_MS } from '../clock.ts';
import { assertServiceActive } from '../companies/service-status.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import type { Invitation } from '../users/user-schemas.ts';
import type { ActivationInput, Session } from './auth-schemas.ts';
import {
  consumeActivationCode,
  replaceActivationCodes,
  updatePasswordHash,
} from './credential-repository.ts';
import { hashPassword } from './passwords.ts';
import { generateActivationCode, hashActivationCode } from './secrets.ts';
import { getSession } from './session-service.ts';

const ACTIVATION_CODE_LIFETIME_MS = 7 * DAY_MS;

export function createActivationCode(now: Date): Omit<Invitation, 'user'> {
  return {
    activationCode: generateActivationCode(),
    expiresAt: addMilliseconds(now, ACTIVATION_CODE_LIFETIME_MS),
  };
}

/** Replaces each user's activation code. Only its hash is stored. */
export function saveActivationCodes(
  database: Database,
  companyId: string,
  invitations: Invitation[],
): Promise<void> {
  const codes = invitations.map(({ user, activationCode, expiresAt }) => ({
    userId: user.id,
    codeHash: hashActivationCode(activationCode),
    expiresAt,
  }));
  return replaceActivationCodes(database, companyId, codes);
}

export async function activateAccount(
  { database, clock, publisher }: AppContext,
  { activationCode, password }: ActivationInput,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const session = await database.transaction().execute(async transaction => {
    const owner = await consumeActivationCode(
      transaction,
      hashActivationCode(activationCode),
      clock.now(),
    );
    if (!owner) {
      throw new ApiError(
        400,
        'invalidActivationCode',
        'activationCode is unknown, used or expired',
        { field: 'activationCode' },
      );
    }
    const { companyId, userId } = owner;
    await updatePasswordHash(transaction, companyId, userId, passwordHash);
    const activatedSession = await getSession(transaction, owner);
    assertServiceActive(activatedSession.company);
    return activatedSession;
  });
  publisher.invalidateTags([getManagerRoom(session.company.id)], ['Users']);
  return session;
}
