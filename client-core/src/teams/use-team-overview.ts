import { useListTeamsQuery, useListUnitsQuery } from '../api/generated-api';
import { attachMembers, type TeamWithMembers } from './team-members';

export interface TeamOverview {
  teams: TeamWithMembers[];
  unassignedUnitCount: number;
}

/** Joins the team list and the unit list into one query result. */
export function useTeamOverviewQuery() {
  const teamQuery = useListTeamsQuery();
  const unitQuery = useListUnitsQuery();
  const data: TeamOverview | undefined =
    teamQuery.data && unitQuery.data
      ? {
          teams: attachMembers(teamQuery.data, unitQuery.data),
          unassignedUnitCount: unitQuery.data.filter(unit => !unit.teamId)
            .length,
        }
      : undefined;
  return {
    data,
    currentData: data,
    error: teamQuery.error ?? unitQuery.error,
    isFetching: teamQuery.isFetching || unitQuery.isFetching,
    fulfilledTimeStamp: teamQuery.fulfilledTimeStamp,
    refetch: () => Promise.all([teamQuery.refetch(), unitQuery.refetch()]),
  };
}
