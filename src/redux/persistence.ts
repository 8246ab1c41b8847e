import { api } from '@crewlight/client-core/api/generated-api';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, persistReducer } from 'redux-persist';
import type { AppServices } from '../services/app-services';

/** Live positions change the API cache several times a second, and each write serializes all of it. */
const API_CACHE_WRITE_INTERVAL_MS = 5_000;
/** Bounds the cost of a write after the user has opened many histories. */
const MAX_PERSISTED_RESPONSE_COUNT = 40;

type ApiState = ReturnType<typeof api.reducer>;

/** Keeps the most recent responses, without the state of a pending or failed refetch. */
function getPersistedQueries(queries: ApiState['queries']) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    )
    // A query without arguments has one entry and backs a main screen, so it is always kept.
    .filter(
      ([, query], index) =>
        index < MAX_PERSISTED_RESPONSE_COUNT ||
        query?.originalArgs === undefined,
    )
    .map(
      ([key, query]) =>
        [
          key,
          { ...query, status: QueryStatus.fulfilled, error: undefined },
        ] as const,
    );
  return Object.fromEntries(entries);
}

/** Returns the redux-persist options that save to the key-value storage under `key`. */
export function createStorageConfig(
  key: string,
  { keyValueStorage, crashReporter }: AppServices,
) {
  return {
    key,
    storage: {
      getItem: (itemKey: string) =>
        Promise.resolve(keyValueStorage.getItem(itemKey)),
      setItem: (itemKey: string, value: string) =>
        Promise.resolve(keyValueStorage.setItem(itemKey, value)),
      removeItem: (itemKey: string) =>
        Promise.resolve(keyValueStorage.removeItem(itemKey)),
    },
    // Reads are synchronous, so rehydration needs no timeout.
    timeout: 0,
    writeFailHandler: crashReporter.recordError,
  };
}

/** Persists cached responses, so that screens have data after an offline restart. */
export function createPersistedApiReducer(services: AppServices) {
  return persistReducer<ApiState>(
    {
      ...createStorageConfig(api.reducerPath, services),
      throttle: API_CACHE_WRITE_INTERVAL_MS,
      whitelist: ['queries', 'provided'],
      transforms: [
        createTransform(getPersistedQueries, null, { whitelist: ['queries'] }),
      ],
    },
    api.reducer,
  );
}
