import { useUrlParams } from '../hooks/use-url-params';

/** Keeps a team filter in the `team` query parameter. Null means every unit. */
export function useUrlTeamId() {
  const [params, updateParams] = useUrlParams();
  const setTeamId = (teamId: string | null) =>
    updateParams({ team: teamId, page: null });
  return [params.get('team') || null, setTeamId] as const;
}
