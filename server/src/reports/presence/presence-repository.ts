import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { getDegreeMargins } from '../../geometry/distance.ts';
import type { ReportUnit } from '../report-schemas.ts';
import { selectReportUnits } from '../report-unit-repository.ts';
import type { PresenceQuery } from './presence-schemas.ts';

/** Returns the units that have a fix in the range and in the circle's bounding box. */
export function listUnitsWithFixNear(
  database: Database,
  companyId: string,
  { lat, lon, radiusM, from, to }: PresenceQuery,
): Promise<ReportUnit[]> {
  const { latMargin, lonMargin } = getDegreeMargins(lat, radiusM);
  // A scalar subquery stops at each unit's first match. EXISTS can be planned as a scan of every fix.
  return selectReportUnits(database, companyId)
    .where(
      sql<boolean>`(
        SELECT true FROM fixes
        WHERE company_id = units.company_id AND unit_id = units.id
          AND recorded_at >= ${from} AND recorded_at < ${to}
          AND abs(lat - ${lat}) <= ${latMargin}
          AND least(abs(lon - ${lon}), 360 - abs(lon - ${lon})) <= ${lonMargin}
        ORDER BY recorded_at
        LIMIT 1
      )`,
    )
    .execute();
}
