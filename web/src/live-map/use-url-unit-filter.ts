import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { UNIT_STATUSES } from '@crewlight/client-core/units/unit-status';
import { useMemo } from 'react';
import { useUrlParams } from '../hooks/use-url-params';
import { useUrlSearch } from '../hooks/use-url-search';

export function useUrlUnitFilter() {
  const [params, updateParams] = useUrlParams();
  const [query, setQuery] = useUrlSearch();
  const statusParam = params.get('status') ?? '';
  const teamId = params.get('team') || null;
  const filter = useMemo<UnitFilter>(
    () => ({
      query,
      teamId,
      statuses: UNIT_STATUSES.filter(status =>
        statusParam.split(' ').includes(status),
      ),
    }),
    [query, statusParam, teamId],
  );

  function setFilter(nextFilter: UnitFilter) {
    if (nextFilter.query !== filter.query) {
      setQuery(nextFilter.query);
    }
    if (
      nextFilter.statuses !== filter.statuses ||
      nextFilter.teamId !== filter.teamId
    ) {
      updateParams({
        status: nextFilter.statuses.join(' '),
        team: nextFilter.teamId,
      });
    }
  }

  return [filter, setFilter] as const;
}
