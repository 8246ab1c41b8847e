import { randomUUID } from 'node:crypto';
import { getById, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

export function createTeamHandlers(data: StandInData): Handlers {
  function replaceMembers(teamId: string, unitIds: string[]) {
    for (const unit of data.units) {
      const isMember = unitIds.includes(unit.id);
      if (isMember || unit.teamId === teamId) {
        unit.teamId = isMember ? teamId : null;
        unit.version += 1;
      }
    }
  }

  return {
    listTeams: () => data.teams,
    createTeam: ({ name, unitIds }) => {
      const team = { id: randomUUID(), name };
      data.teams.push(team);
      replaceMembers(team.id, unitIds);
      return team;
    },
    updateTeam: ({ id, teamChanges: { name, unitIds } }) => {
      const team = getById(data.teams, id);
      team.name = name ?? team.name;
      if (unitIds) {
        replaceMembers(id, unitIds);
      }
      return team;
    },
    removeTeam: id => {
      data.teams.splice(data.teams.indexOf(getById(data.teams, id)), 1);
      replaceMembers(id, []);
    },
  };
}
