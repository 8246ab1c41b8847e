import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../app-context.ts';
import { recordLocationViews } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { addMilliseconds, DAY_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import {
  endCurrentBoundary,
  getGeofence,
  getGeofenceStatistics,
  insertBoundary,
  insertGeofence,
  lockGeofences,
  updateGeofence,
} from './geofence-repository.ts';
import type { Geofence, GeofenceInput, Visit } from './geofence-schemas.ts';
import { normalizeShape } from './shape-validation.ts';
import { markCompanyVisitsStale } from './visits/replay-repository.ts';
import {
  closeOpenVisits,
  listRecentVisits,
} from './visits/visit-repository.ts';

const MAX_GEOFENCE_COUNT = 5_000;
/** A new geofence also gets the visits of this period before its creation. */
const BACKFILL_PERIOD_MS = 7 * DAY_MS;

/** Runs `writeChange` under the company's geofence lock, and notifies the managers after the commit. */
async function commitGeofenceChange<Result>(
  { database, clock, publisher }: AppContext,
  companyId: string,
  writeChange: (transaction: Database, now: Date) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction().execute(async transaction => {
    await lockGeofences(transaction, companyId);
    return writeChange(transaction, clock.now());
  });
  publisher.invalidateTags([getManagerRoom(companyId)], ['Geofences']);
  return result;
}

async function assertBelowLimit(
  database: Database,
  companyId: string,
): Promise<void> {
  const { activeCount } = await getGeofenceStatistics(database, companyId);
  if (activeCount >= MAX_GEOFENCE_COUNT) {
    throw new ApiError(
      409,
      'geofenceLimitReached',
      `A company can have at most ${MAX_GEOFENCE_COUNT} geofences`,
    );
  }
}

export function createGeofence(
  context: AppContext,
  { companyId }: Caller,
  input: GeofenceInput,
): Promise<Geofence> {
  const shape = normalizeShape(input.shape);
  return commitGeofenceChange(context, companyId, async (transaction, now) => {
    await assertBelowLimit(transaction, companyId);
    const geofenceId = await insertGeofence(transaction, companyId, {
      name: input.name,
      address: input.address || null,
      alertsEnabledAt: input.hasAlerts ? now : null,
      createdAt: now,
    });
    const validFrom = addMilliseconds(now, -BACKFILL_PERIOD_MS);
    await insertBoundary(transaction, companyId, {
      geofenceId,
      shape,
      validFrom,
    });
    await markCompanyVisitsStale(transaction, companyId, validFrom);
    return getGeofence(transaction, companyId, geofenceId);
  });
}

/** A new shape applies from now on. Earlier fixes keep the earlier shape, even if they are uploaded later. */
export function replaceGeofence(
  context: AppContext,
  { companyId }: Caller,
  geofenceId: string,
  input: GeofenceInput,
): Promise<Geofence> {
  const shape = normalizeShape(input.shape);
  return commitGeofenceChange(context, companyId, async (transaction, now) => {
    const stored = await getGeofence(transaction, companyId, geofenceId);
    await updateGeofence(transaction, companyId, geofenceId, {
      name: input.name,
      address: input.address || null,
      ...(input.hasAlerts !== stored.hasAlerts && {
        alertsEnabledAt: input.hasAlerts ? now : null,
      }),
    });
    if (!isDeepStrictEqual(shape, stored.shape)) {
      await endCurrentBoundary(transaction, companyId, geofenceId, now);
      await insertBoundary(transaction, companyId, {
        geofenceId,
        shape,
        validFrom: now,
      });
    }
    return getGeofence(transaction, companyId, geofenceId);
  });
}

/** Ends the geofence's open visits and deletes nothing. */
export function archiveGeofence(
  context: AppContext,
  { companyId }: Caller,
  geofenceId: string,
): Promise<void> {
  return commitGeofenceChange(context, companyId, async (transaction, now) => {
    await getGeofence(transaction, companyId, geofenceId);
    await updateGeofence(transaction, companyId, geofenceId, {
      archivedAt: now,
    });
    await endCurrentBoundary(transaction, companyId, geofenceId, now);
    await closeOpenVisits(transaction, companyId, geofenceId);
  });
}

/** Records a location view for each unit in the result. */
export async function listGeofenceVisits(
  context: AppContext,
  caller: Caller,
  geofenceId: string,
): Promise<Visit[]> {
  const { database } = context;
  await getGeofence(database, caller.companyId, geofenceId);
  const visits = await listRecentVisits(database, caller.companyId, geofenceId);
  const unitIds = new Set(visits.map(visit => visit.unitId));
  await recordLocationViews(context, caller, 'visitsViewed', [...unitIds]);
  return visits;
}
