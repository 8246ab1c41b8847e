import type { Point } from '@crewlight/client-core/geo/points';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { UNIT_STATUSES } from '@crewlight/client-core/units/unit-status';
import { useMemo } from 'react';
import { useUrlParams } from '../hooks/use-url-params';
import { useUrlText } from '../hooks/use-url-text';
import { formatPointParam, parsePointParam } from '../map/point-params';

/** The `route` parameter's value until a destination is chosen. */
const NEW_ROUTE = 'new';

export function useUrlUnitFilter() {
  const [params, updateParams] = useUrlParams();
  const [query, setQuery] = useUrlText('search');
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

/** The selected unit, its route and the point whose popover is open. The functions are stable. */
export function useMapSelection() {
  const [params, updateParams] = useUrlParams();
  const unitId = params.get('unit');
  const actions = useMemo(
    () => ({
      selectUnit: (unit: string | null) =>
        updateParams({ unit, point: null, route: null }, 'push'),
      selectPoint: (point: Point | null) =>
        updateParams({ point: point && formatPointParam(point) }),
      startRoute: () => updateParams({ route: NEW_ROUTE, point: null }),
      setDestination: (point: Point) =>
        updateParams({ route: formatPointParam(point) }),
      closeRoute: () => updateParams({ route: null }),
    }),
    [updateParams],
  );
  return {
    unitId,
    point: parsePointParam(params.get('point')),
    isRouting: unitId !== null && params.has('route'),
    destination: parsePointParam(params.get('route')),
    ...actions,
  };
}
