import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import type { AuditAction } from '../audit/audit-actions.ts';
import { recordAuditEvent } from '../audit/audit-recorder.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import { deleteActivationCode } from '../auth/credential-repository.ts';
import { deleteUserSessions } from '../auth/session-repository.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import {
  endDriverAssignment,
  findDriverAssignment,
} from '../drivers/driver-repository.ts';
import { ApiError } from '../http/api-error.ts';
import {
  getCompanyRoom,
  getManagerRoom,
  getUserRoom,
} from '../realtime/rooms.ts';
import { endOpenShift } from '../shifts/shift-service.ts';
import { cancelOrphanedTasks } from '../tasks/task-repository.ts';
import {
  incrementUnitVersion,
  insertEmployeeUnits,
  updateUnit,
} from '../units/unit-repository.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import { countActiveAdmins, getUser, updateUser } from './user-repository.ts';
import type { User, UserChanges } from './user-schemas.ts';

interface UserWrite {
  changedUnitIds: string[];
  /** Employees have managers as contacts, but not each other. */
  isVisibleToEmployees: boolean;
}

const isActive = (user: User) => user.state !== 'deactivated';
const isTracked = (user: User) => user.role === 'employee' && isActive(user);

function getAuditActions(previous: User, updated: User): AuditAction[] {
  const actions: AuditAction[] = [];
  if (updated.displayName !== previous.displayName) {
    actions.push('userRenamed');
  }
  if (updated.role !== previous.role) {
    actions.push('roleChanged');
  }
  if (isActive(updated) !== isActive(previous)) {
    actions.push(isActive(updated) ? 'userReactivated' : 'userDeactivated');
  }
  return actions;
}

async function addUserUnit(
  transaction: Database,
  { companyId, id: userId, displayName }: User,
): Promise<string> {
  const unitId = randomUUID();
  await insertEmployeeUnits(transaction, companyId, [
    { id: unitId, name: displayName },
  ]);
  await updateUser(transaction, companyId, userId, { unitId });
  return unitId;
}

/** Only an active employee has a unit in service or drives a vehicle. Returns the ids of the changed units. */
async function syncUserUnits(
  transaction: Database,
  previous: User,
  updated: User,
  now: Date,
): Promise<string[]> {
  const { companyId, id: userId, unitId, displayName: name } = updated;
  if (!unitId) {
    return isTracked(updated) ? [await addUserUnit(transaction, updated)] : [];
  }
  const assignment = await findDriverAssignment(transaction, companyId, userId);
  if (name !== previous.displayName) {
    await updateUnit(transaction, companyId, unitId, { name });
  }
  if (isTracked(updated) && !isTracked(previous)) {
    await updateUnit(transaction, companyId, unitId, { archivedAt: null });
  }
  if (!isTracked(updated) && isTracked(previous)) {
    await endOpenShift(transaction, companyId, unitId, now);
    await updateUnit(transaction, companyId, unitId, { archivedAt: now });
    await endDriverAssignment(transaction, companyId, userId, now);
  }
  if (!assignment) {
    return [unitId];
  }
  await incrementUnitVersion(transaction, companyId, assignment.unitId);
  return [unitId, assignment.unitId];
}

async function writeUserChanges(
  transaction: Database,
  caller: Caller,
  userId: string,
  changes: UserChanges,
  now: Date,
): Promise<UserWrite> {
  const { companyId } = caller;
  await lockCompany(transaction, companyId);
  const previous = await getUser(transaction, companyId, userId);
  if (changes.isActive === false) {
    // Activation locks the code before the user. The reverse order would deadlock.
    await deleteActivationCode(transaction, companyId, userId);
  }
  const { displayName = previous.displayName, role = previous.role } = changes;
  await updateUser(transaction, companyId, userId, { displayName, role });
  if (changes.isActive !== undefined) {
    const deactivatedAt = changes.isActive ? null : now;
    await updateUser(transaction, companyId, userId, { deactivatedAt });
  }
  if ((await countActiveAdmins(transaction, companyId)) === 0) {
    throw new ApiError(409, 'lastAdmin', `User ${userId} is the last admin`);
  }

  const updated = await getUser(transaction, companyId, userId);
  if (!isActive(updated)) {
    await deleteUserSessions(transaction, companyId, userId);
  }
  for (const action of getAuditActions(previous, updated)) {
    await recordAuditEvent(transaction, caller, {
      action,
      occurredAt: now,
      subjectUserId: userId,
    });
  }
  const changedUnitIds = await syncUserUnits(
    transaction,
    previous,
    updated,
    now,
  );
  if (changes.isActive === false || changes.role === 'employee') {
    // A data deletion locks the unit before its tasks. The reverse order would deadlock.
    await cancelOrphanedTasks(transaction, companyId, {
      userId: caller.userId,
      occurredAt: now,
    });
  }
  return {
    changedUnitIds,
    isVisibleToEmployees: isManager(previous) || isManager(updated),
  };
}

export async function changeUser(
  context: AppContext,
  caller: Caller,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  const { database, clock, publisher } = context;
  const { companyId } = caller;
  const { changedUnitIds, isVisibleToEmployees } = await database
    .transaction()
    .execute(transaction =>
      writeUserChanges(transaction, caller, userId, changes, clock.now()),
    );
  // On reconnecting, the user's clients join the rooms of the new role and refetch the session.
  await publisher.disconnectRoom(getUserRoom(userId));
  for (const unitId of changedUnitIds) {
    scheduleUnitUpdate(context, companyId, unitId);
  }
  const getRoom = isVisibleToEmployees ? getCompanyRoom : getManagerRoom;
  publisher.invalidateTags(
    [getRoom(companyId)],
    ['Users', 'Drivers', 'Conversations', 'Tasks', 'Audit'],
  );
  return getUser(database, companyId, userId);
}
