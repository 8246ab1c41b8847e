import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import { isInFuture } from '../fixes/fix-rules.ts';
import { markHistoryStale } from '../fixes/stale-mark-repository.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { getUnitRoom } from '../realtime/rooms.ts';
import {
  incrementUnitVersion,
  lockUnit,
  type StoredUnit,
} from '../units/unit-repository.ts';
import { assertNotArchived, getOwnUnitId } from '../units/unit-service.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import {
  findFirstShiftAfter,
  findOpenShift,
  findShift,
  getShift,
  listUnitsWithExpiredShift,
  mergePauses,
  upsertShift,
} from './shift-repository.ts';
import {
  getAutomaticEnd,
  getExpiryTime,
  isRepeatOfOpenShift,
  mergeShiftEnd,
  type ShiftEnd,
} from './shift-rules.ts';
import type { Shift, ShiftInput } from './shift-schemas.ts';

function assertNoFutureTime(input: ShiftInput, now: Date): void {
  const futureTime = [input, ...input.pauses]
    .map(period => period.endedAt ?? period.startedAt)
    .find(time => isInFuture(time, now));
  if (futureTime) {
    throw new ApiError(
      400,
      'timeInFuture',
      `Time ${futureTime.toISOString()} is after the server time ${now.toISOString()}`,
    );
  }
}

function assertNotDeleted(
  { deletedBefore }: StoredUnit,
  startedAt: Date,
): void {
  if (deletedBefore && startedAt < deletedBefore) {
    throw new ApiError(
      409,
      'dataDeleted',
      `startedAt is before the data deletion at ${deletedBefore.toISOString()}`,
    );
  }
}

function publishShiftChange(
  context: AppContext,
  companyId: string,
  unitId: string,
): void {
  scheduleUnitUpdate(context, companyId, unitId);
  context.publisher.invalidateTags([getUnitRoom(unitId)], ['Shifts']);
}

/** The new version also invalidates the unit's cached sharing periods in every process. */
async function recordShiftChange(
  transaction: Database,
  companyId: string,
  { unitId, startedAt }: Shift,
): Promise<void> {
  await incrementUnitVersion(transaction, companyId, unitId);
  await markHistoryStale(transaction, companyId, unitId, startedAt);
}

async function endShiftAutomatically(
  transaction: Database,
  companyId: string,
  shift: Shift,
  time: Date,
): Promise<void> {
  await upsertShift(transaction, companyId, {
    ...shift,
    ...getAutomaticEnd(shift.startedAt, time),
  });
  await recordShiftChange(transaction, companyId, shift);
}

/**
 * Keeps a unit to one open shift, and returns the end that a new shift starts with.
 * A lost or reinstalled phone never ends its shift, so the next shift's start does.
 */
async function resolveShiftOverlap(
  transaction: Database,
  { companyId, id: unitId }: StoredUnit,
  input: ShiftInput,
  now: Date,
): Promise<ShiftEnd> {
  const { startedAt } = input;
  const openShift = await findOpenShift(transaction, companyId, unitId);
  if (openShift && openShift.startedAt <= startedAt) {
    await endShiftAutomatically(transaction, companyId, openShift, startedAt);
  }
  const nextShift = await findFirstShiftAfter(
    transaction,
    companyId,
    unitId,
    startedAt,
  );
  if (nextShift && !input.endedAt) {
    return getAutomaticEnd(startedAt, nextShift.startedAt);
  }
  return getExpiryTime(startedAt) <= now
    ? getAutomaticEnd(startedAt, now)
    : { endedAt: null, isEndedAutomatically: false };
}

/** Merges `input` into the stored shift, so that a repeated or reordered upload loses nothing. */
async function mergeShift(
  transaction: Database,
  unit: StoredUnit,
  input: ShiftInput & { id: string },
  now: Date,
): Promise<Shift> {
  const { companyId, id: unitId } = unit;
  const storedShift = await findShift(transaction, companyId, input.id);
  if (storedShift && storedShift.unitId !== unitId) {
    throw createNotFoundError('Shift', input.id);
  }
  const baseShift = storedShift ?? {
    id: input.id,
    unitId,
    startedAt: input.startedAt,
    ...(await resolveShiftOverlap(transaction, unit, input, now)),
  };
  await upsertShift(transaction, companyId, {
    ...baseShift,
    ...mergeShiftEnd(baseShift, input.endedAt),
  });
  await mergePauses(transaction, companyId, input.id, input.pauses);
  const shift = await getShift(transaction, companyId, input.id);
  await recordShiftChange(transaction, companyId, shift);
  return shift;
}

export async function saveShift(
  context: AppContext,
  caller: Caller,
  shiftId: string,
  input: ShiftInput,
): Promise<Shift> {
  const { database, clock } = context;
  const { companyId } = caller;
  const unitId = getOwnUnitId(caller);
  const now = clock.now();
  assertNoFutureTime(input, now);
  const storedShift = await findShift(database, companyId, shiftId);
  // The most frequent upload changes nothing, so it must not block the unit's ingest.
  if (
    storedShift?.unitId === unitId &&
    isRepeatOfOpenShift(storedShift, input)
  ) {
    return storedShift;
  }
  const shift = await database.transaction().execute(async transaction => {
    const unit = await lockUnit(transaction, companyId, unitId);
    assertNotArchived(unit);
    assertNotDeleted(unit, input.startedAt);
    return mergeShift(transaction, unit, { ...input, id: shiftId }, now);
  });
  publishShiftChange(context, companyId, unitId);
  return shift;
}

/** Ends the unit's open shift, if any. The caller schedules the unit update after commit. */
export async function endOpenShift(
  transaction: Database,
  companyId: string,
  unitId: string,
  now: Date,
): Promise<void> {
  await lockUnit(transaction, companyId, unitId);
  const shift = await findOpenShift(transaction, companyId, unitId);
  if (shift) {
    await endShiftAutomatically(transaction, companyId, shift, now);
  }
}

export async function endExpiredShifts(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const units = await listUnitsWithExpiredShift(database, now);
  for (const { companyId, unitId } of units) {
    await database.transaction().execute(async transaction => {
      await lockUnit(transaction, companyId, unitId);
      // The phone may have started a new shift since the list was read.
      const shift = await findOpenShift(transaction, companyId, unitId);
      if (shift && getExpiryTime(shift.startedAt) <= now) {
        await endShiftAutomatically(transaction, companyId, shift, now);
      }
    });
    publishShiftChange(context, companyId, unitId);
  }
}
