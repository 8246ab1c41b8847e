import type { AppContext } from '../app-context.ts';
import { recordLocationViews } from '../audit/audit-recorder.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../http/api-error.ts';
import type { Unit } from './unit-schemas.ts';
import { getUnit, streamUnits } from './unit-view-repository.ts';

type ReadContext = Pick<AppContext, 'database' | 'clock'>;

export function getOwnUnitId(caller: Caller): string {
  if (!caller.unitId) {
    throw createForbiddenError(`User ${caller.userId} has no unit`);
  }
  return caller.unitId;
}

export function assertNotArchived(unit: Pick<Unit, 'id' | 'archivedAt'>): void {
  if (unit.archivedAt) {
    throw new ApiError(409, 'unitRemoved', `Unit ${unit.id} is archived`);
  }
}

/** Throws a 404 unless the caller is a manager of the unit or its employee. Includes archived units. */
export async function getAccessibleUnit(
  { database, clock }: ReadContext,
  caller: Caller,
  unitId: string,
): Promise<Unit> {
  if (!isManager(caller) && caller.unitId !== unitId) {
    throw createNotFoundError('Unit', unitId);
  }
  return getUnit(database, caller.companyId, unitId, clock.now());
}

export async function viewUnit(
  context: ReadContext,
  caller: Caller,
  unitId: string,
): Promise<Unit> {
  const unit = await getAccessibleUnit(context, caller, unitId);
  await recordLocationViews(context, caller, 'detailViewed', [unitId]);
  return unit;
}

export async function listVisibleUnits(
  context: ReadContext,
  caller: Caller,
): Promise<Unit[] | AsyncIterable<Unit>> {
  if (isManager(caller)) {
    return streamUnits(context.database, caller.companyId, context.clock.now());
  }
  const unit = await getAccessibleUnit(context, caller, getOwnUnitId(caller));
  return unit.archivedAt ? [] : [unit];
}
