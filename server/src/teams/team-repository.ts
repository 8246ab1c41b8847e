import type { Database } from '../database/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { Team } from './team-schemas.ts';

function selectTeams(database: Database, companyId: string) {
  return database
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('companyId', '=', companyId);
}

export function listTeams(
  database: Database,
  companyId: string,
): Promise<Team[]> {
  return selectTeams(database, companyId)
    .orderBy(builder => builder.fn('lower', ['name']))
    .execute();
}

export function getTeam(
  database: Database,
  companyId: string,
  teamId: string,
): Promise<Team> {
  return selectTeams(database, companyId)
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Team', teamId));
}

export async function insertTeams(
  database: Database,
  companyId: string,
  teams: Team[],
): Promise<void> {
  if (teams.length > 0) {
    await database
      .insertInto('teams')
      .values(teams.map(team => ({ companyId, ...team })))
      .execute();
  }
}

export async function updateTeamName(
  database: Database,
  companyId: string,
  { id, name }: Team,
): Promise<void> {
  await database
    .updateTable('teams')
    .set({ name })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

export async function deleteTeam(
  database: Database,
  companyId: string,
  teamId: string,
): Promise<void> {
  await database
    .deleteFrom('teams')
    .where('companyId', '=', companyId)
    .where('id', '=', teamId)
    .execute();
}

/** Includes archived units. */
export function listTeamMembers(
  database: Database,
  companyId: string,
  teamId: string,
) {
  return database
    .selectFrom('units')
    .select(['id', 'archivedAt'])
    .where('companyId', '=', companyId)
    .where('teamId', '=', teamId)
    .execute();
}

/** Also increments the versions. Returns the ids among `unitIds` that the company has. */
export async function updateUnitTeams(
  database: Database,
  companyId: string,
  unitIds: string[],
  teamId: string | null,
): Promise<string[]> {
  const units = await database
    .updateTable('units')
    .set(builder => ({ teamId, version: builder('version', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('id', '=', builder => builder.fn.any(builder.val(unitIds)))
    .returning('id')
    .execute();
  return units.map(({ id }) => id);
}
