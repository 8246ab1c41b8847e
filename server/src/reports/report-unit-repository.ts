import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { ReportQuery, ReportUnit } from './report-schemas.ts';

/** By name. Includes archived units, whose history still counts. */
export function selectReportUnits(database: Database, companyId: string) {
  return database
    .selectFrom('units')
    .leftJoin('teams', join =>
      join
        .onRef('teams.companyId', '=', 'units.companyId')
        .onRef('teams.id', '=', 'units.teamId'),
    )
    .select([
      'units.id',
      'units.name',
      'units.kind',
      'units.source',
      'teams.name as teamName',
      sql<boolean>`units.archived_at IS NOT NULL`.as('isArchived'),
    ])
    .where('units.companyId', '=', companyId)
    .orderBy('units.name')
    .orderBy('units.id');
}

/** Omits the units that were archived before `from`, which have no later data. */
export function listReportUnits(
  database: Database,
  companyId: string,
  { from, unitId, teamId }: Omit<ReportQuery, 'to'>,
): Promise<ReportUnit[]> {
  let query = selectReportUnits(database, companyId).where(builder =>
    builder('units.archivedAt', 'is', null).or('units.archivedAt', '>=', from),
  );
  if (unitId) {
    query = query.where('units.id', '=', unitId);
  }
  if (teamId) {
    query = query.where('units.teamId', '=', teamId);
  }
  return query.execute();
}
