import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import { recordAuditEvents, type Actor } from '../audit/audit-recorder.ts';
import {
  createActivationCode,
  saveActivationCodes,
} from '../auth/activation-service.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import { insertEmployeeUnits } from '../units/unit-repository.ts';
import { insertUsers } from './user-repository.ts';
import type { Invitation, InvitationInput, User } from './user-schemas.ts';

function createInvitedUser(
  companyId: string,
  { login, displayName, role }: InvitationInput,
): User {
  const unitId = role === 'employee' ? randomUUID() : null;
  return {
    id: randomUUID(),
    companyId,
    login,
    role,
    displayName,
    unitId,
    state: 'invited',
  };
}

/** Inserts one or more users, the employees' units and the activation codes in the caller's transaction. */
export async function insertInvitedUsers(
  transaction: Database,
  actor: Actor,
  inputs: (InvitationInput & { teamId?: string })[],
  now: Date,
): Promise<Invitation[]> {
  const { companyId } = actor;
  const users = inputs.map(input => createInvitedUser(companyId, input));
  const units = users.flatMap(({ unitId, displayName }, index) =>
    unitId
      ? { id: unitId, name: displayName, teamId: inputs[index]?.teamId }
      : [],
  );
  await insertEmployeeUnits(transaction, companyId, units);
  const insertedIds = await insertUsers(transaction, companyId, users);
  const skippedUser = users.find(({ id }) => !insertedIds.has(id));
  if (skippedUser) {
    throw new ApiError(
      409,
      'loginTaken',
      `login ${skippedUser.login} is taken`,
      { field: 'login' },
    );
  }
  await recordAuditEvents(
    transaction,
    actor,
    users.map(({ id }) => ({
      action: 'userInvited',
      occurredAt: now,
      subjectUserId: id,
    })),
  );
  const invitations = users.map(user => ({
    user,
    ...createActivationCode(now),
  }));
  await saveActivationCodes(transaction, companyId, invitations);
  return invitations;
}

export async function insertInvitedUser(
  transaction: Database,
  actor: Actor,
  input: InvitationInput,
  now: Date,
): Promise<Invitation> {
  const [invitation] = await insertInvitedUsers(
    transaction,
    actor,
    [input],
    now,
  );
  assert(invitation, 'insertInvitedUsers returns one invitation per input');
  return invitation;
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
