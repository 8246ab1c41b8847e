import { useCallback, useEffect } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { api, useListUnitsQuery, type Unit } from '../api/generated-api';
import { useLoggedQuery } from '../privacy/use-logged-query';
import { useSharedSelector, type SharedState } from '../store/shared-store';
import type { UnitFilter } from './unit-filter';
import {
  selectFilteredUnitIds,
  selectFilteredUnits,
  selectStatusCounts,
  selectUnit,
  selectUnmappedUnitIds,
} from './unit-selectors';

/**
 * Loads the unit list that the other hooks here read. `data` is only the number
 * of units, so that position updates do not re-render the caller.
 */
export function useUnitCountQuery() {
  return useListUnitsQuery(undefined, {
    selectFromResult: ({ data, error, isFetching, fulfilledTimeStamp }) => ({
      data: data?.length,
      error,
      isFetching,
      fulfilledTimeStamp,
    }),
  });
}

/** Re-renders only when this unit changes. */
export function useUnit(unitId: string | null | undefined): Unit | undefined {
  return useSharedSelector(state =>
    unitId ? selectUnit(state, unitId) : undefined,
  );
}

/** For a unit's detail view: the request is what tells the employee who looked. `data` is live. */
export function useUnitDetailQuery(unitId: string) {
  const listQuery = useUnitCountQuery();
  const liveUnit = useUnit(unitId);
  const query = useLoggedQuery(api.endpoints.getUnit, unitId);

  // A unit that leaves the list was removed, which only its own response shows.
  const isUnlisted = listQuery.data !== undefined && !liveUnit;
  const { refetch, isUninitialized: isSkipped } = query;
  useEffect(() => {
    if (isUnlisted && !isSkipped) {
      void refetch();
    }
  }, [isUnlisted, isSkipped, refetch]);

  return {
    ...query,
    data: liveUnit ?? query.currentData,
    fulfilledTimeStamp:
      query.fulfilledTimeStamp ?? listQuery.fulfilledTimeStamp,
  };
}

/** Returns the ids of the matching units, in name order. */
export function useFilteredUnitIds(filter: UnitFilter): string[] {
  return useSharedSelector(
    state => selectFilteredUnitIds(state, filter),
    shallowEqual,
  );
}

/** Returns the ids of the matching units that have no position to draw. */
export function useUnmappedUnitIds(filter: UnitFilter): string[] {
  return useSharedSelector(
    state => selectUnmappedUnitIds(state, filter),
    shallowEqual,
  );
}

/** Counts the matching units per status, whichever statuses are selected. */
export function useStatusCounts(filter: UnitFilter) {
  return useSharedSelector(
    state => selectStatusCounts(state, filter),
    shallowEqual,
  );
}

/** Returns a function that reads the matching units without subscribing to their updates. */
export function useFilteredUnitsReader(): (filter: UnitFilter) => Unit[] {
  const store = useStore<SharedState>();
  return useCallback(
    filter => selectFilteredUnits(store.getState(), filter),
    [store],
  );
}
