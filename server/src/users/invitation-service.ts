import type { AppContext } from '../app-context.ts';
import { recordAuditEvent, type Actor } from '../audit/audit-recorder.ts';
import { issueActivationCode } from '../auth/activation-service.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import { getUser, insertEmployeeUnit, insertUser } from './user-repository.ts';
import type { Invitation, InvitationInput } from './user-schemas.ts';

/** Inserts the user, an employee's unit and the activation code in the caller's transaction. */
export async function insertInvitedUser(
  transaction: Database,
  actor: Actor,
  input: InvitationInput,
  now: Date,
): Promise<Invitation> {
  const { companyId } = actor;
  const unitId =
    input.role === 'employee'
      ? await insertEmployeeUnit(transaction, companyId, input.displayName)
      : null;
  const userId = await insertUser(transaction, companyId, { ...input, unitId });
  if (!userId) {
    throw new ApiError(409, 'loginTaken', `login ${input.login} is taken`, {
      field: 'login',
    });
  }
  await recordAuditEvent(transaction, actor, {
    action: 'userInvited',
    occurredAt: now,
    subjectUserId: userId,
  });
  return {
    user: await getUser(transaction, companyId, userId),
    ...(await issueActivationCode(transaction, companyId, userId, now)),
  };
}

export async function inviteUser(
  { database, clock, publisher }: AppContext,
  actor: Actor,
  input: InvitationInput,
): Promise<Invitation> {
  const invitation = await database
    .transaction()
    .execute(transaction =>
      insertInvitedUser(transaction, actor, input, clock.now()),
    );
  publisher.invalidateTags(
    [getManagerRoom(actor.companyId)],
    ['Users', 'Units', 'Audit'],
  );
  return invitation;
}
