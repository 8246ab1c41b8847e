import type { TFunction } from 'i18next';
import type { Team, Unit } from '../api/generated-api';
import { joinDetails } from '../format/text';

export interface TeamWithMembers extends Team {
  members: Unit[];
}

/** A null `teamId` matches every unit. */
export function matchesTeam(unit: Unit, teamId: string | null): boolean {
  return teamId === null || unit.teamId === teamId;
}

export function attachMembers(teams: Team[], units: Unit[]): TeamWithMembers[] {
  const teamsById = new Map<string | null, TeamWithMembers>(
    teams.map(team => [team.id, { ...team, members: [] }]),
  );
  for (const unit of units) {
    teamsById.get(unit.teamId)?.members.push(unit);
  }
  return [...teamsById.values()];
}

/** Returns a line such as "3 people · 2 vehicles". */
export function describeMembers(t: TFunction, members: Unit[]): string {
  if (members.length === 0) {
    return t('teams.noMembers');
  }
  const vehicleCount = members.filter(({ kind }) => kind === 'vehicle').length;
  const personCount = members.length - vehicleCount;
  return joinDetails(
    personCount > 0 && t('teams.personCount', { count: personCount }),
    vehicleCount > 0 && t('teams.vehicleCount', { count: vehicleCount }),
  );
}
