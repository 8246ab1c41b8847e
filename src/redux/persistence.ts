import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { AppServices } from '../services/app-services';
import type { RootState } from './root-reducer';

/** Live positions change the API cache several times a second. */
const WRITE_INTERVAL_MS = 500;
/** Bounds the cost of a write after the user has opened many histories. */
const MAX_PERSISTED_RESPONSE_COUNT = 40;

type ApiState = RootState['api'];

/** Keeps the most recent responses, without request state and without mutations. */
function getPersistedApiState({ queries, provided }: ApiState) {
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
  return { queries: Object.fromEntries(entries), provided };
}

export function createPersistConfig({
  keyValueStorage,
  crashReporter,
}: Pick<
  AppServices,
  'keyValueStorage' | 'crashReporter'
>): PersistConfig<RootState> {
  return {
    key: 'root',
    version: 1,
    storage: {
      getItem: key => Promise.resolve(keyValueStorage.getItem(key)),
      setItem: (key, value: string) =>
        Promise.resolve(keyValueStorage.setItem(key, value)),
      removeItem: key => Promise.resolve(keyValueStorage.removeItem(key)),
    },
    throttle: WRITE_INTERVAL_MS,
    // Reads are synchronous, so rehydration needs no timeout.
    timeout: 0,
    blacklist: ['connection'] satisfies (keyof RootState)[],
    transforms: [
      createTransform(getPersistedApiState, null, { whitelist: ['api'] }),
    ],
    stateReconciler: autoMergeLevel2,
    writeFailHandler: crashReporter.recordError,
  };
}
