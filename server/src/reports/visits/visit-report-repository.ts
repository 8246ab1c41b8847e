import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { TimeRange } from '../../tracks/time-range.ts';
import { MAX_REPORT_SIZE } from '../report-limits.ts';

/** Returns, oldest first, the visits that overlap the range. One beyond MAX_REPORT_SIZE shows an overflow. */
export function listVisitsInRange(
  database: Database,
  companyId: string,
  unitIds: string[],
  { from, to }: TimeRange,
) {
  return (
    database
      .selectFrom('visits')
      .innerJoin('geofences', 'geofences.id', 'visits.geofenceId')
      .select([
        'visits.id',
        'unitId',
        'geofenceId',
        'geofences.name as geofenceName',
        'arrivedAt',
        'lastSeenAt',
        'departedAt',
      ])
      .where('visits.companyId', '=', companyId)
      .where('geofences.companyId', '=', companyId)
      .where('unitId', '=', builder => builder.fn.any(builder.val(unitIds)))
      // Implied by the condition on lastSeenAt, but this is the indexed expression.
      .where(sql`coalesce(departed_at, 'infinity')`, '>=', from)
      .where('lastSeenAt', '>=', from)
      .where('arrivedAt', '<', to)
      .orderBy('arrivedAt')
      .limit(MAX_REPORT_SIZE + 1)
      .execute()
  );
}
