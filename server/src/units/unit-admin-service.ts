import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import {
  recordAuditEvent,
  recordAuditEvents,
  type Actor,
} from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { requestInitialConsent } from '../basic-phones/basic-phone-service.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import { endVehicleAssignment } from '../drivers/driver-repository.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import {
  getCompanyRoom,
  getManagerRoom,
  getUnitRoom,
  getUserRoom,
} from '../realtime/rooms.ts';
import { endOpenShift } from '../shifts/shift-service.ts';
import { changeUser } from '../users/user-change-service.ts';
import { findUserByUnit } from '../users/user-repository.ts';
import {
  findArchivedTracker,
  insertUnits,
  lockUnit,
  releaseOwnDeviceIds,
  updateUnit,
  type NewUnit,
} from './unit-repository.ts';
import type { Unit, UnitChanges, UnitInput, UnitKey } from './unit-schemas.ts';
import { scheduleUnitUpdate } from './unit-updates.ts';
import { getUnit } from './unit-view-repository.ts';

function createIdentifierTakenError(input: UnitInput): ApiError {
  return input.source === 'tracker'
    ? new ApiError(
        409,
        'deviceIdTaken',
        `deviceId ${input.deviceId} is in use or reserved`,
        { field: 'deviceId' },
      )
    : new ApiError(
        409,
        'phoneNumberTaken',
        `phoneNumber ${input.phoneNumber} is in use`,
        { field: 'phoneNumber' },
      );
}

function publishAdminChange(
  context: AppContext,
  companyId: string,
  unitId: string,
): void {
  scheduleUnitUpdate(context, companyId, unitId);
  context.publisher.invalidateTags([getManagerRoom(companyId)], ['Audit']);
}

/** Inserts one or more trackers and basic phones in the caller's transaction. A company can reuse a device id that it has reserved. */
export async function registerUnits(
  transaction: Database,
  actor: Actor,
  units: NewUnit[],
  now: Date,
): Promise<void> {
  const { companyId } = actor;
  const deviceIds = units
    .filter(unit => unit.source === 'tracker')
    .map(({ deviceId }) => deviceId);
  await releaseOwnDeviceIds(transaction, companyId, deviceIds);
  const insertedIds = await insertUnits(transaction, companyId, units);
  const skippedUnit = units.find(({ id }) => !insertedIds.has(id));
  if (skippedUnit) {
    throw createIdentifierTakenError(skippedUnit);
  }
  await recordAuditEvents(
    transaction,
    actor,
    units.map(({ id }) => ({
      action: 'unitAdded',
      occurredAt: now,
      subjectUnitId: id,
    })),
  );
}

export async function addUnit(
  context: AppContext,
  actor: Actor,
  input: UnitInput,
): Promise<Unit> {
  const { database, clock } = context;
  const unitId = randomUUID();
  await database
    .transaction()
    .execute(transaction =>
      registerUnits(
        transaction,
        actor,
        [{ ...input, id: unitId }],
        clock.now(),
      ),
    );
  publishAdminChange(context, actor.companyId, unitId);
  if (input.source === 'network') {
    await requestInitialConsent(context, actor, unitId);
  }
  return getUnit(database, actor.companyId, unitId, clock.now());
}

async function renameDeviceUnit(
  context: AppContext,
  actor: Actor,
  { id: unitId, driver }: Unit,
  name: string,
): Promise<void> {
  const { companyId } = actor;
  await context.database.transaction().execute(async transaction => {
    await updateUnit(transaction, companyId, unitId, { name });
    await recordAuditEvent(transaction, actor, {
      action: 'unitRenamed',
      occurredAt: context.clock.now(),
      subjectUnitId: unitId,
    });
  });
  publishAdminChange(context, companyId, unitId);
  if (driver) {
    context.publisher.invalidateTags([getUserRoom(driver.userId)], ['Drivers']);
  }
}

/** An app unit has its user's name, so renaming it renames the user. */
export async function renameUnit(
  context: AppContext,
  caller: Caller,
  unitId: string,
  { name }: UnitChanges,
): Promise<Unit> {
  const { database, clock } = context;
  const { companyId } = caller;
  const unit = await getUnit(database, companyId, unitId, clock.now());
  if (unit.name === name) {
    return unit;
  }
  const user = await findUserByUnit(database, companyId, unitId);
  if (user) {
    await changeUser(context, caller, user.id, { displayName: name });
  } else {
    await renameDeviceUnit(context, caller, unit, name);
  }
  return getUnit(database, companyId, unitId, clock.now());
}

export async function removeUnit(
  context: AppContext,
  actor: Actor,
  unitId: string,
): Promise<void> {
  const { companyId } = actor;
  const now = context.clock.now();
  await context.database.transaction().execute(async transaction => {
    // Excludes a concurrent driver assignment.
    await lockCompany(transaction, companyId);
    const unit = await lockUnit(transaction, companyId, unitId);
    if (unit.archivedAt) {
      return;
    }
    await updateUnit(transaction, companyId, unitId, { archivedAt: now });
    await endOpenShift(transaction, companyId, unitId, now);
    await endVehicleAssignment(transaction, companyId, unitId, now);
    await recordAuditEvent(transaction, actor, {
      action: 'unitRemoved',
      occurredAt: now,
      subjectUnitId: unitId,
    });
  });
  publishAdminChange(context, companyId, unitId);
  context.publisher.invalidateTags([getCompanyRoom(companyId)], ['Drivers']);
  context.publisher.invalidateTags([getUnitRoom(unitId)], ['Shifts']);
}

/** Ends the reservation of a removed tracker's id, so that any company can add it. */
export async function releaseDeviceId(
  { database }: Pick<AppContext, 'database'>,
  deviceId: string,
): Promise<UnitKey> {
  const tracker = await findArchivedTracker(database, deviceId);
  if (!tracker) {
    throw createNotFoundError('A removed tracker with deviceId', deviceId);
  }
  await updateUnit(database, tracker.companyId, tracker.unitId, {
    deviceId: null,
  });
  return tracker;
}
