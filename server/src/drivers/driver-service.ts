import type { AppContext } from '../app-context.ts';
import { recordAuditEvent } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom, getUserRoom } from '../realtime/rooms.ts';
import { incrementUnitVersion } from '../units/unit-repository.ts';
import { assertNotArchived, getAccessibleUnit } from '../units/unit-service.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import { getUnit } from '../units/unit-view-repository.ts';
import { getUser } from '../users/user-repository.ts';
import {
  endDriverAssignment,
  endVehicleAssignment,
  findDriverAssignment,
  insertAssignment,
  listVehicleAssignments,
  type AssignmentParties,
} from './driver-repository.ts';
import type { DriverAssignment } from './driver-schemas.ts';

interface AssignmentChange extends AssignmentParties {
  action: 'driverAssigned' | 'driverUnassigned';
}

function toEndChanges(
  ...assignments: (AssignmentParties | undefined)[]
): AssignmentChange[] {
  return assignments
    .filter(assignment => assignment !== undefined)
    .map(assignment => ({ ...assignment, action: 'driverUnassigned' }));
}

/** Runs `writeChanges` in a transaction, audits its changes and publishes them after the commit. */
async function commitAssignmentChanges(
  context: AppContext,
  caller: Caller,
  writeChanges: (
    transaction: Database,
    now: Date,
  ) => Promise<AssignmentChange[]>,
): Promise<void> {
  const { companyId } = caller;
  const changes = await context.database
    .transaction()
    .execute(async transaction => {
      // Excludes other assignments, the removal of a vehicle and the deactivation of a driver.
      await lockCompany(transaction, companyId);
      const now = context.clock.now();
      const writtenChanges = await writeChanges(transaction, now);
      for (const { action, unitId, userId } of writtenChanges) {
        await incrementUnitVersion(transaction, companyId, unitId);
        await recordAuditEvent(transaction, caller, {
          action,
          occurredAt: now,
          subjectUnitId: unitId,
          subjectUserId: userId,
        });
      }
      return writtenChanges;
    });
  for (const { unitId, userId } of changes) {
    scheduleUnitUpdate(context, companyId, unitId);
    context.publisher.invalidateTags(
      [getManagerRoom(companyId), getUserRoom(userId)],
      ['Drivers', 'Audit'],
    );
  }
}

async function assertAssignable(
  transaction: Database,
  companyId: string,
  { unitId, userId }: AssignmentParties,
  now: Date,
): Promise<void> {
  const unit = await getUnit(transaction, companyId, unitId, now);
  assertNotArchived(unit);
  if (unit.kind !== 'vehicle') {
    throw new ApiError(409, 'notVehicle', `Unit ${unitId} is not a vehicle`);
  }
  const user = await getUser(transaction, companyId, userId);
  if (user.role !== 'employee' || user.state === 'deactivated') {
    throw new ApiError(
      409,
      'notEmployee',
      `User ${userId} is not an active employee`,
      { field: 'userId' },
    );
  }
}

/** A vehicle has one driver and a driver one vehicle, so this ends the current assignment of each. */
export async function assignDriver(
  context: AppContext,
  caller: Caller,
  unitId: string,
  userId: string,
): Promise<void> {
  const { companyId } = caller;
  await commitAssignmentChanges(context, caller, async (transaction, now) => {
    await assertAssignable(transaction, companyId, { unitId, userId }, now);
    const assignment = await findDriverAssignment(
      transaction,
      companyId,
      userId,
    );
    if (assignment?.unitId === unitId) {
      return [];
    }
    const endChanges = toEndChanges(
      await endVehicleAssignment(transaction, companyId, unitId, now),
      await endDriverAssignment(transaction, companyId, userId, now),
    );
    await insertAssignment(transaction, companyId, {
      unitId,
      userId,
      startedAt: now,
    });
    return [...endChanges, { action: 'driverAssigned', unitId, userId }];
  });
}

export async function unassignDriver(
  context: AppContext,
  caller: Caller,
  unitId: string,
): Promise<void> {
  await getAccessibleUnit(context, caller, unitId);
  await commitAssignmentChanges(context, caller, async (transaction, now) =>
    toEndChanges(
      await endVehicleAssignment(transaction, caller.companyId, unitId, now),
    ),
  );
}

export async function listDriverAssignments(
  context: AppContext,
  caller: Caller,
  unitId: string,
): Promise<DriverAssignment[]> {
  await getAccessibleUnit(context, caller, unitId);
  return listVehicleAssignments(context.database, caller.companyId, unitId);
}
