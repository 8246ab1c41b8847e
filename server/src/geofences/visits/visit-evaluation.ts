import { LRUCache } from 'lru-cache';
import { insertAlerts } from '../../alerts/alert-repository.ts';
import { publishInboxChange } from '../../alerts/alert-service.ts';
import { defineSingleton, type AppContext } from '../../app-context.ts';
import type { Database } from '../../database/connection.ts';
import { listStaleMarks } from '../../fixes/stale-mark-repository.ts';
import { getManagerRoom } from '../../realtime/rooms.ts';
import { GeofenceIndex } from '../geofence-index.ts';
import {
  getGeofenceStatistics,
  listBoundaries,
  tryLockGeofences,
} from '../geofence-repository.ts';
import {
  claimStaleMarks,
  clearClaimedMarks,
  listStaleCompanies,
  type StaleCompany,
} from './replay-repository.ts';
import { selectRunLimits } from './run-limits.ts';
import { getVisitChanges } from './visit-changes.ts';
import { replayUnits } from './visit-replay.ts';
import { deleteVisits, upsertVisits } from './visit-repository.ts';

const MAX_CACHED_INDEX_COUNT = 500;

const getIndexCache = defineSingleton(
  () =>
    new LRUCache<string, { revision: number; index: GeofenceIndex }>({
      max: MAX_CACHED_INDEX_COUNT,
    }),
);

async function getGeofenceIndex(
  context: AppContext,
  transaction: Database,
  companyId: string,
): Promise<GeofenceIndex> {
  const cache = getIndexCache(context);
  const { revision } = await getGeofenceStatistics(transaction, companyId);
  const cached = cache.get(companyId);
  if (cached?.revision === revision) {
    return cached.index;
  }
  const index = new GeofenceIndex(await listBoundaries(transaction, companyId));
  cache.set(companyId, { revision, index });
  return index;
}

/** Writes the visits and their alerts and clears the marks, so that a crash loses or repeats none of them. */
async function updateVisits(
  context: AppContext,
  transaction: Database,
  { companyId, unitIds }: StaleCompany,
  maxFixCount: number,
) {
  const now = context.clock.now();
  const index = await getGeofenceIndex(context, transaction, companyId);
  const marks = await listStaleMarks(
    transaction,
    companyId,
    'visitsReplayFrom',
    unitIds,
  );
  const replays = await replayUnits(
    transaction,
    { companyId, index, marks, maxFixCount },
    now,
  );
  const changes = replays.map(replay => getVisitChanges(index, replay));
  await deleteVisits(
    transaction,
    companyId,
    changes.flatMap(change => change.obsoleteVisitIds),
  );
  await upsertVisits(
    transaction,
    companyId,
    changes.flatMap(change => change.changedVisits),
  );
  const recipientIds = await insertAlerts(
    transaction,
    companyId,
    changes.flatMap(change => change.alerts),
    now,
  );
  await clearClaimedMarks(
    transaction,
    companyId,
    replays.map(replay => replay.unitId),
  );
  return {
    recipientIds,
    hasArrivalOrDeparture: changes.some(change => change.hasArrivalOrDeparture),
  };
}

/** Runs `operation` in a transaction, unless another process holds the company's geofence lock. */
function runIfUnlocked<Result>(
  database: Database,
  companyId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result | undefined> {
  return database
    .transaction()
    .execute(async transaction =>
      (await tryLockGeofences(transaction, companyId))
        ? operation(transaction)
        : undefined,
    );
}

async function evaluateCompany(
  context: AppContext,
  company: StaleCompany,
  maxFixCount: number,
): Promise<void> {
  const { database } = context;
  const { companyId, unitIds } = company;
  await runIfUnlocked(database, companyId, transaction =>
    claimStaleMarks(transaction, companyId, unitIds),
  );
  const result = await runIfUnlocked(database, companyId, transaction =>
    updateVisits(context, transaction, company, maxFixCount),
  );
  publishInboxChange(context, result?.recipientIds ?? []);
  if (result?.hasArrivalOrDeparture) {
    context.publisher.invalidateTags([getManagerRoom(companyId)], ['Visits']);
  }
}

export async function evaluateVisits(context: AppContext): Promise<void> {
  const { database, logger } = context;
  const { maxUnitCount, maxFixCount } = selectRunLimits(context);
  const companies = await listStaleCompanies(database, maxUnitCount);
  for (const company of companies) {
    try {
      await evaluateCompany(context, company, maxFixCount);
    } catch (error) {
      // The marks stay for the next run, and the other companies still get this one.
      logger.error(
        { err: error, companyId: company.companyId },
        'visit evaluation failed',
      );
    }
  }
}
