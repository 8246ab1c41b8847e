import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import type { Actor } from '../audit/audit-recorder.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import {
  deleteTeam,
  getTeam,
  insertTeams,
  listTeamMembers,
  listTeams,
  updateTeamName,
  updateUnitTeams,
} from './team-repository.ts';
import type { Team, TeamChanges, TeamInput } from './team-schemas.ts';

/** Names with the same key are the same team. The key ignores case and repeated spaces. */
export function getTeamNameKey(name: string): string {
  return name.normalize().toLowerCase().replaceAll(/\s+/g, ' ');
}

async function assertNameAvailable(
  transaction: Database,
  companyId: string,
  { id, name }: Team,
): Promise<void> {
  const nameKey = getTeamNameKey(name);
  const teams = await listTeams(transaction, companyId);
  if (
    teams.some(team => team.id !== id && getTeamNameKey(team.name) === nameKey)
  ) {
    throw new ApiError(409, 'teamNameTaken', `name ${name} is taken`, {
      field: 'name',
    });
  }
}

/** Archived members stay. Returns the ids of the members and of the units that left. */
async function replaceMembers(
  transaction: Database,
  companyId: string,
  teamId: string,
  unitIds: string[],
): Promise<string[]> {
  const previousMembers = await listTeamMembers(transaction, companyId, teamId);
  const memberIds = new Set(
    await updateUnitTeams(transaction, companyId, unitIds, teamId),
  );
  const unknownId = unitIds.find(unitId => !memberIds.has(unitId));
  if (unknownId) {
    throw createNotFoundError('Unit', unknownId);
  }
  const removedIds = previousMembers
    .filter(({ id, archivedAt }) => !archivedAt && !memberIds.has(id))
    .map(({ id }) => id);
  await updateUnitTeams(transaction, companyId, removedIds, null);
  return [...memberIds, ...removedIds];
}

/** Serializes a company's team changes. `writeChange` returns the ids of the units to publish after the commit. */
async function commitTeamChange(
  context: AppContext,
  companyId: string,
  writeChange: (transaction: Database) => Promise<string[]>,
): Promise<void> {
  const unitIds = await context.database
    .transaction()
    .execute(async transaction => {
      await lockCompany(transaction, companyId);
      return writeChange(transaction);
    });
  for (const unitId of unitIds) {
    scheduleUnitUpdate(context, companyId, unitId);
  }
  context.publisher.invalidateTags(
    [getManagerRoom(companyId)],
    ['Teams', 'Reports'],
  );
}

export async function createTeam(
  context: AppContext,
  { companyId }: Actor,
  { name, unitIds }: TeamInput,
): Promise<Team> {
  const team = { id: randomUUID(), name };
  await commitTeamChange(context, companyId, async transaction => {
    await assertNameAvailable(transaction, companyId, team);
    await insertTeams(transaction, companyId, [team]);
    return replaceMembers(transaction, companyId, team.id, unitIds);
  });
  return team;
}

export async function changeTeam(
  context: AppContext,
  { companyId }: Actor,
  teamId: string,
  { name, unitIds }: TeamChanges,
): Promise<Team> {
  await commitTeamChange(context, companyId, async transaction => {
    const team = await getTeam(transaction, companyId, teamId);
    if (name !== undefined) {
      await assertNameAvailable(transaction, companyId, { ...team, name });
      await updateTeamName(transaction, companyId, { ...team, name });
    }
    return unitIds
      ? replaceMembers(transaction, companyId, teamId, unitIds)
      : [];
  });
  return getTeam(context.database, companyId, teamId);
}

export function removeTeam(
  context: AppContext,
  { companyId }: Actor,
  teamId: string,
): Promise<void> {
  return commitTeamChange(context, companyId, async transaction => {
    const team = await getTeam(transaction, companyId, teamId);
    const members = await listTeamMembers(transaction, companyId, team.id);
    const memberIds = members.map(({ id }) => id);
    await updateUnitTeams(transaction, companyId, memberIds, null);
    await deleteTeam(transaction, companyId, team.id);
    return memberIds;
  });
}
