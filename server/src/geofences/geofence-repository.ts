import { sql, type Insertable } from 'kysely';
import {
  acquireAdvisoryLock,
  tryAcquireAdvisoryLock,
} from '../database/advisory-locks.ts';
import type { Database } from '../database/connection.ts';
import type { Geofences } from '../database/generated-tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { Boundary } from './geofence-index.ts';
import type { Geofence, GeofenceShape } from './geofence-schemas.ts';

type NewGeofence = Omit<Insertable<Geofences>, 'companyId'>;

const LOCK_NAME = 'geofences';

/** Serializes the company's geofence changes and visit evaluations. */
export function lockGeofences(
  transaction: Database,
  companyId: string,
): Promise<void> {
  return acquireAdvisoryLock(transaction, LOCK_NAME, companyId);
}

/** Like `lockGeofences`, but returns false instead of waiting. */
export function tryLockGeofences(
  transaction: Database,
  companyId: string,
): Promise<boolean> {
  return tryAcquireAdvisoryLock(transaction, LOCK_NAME, companyId);
}

function selectBoundaries(database: Database, companyId: string) {
  return database
    .selectFrom('geofences')
    .innerJoin(
      'geofenceBoundaries as boundary',
      'boundary.geofenceId',
      'geofences.id',
    )
    .select(builder =>
      builder.ref('shape').$castTo<GeofenceShape>().as('shape'),
    )
    .where('geofences.companyId', '=', companyId)
    .where('boundary.companyId', '=', companyId);
}

/** Leaves out archived geofences, which have no current boundary. */
function selectGeofences(database: Database, companyId: string) {
  return selectBoundaries(database, companyId)
    .select([
      'geofences.id',
      'name',
      'address',
      sql<boolean>`alerts_enabled_at IS NOT NULL`.as('hasAlerts'),
    ])
    .where('validTo', 'is', null);
}

export function listGeofences(
  database: Database,
  companyId: string,
): Promise<Geofence[]> {
  return selectGeofences(database, companyId)
    .orderBy(sql`lower(name)`)
    .orderBy('geofences.id')
    .execute();
}

export function getGeofence(
  database: Database,
  companyId: string,
  geofenceId: string,
): Promise<Geofence> {
  return selectGeofences(database, companyId)
    .where('geofences.id', '=', geofenceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Geofence', geofenceId));
}

export function listBoundaries(
  database: Database,
  companyId: string,
): Promise<Boundary[]> {
  return selectBoundaries(database, companyId)
    .select(['geofenceId', 'validFrom', 'validTo', 'alertsEnabledAt'])
    .execute();
}

/** `revision` increases with every change to one of the company's geofences. */
export function getGeofenceStatistics(
  database: Database,
  companyId: string,
): Promise<{ activeCount: number; revision: number }> {
  return database
    .selectFrom('geofences')
    .select([
      sql<number>`(count(*) - count(archived_at))::integer`.as('activeCount'),
      sql<number>`coalesce(sum(version), 0)::integer`.as('revision'),
    ])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Returns the new geofence's id. */
export async function insertGeofence(
  database: Database,
  companyId: string,
  geofence: NewGeofence,
): Promise<string> {
  const { id } = await database
    .insertInto('geofences')
    .values({ companyId, ...geofence })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Also increments the version. */
export async function updateGeofence(
  database: Database,
  companyId: string,
  geofenceId: string,
  changes: Partial<NewGeofence>,
): Promise<void> {
  await database
    .updateTable('geofences')
    .set(builder => ({ ...changes, version: builder('version', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('id', '=', geofenceId)
    .execute();
}

export async function insertBoundary(
  database: Database,
  companyId: string,
  boundary: Pick<Boundary, 'geofenceId' | 'shape' | 'validFrom'>,
): Promise<void> {
  await database
    .insertInto('geofenceBoundaries')
    .values({ companyId, ...boundary, shape: JSON.stringify(boundary.shape) })
    .execute();
}

export async function endCurrentBoundary(
  database: Database,
  companyId: string,
  geofenceId: string,
  validTo: Date,
): Promise<void> {
  await database
    .updateTable('geofenceBoundaries')
    .set({ validTo })
    .where(where => where.and({ companyId, geofenceId }))
    .where('validTo', 'is', null)
    .execute();
}
