import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../clock.ts';
import { getCompanySettings } from '../companies/company-repository.ts';
import { deleteLatestPosition, lockUnit } from '../units/unit-repository.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import {
  countHistoryBefore,
  deleteLocationHistory,
  findLastFixTime,
  listUnitsWithRetention,
} from './location-history-repository.ts';

function getCutoffTime(clock: Clock, retentionDays: number): Date {
  return addMilliseconds(clock.now(), -retentionDays * DAY_MS);
}

export async function previewRetention(
  { database, clock }: AppContext,
  { companyId }: Caller,
  retentionDays: number,
) {
  const cutoffAt = getCutoffTime(clock, retentionDays);
  return {
    cutoffAt,
    ...(await countHistoryBefore(database, companyId, cutoffAt)),
  };
}

/** Returns true when the unit's last fix was deleted too. */
function deleteExpiredHistory(
  { database, clock }: AppContext,
  { companyId, unitId }: UnitKey,
): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    // Read per unit, so that turning retention off also stops a run in progress.
    const { retentionDays } = await getCompanySettings(transaction, companyId);
    if (retentionDays === null) {
      return false;
    }
    const cutoffTime = getCutoffTime(clock, retentionDays);
    await lockUnit(transaction, companyId, unitId);
    await deleteLocationHistory(transaction, companyId, unitId, cutoffTime);
    const lastFixTime = await findLastFixTime(transaction, companyId, unitId);
    if (!lastFixTime || lastFixTime >= cutoffTime) {
      return false;
    }
    await deleteLatestPosition(transaction, companyId, unitId);
    return true;
  });
}

export async function enforceRetention(context: AppContext): Promise<void> {
  for (const unit of await listUnitsWithRetention(context.database)) {
    if (await deleteExpiredHistory(context, unit)) {
      scheduleUnitUpdate(context, unit.companyId, unit.unitId);
    }
  }
}
