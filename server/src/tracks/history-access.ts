import type { AppContext } from '../app-context.ts';
import type { LocationViewAction } from '../audit/audit-actions.ts';
import { recordLocationViews } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import {
  getUnitSharingPeriods,
  type SharingPeriod,
} from '../shifts/sharing-periods.ts';
import { listShiftsInRanges } from '../shifts/shift-repository.ts';
import type { Unit } from '../units/unit-schemas.ts';
import { getAccessibleUnit } from '../units/unit-service.ts';
import {
  assertValidRange,
  type TimeRange,
  type UnitRange,
} from './time-range.ts';

/** A range of one unit's history, with the periods in which the unit shared its location. */
export interface HistoryScope extends UnitRange {
  periods: SharingPeriod[];
}

export async function getHistoryScope(
  database: Database,
  { companyId, id: unitId, source }: Pick<Unit, 'companyId' | 'id' | 'source'>,
  { from, to }: TimeRange,
): Promise<HistoryScope> {
  const range = { companyId, unitId, from, to };
  const shifts =
    source === 'app' ? await listShiftsInRanges(database, [range]) : [];
  return { ...range, periods: getUnitSharingPeriods(source, shifts) };
}

/** Checks the caller's access and the range, and records the view. */
export async function authorizeHistoryView(
  context: AppContext,
  caller: Caller,
  unitId: string,
  range: TimeRange,
  action: LocationViewAction = 'historyViewed',
): Promise<HistoryScope> {
  const unit = await getAccessibleUnit(context, caller, unitId);
  assertValidRange(range, caller.timeZone);
  await recordLocationViews(context, caller, action, [unitId]);
  return getHistoryScope(context.database, unit, range);
}
