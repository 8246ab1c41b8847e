import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { useMemo } from 'react';
import { useUrlParams } from '../hooks/use-url-params';
import { formatPointParam, parsePointParam } from '../map/point-params';

/** The `route` parameter's value until a destination is chosen. */
const NEW_ROUTE = 'new';

/** The selected unit, its route and the point whose popover is open. The functions are stable. */
export function useMapSelection() {
  const [params, updateParams] = useUrlParams();
  const unitId = params.get('unit');
  const actions = useMemo(
    () => ({
      selectUnit: (unit: string | null) =>
        updateParams({ unit, point: null, address: null, route: null }, 'push'),
      selectPoint: (point: Point | null) =>
        updateParams({
          point: point && formatPointParam(point),
          address: null,
        }),
      selectAddress: (result: GeocodeResult) =>
        updateParams({
          point: formatPointParam(result),
          address: result.formattedAddress,
          unit: null,
          route: null,
        }),
      startRoute: () =>
        updateParams({ route: NEW_ROUTE, point: null, address: null }),
      setDestination: (point: Point) =>
        updateParams({ route: formatPointParam(point) }),
      closeRoute: () => updateParams({ route: null }),
    }),
    [updateParams],
  );
  return {
    unitId,
    point: parsePointParam(params.get('point')),
    /** Null unless `point` is a search result. */
    searchedAddress: params.get('address'),
    isRouting: unitId !== null && params.has('route'),
    destination: parsePointParam(params.get('route')),
    ...actions,
  };
}
