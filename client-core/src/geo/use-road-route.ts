import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientFailure, toApiFailure } from '../api/api-failure';
import { getFailureMessage } from '../api/failure-message';
import { useGetRoadRouteQuery, type RoadRoute } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { decodePolyline, roundPoint, type Point } from './points';

export interface DecodedRoute {
  distanceM: number;
  durationS: number;
  points: Point[];
}

export interface RoadRouteLookup {
  /** The previous route stays while `isLoading`. */
  route: DecodedRoute | null;
  /** Such as "1.5 km by road · about 4 min". */
  summary: string | null;
  isLoading: boolean;
  errorMessage: string | null;
  /** False when the server has answered that there is no route. */
  canRetry: boolean;
  retry: () => void;
}

function toRouteQuery(from: Point, to: Point) {
  const { lat: fromLat, lon: fromLon } = roundPoint(from);
  const { lat: toLat, lon: toLon } = roundPoint(to);
  return { fromLat, fromLon, toLat, toLon };
}

export function decodeRoute({
  polyline,
  ...estimate
}: RoadRoute): DecodedRoute {
  return { ...estimate, points: decodePolyline(polyline) };
}

/** Looks up the quickest route by car once both points are known. */
export function useRoadRoute(
  from: Point | null | undefined,
  to: Point | null | undefined,
): RoadRouteLookup {
  const { t } = useTranslation();
  const { formatDistance, formatApproximateDuration } = useFormatters();
  const { data, error, isFetching, refetch } = useGetRoadRouteQuery(
    from && to ? toRouteQuery(from, to) : skipToken,
  );
  const encodedRoute = from && to && !error ? data : undefined;
  const route = useMemo(
    () => (encodedRoute ? decodeRoute(encodedRoute) : null),
    [encodedRoute],
  );
  const failure = error && !isFetching ? toApiFailure(error) : null;

  return {
    route,
    summary:
      route &&
      t('geo.routeSummary', {
        distance: formatDistance(route.distanceM),
        duration: formatApproximateDuration(route.durationS),
      }),
    isLoading: isFetching,
    errorMessage: failure && getFailureMessage(t, failure),
    canRetry: failure !== null && isTransientFailure(failure),
    retry: () => void refetch(),
  };
}
