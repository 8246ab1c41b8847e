import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { toRadians } from '../../geometry/angles.ts';
import { METERS_PER_DEGREE } from '../../geometry/distance.ts';
import type { ReportUnit } from '../report-schemas.ts';
import { selectReportUnits } from '../report-unit-repository.ts';
import type { PresenceQuery } from './presence-schemas.ts';

/** Returns the units that have a fix in the range and in the circle's bounding box. */
export function listUnitsWithFixNear(
  database: Database,
  companyId: string,
  { lat, lon, radiusM, from, to }: PresenceQuery,
): Promise<ReportUnit[]> {
  const maxLatOffset = radiusM / METERS_PER_DEGREE;
  const polewardLat = Math.min(Math.abs(lat) + maxLatOffset, 90);
  const maxLonOffset = maxLatOffset / Math.cos(toRadians(polewardLat));
  // A scalar subquery stops at each unit's first match. EXISTS can be planned as a scan of every fix.
  return selectReportUnits(database, companyId)
    .where(
      sql<boolean>`(
        SELECT true FROM fixes
        WHERE company_id = units.company_id AND unit_id = units.id
          AND recorded_at >= ${from} AND recorded_at < ${to}
          AND abs(lat - ${lat}) <= ${maxLatOffset}
          AND least(abs(lon - ${lon}), 360 - abs(lon - ${lon})) <= ${maxLonOffset}
        ORDER BY recorded_at
        LIMIT 1
      )`,
    )
    .execute();
}
