import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { api } from '../api/generated-api';
import { MINUTE_MS } from '../format/durations';
import { useServerTimeMs } from '../hooks/use-server-time';
import { useLoggedQuery } from '../privacy/use-logged-query';
import { decodeTrack } from './decoded-track';
import type { HistoryRange } from './history-range';

/**
 * Loads a unit's track, and reloads it each minute while `range` has not ended.
 * `data` is undefined until it has loaded, and null for a range without fixes.
 */
export function useTrackQuery(
  unitId: string | null | undefined,
  range: HistoryRange,
) {
  const isOngoing = Date.parse(range.to) > useServerTimeMs(MINUTE_MS);
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } =
    useLoggedQuery(
      api.endpoints.getTrack,
      unitId ? { id: unitId, ...range } : skipToken,
      isOngoing ? MINUTE_MS : 0,
    );
  const data = useMemo(
    () => currentData && decodeTrack(currentData),
    [currentData],
  );
  return { data, isOngoing, error, isFetching, fulfilledTimeStamp, refetch };
}
