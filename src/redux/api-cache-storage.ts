import {
  isPermanentFailure,
  toApiFailure,
} from '@crewlight/client-core/api/api-failure';
import type { api } from '@crewlight/client-core/api/generated-api';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { KeyValueStorage } from '../services/app-services';
import { createStoredValue } from '../services/stored-value';

/** Bounds the cost of a write after the user has opened many histories. */
const MAX_SAVED_RESPONSE_COUNT = 40;

export type ApiCache = Pick<
  ReturnType<typeof api.reducer>,
  'queries' | 'provided'
>;
type CachedQuery = ApiCache['queries'][string];

function getResponseTimeMs(query: CachedQuery): number {
  return query?.fulfilledTimeStamp ?? 0;
}

/** A query keeps its last response when a refetch is refused, as with 404 after a deletion. */
function isRefused(query: CachedQuery): boolean {
  return (
    query?.error !== undefined && isPermanentFailure(toApiFailure(query.error))
  );
}

/** Returns the newest responses after `minTimeMs`, without the state of a pending or failed refetch. */
function getQueriesToSave(
  queries: ApiCache['queries'],
  minTimeMs: number,
): ApiCache['queries'] {
  const entries = Object.entries(queries)
    .filter(
      ([, query]) => getResponseTimeMs(query) > minTimeMs && !isRefused(query),
    )
    .sort(
      ([, first], [, second]) =>
        getResponseTimeMs(second) - getResponseTimeMs(first),
    )
    // A query without arguments has one entry and backs a main screen, so it is always kept.
    .filter(
      ([, query], index) =>
        index < MAX_SAVED_RESPONSE_COUNT || query?.originalArgs === undefined,
    )
    .map(([key, query]) => [
      key,
      { ...query, status: QueryStatus.fulfilled, error: undefined },
    ]);
  return Object.fromEntries(entries) as ApiCache['queries'];
}

/**
 * Keeps responses for an offline restart. redux-persist is not used, because it
 * writes after every change, and live positions change the cache continuously.
 */
export function createApiCacheStorage(storage: KeyValueStorage) {
  const storedCache = createStoredValue<ApiCache | null>(
    storage,
    'apiCache',
    null,
  );
  let savedQueries: ApiCache['queries'] | null = null;
  let purgedAtMs = 0;

  function saveCache({ queries, provided }: ApiCache): void {
    if (queries !== savedQueries) {
      storedCache.write({
        queries: getQueriesToSave(queries, purgedAtMs),
        provided,
      });
      savedQueries = queries;
    }
  }

  /** Removes the saved cache, and excludes the responses received so far from later saves. */
  function purgeCache(): void {
    purgedAtMs = Date.now();
    storedCache.write(null);
  }

  return { loadCache: () => storedCache.read(), saveCache, purgeCache };
}
