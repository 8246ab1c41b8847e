import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Visits } from '../../database/generated-tables.ts';
import type { UnitRange } from '../../tracks/time-range.ts';
import type { GeofenceOccupancy, Visit } from '../geofence-schemas.ts';

const RECENT_VISIT_COUNT = 100;

export type StoredVisit = Omit<Selectable<Visits>, 'companyId'>;

function selectVisitsWithUnits(database: Database, companyId: string) {
  return database
    .selectFrom('visits')
    .innerJoin('units', 'units.id', 'visits.unitId')
    .where('visits.companyId', '=', companyId)
    .where('units.companyId', '=', companyId);
}

/** Returns the open visits first, then the others by descending departure. */
export function listRecentVisits(
  database: Database,
  companyId: string,
  geofenceId: string,
): Promise<Visit[]> {
  // Limited by the stored departure, which has an index, and then sorted by the reported one.
  const recentVisits = selectVisitsWithUnits(database, companyId)
    .select([
      'visits.id',
      'unitId',
      'units.name as unitName',
      'units.kind as unitKind',
      'arrivedAt',
      'lastSeenAt',
      // An archived unit sends no fix that could end its visit.
      sql<Date | null>`CASE WHEN archived_at IS NULL THEN departed_at ELSE last_seen_at END`.as(
        'departedAt',
      ),
    ])
    .where('geofenceId', '=', geofenceId)
    .orderBy(sql`coalesce(visits.departed_at, 'infinity')`, 'desc')
    .orderBy('arrivedAt', 'desc')
    .limit(RECENT_VISIT_COUNT);
  return database
    .selectFrom(recentVisits.as('recentVisits'))
    .selectAll()
    .orderBy('departedAt', order => order.desc().nullsFirst())
    .orderBy('arrivedAt', 'desc')
    .execute();
}

export function listOccupancy(
  database: Database,
  companyId: string,
): Promise<GeofenceOccupancy[]> {
  return selectVisitsWithUnits(database, companyId)
    .select(['geofenceId', sql<number>`count(*)::integer`.as('unitCount')])
    .where('departedAt', 'is', null)
    .where('archivedAt', 'is', null)
    .groupBy('geofenceId')
    .execute();
}

/** Returns, oldest first, each unit's visits that are open or end at or after its range's start. */
export async function listVisitsFrom(
  database: Database,
  companyId: string,
  ranges: UnitRange[],
): Promise<StoredVisit[]> {
  const { rows } = await sql<StoredVisit>`
    SELECT id, unit_id, geofence_id, arrived_at, last_seen_at, departed_at
    FROM unnest(
      ${ranges.map(range => range.unitId)}::uuid[],
      ${ranges.map(range => range.from)}::timestamptz[]
    ) AS ranges (unit_id, start_time)
    JOIN visits USING (unit_id)
    WHERE company_id = ${companyId} AND coalesce(departed_at, 'infinity') >= start_time
    ORDER BY arrived_at`.execute(database);
  return rows;
}

export async function upsertVisits(
  database: Database,
  companyId: string,
  visits: StoredVisit[],
): Promise<void> {
  await sql`
    INSERT INTO visits (company_id, id, unit_id, geofence_id, arrived_at, last_seen_at, departed_at)
    SELECT ${companyId}, * FROM unnest(
      ${visits.map(visit => visit.id)}::uuid[],
      ${visits.map(visit => visit.unitId)}::uuid[],
      ${visits.map(visit => visit.geofenceId)}::uuid[],
      ${visits.map(visit => visit.arrivedAt)}::timestamptz[],
      ${visits.map(visit => visit.lastSeenAt)}::timestamptz[],
      ${visits.map(visit => visit.departedAt)}::timestamptz[]
    )
    ON CONFLICT (company_id, id) DO UPDATE SET
      arrived_at = excluded.arrived_at,
      last_seen_at = excluded.last_seen_at,
      departed_at = excluded.departed_at`.execute(database);
}

export async function deleteVisits(
  database: Database,
  companyId: string,
  visitIds: string[],
): Promise<void> {
  await database
    .deleteFrom('visits')
    .where('companyId', '=', companyId)
    .where('id', '=', builder => builder.fn.any(builder.val(visitIds)))
    .execute();
}

export async function closeOpenVisits(
  database: Database,
  companyId: string,
  geofenceId: string,
): Promise<void> {
  await database
    .updateTable('visits')
    .set('departedAt', builder => builder.ref('lastSeenAt'))
    .where(where => where.and({ companyId, geofenceId }))
    .where('departedAt', 'is', null)
    .execute();
}
