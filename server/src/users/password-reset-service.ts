import type { AppContext } from '../app-context.ts';
import { recordAuditEvent, type Actor } from '../audit/audit-recorder.ts';
import {
  createActivationCode,
  saveActivationCodes,
} from '../auth/activation-service.ts';
import {
  deleteActivationCode,
  updatePasswordHash,
} from '../auth/credential-repository.ts';
import { deleteUserSessions } from '../auth/session-repository.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom, getUserRoom } from '../realtime/rooms.ts';
import { getUser } from './user-repository.ts';
import type { Invitation } from './user-schemas.ts';

/** Invalidates the user's password and tokens, and issues an activation code. */
export async function resetPassword(
  {
    database,
    clock,
    publisher,
  }: Pick<AppContext, 'database' | 'clock' | 'publisher'>,
  actor: Actor,
  userId: string,
): Promise<Invitation> {
  const { companyId } = actor;
  const now = clock.now();
  const invitation = await database.transaction().execute(async transaction => {
    // Activation locks the code before the user. The reverse order would deadlock.
    await deleteActivationCode(transaction, companyId, userId);
    await updatePasswordHash(transaction, companyId, userId, null);
    const user = await getUser(transaction, companyId, userId);
    if (user.state === 'deactivated') {
      throw new ApiError(
        409,
        'userDeactivated',
        `User ${userId} is deactivated`,
      );
    }
    await deleteUserSessions(transaction, companyId, userId);
    await recordAuditEvent(transaction, actor, {
      action: 'passwordReset',
      occurredAt: now,
      subjectUserId: userId,
    });
    const newInvitation = { user, ...createActivationCode(now) };
    await saveActivationCodes(transaction, companyId, [newInvitation]);
    return newInvitation;
  });
  await publisher.disconnectRoom(getUserRoom(userId));
  publisher.invalidateTags([getManagerRoom(companyId)], ['Users', 'Audit']);
  return invitation;
}
