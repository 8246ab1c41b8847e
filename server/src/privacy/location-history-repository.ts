import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { LOCATION_TABLES } from './location-tables.ts';

/** Deletes the unit's location history: all of it, or the part before `cutoffTime`. */
export async function deleteLocationHistory(
  transaction: Database,
  companyId: string,
  unitId: string,
  cutoffTime?: Date,
): Promise<void> {
  for (const { table, timeColumn } of LOCATION_TABLES) {
    const timeCondition = cutoffTime
      ? sql`${sql.ref(timeColumn)} < ${cutoffTime}`
      : sql`true`;
    await sql`
      DELETE FROM ${sql.table(table)}
      WHERE company_id = ${companyId} AND unit_id = ${unitId} AND ${timeCondition}`.execute(
      transaction,
    );
  }
}

/** Counts the company's fixes and shifts that `deleteLocationHistory` would delete. */
export async function countHistoryBefore(
  database: Database,
  companyId: string,
  cutoffTime: Date,
): Promise<{ fixCount: number; shiftCount: number }> {
  const { fixCount, shiftCount } = await database
    .selectFrom('units')
    .select([
      sql<string | null>`sum((
        SELECT count(*) FROM fixes
        WHERE company_id = units.company_id AND unit_id = units.id AND recorded_at < ${cutoffTime}
      ))`.as('fixCount'),
      sql<string | null>`sum((
        SELECT count(*) FROM shifts
        WHERE company_id = units.company_id AND unit_id = units.id AND ended_at < ${cutoffTime}
      ))`.as('shiftCount'),
    ])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return { fixCount: Number(fixCount), shiftCount: Number(shiftCount) };
}

export async function findLastFixTime(
  database: Database,
  companyId: string,
  unitId: string,
): Promise<Date | undefined> {
  const position = await database
    .selectFrom('latestPositions')
    .select('lastFixAt')
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId)
    .executeTakeFirst();
  return position?.lastFixAt;
}

/** Lists the units of every company that has a retention period. */
export function listUnitsWithRetention(database: Database) {
  return database
    .selectFrom('companies')
    .innerJoin('units', 'units.companyId', 'companies.id')
    .select(['companyId', 'units.id as unitId'])
    .where('retentionDays', 'is not', null)
    .execute();
}
