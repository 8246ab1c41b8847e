import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Unit } from '../api/generated-api';
import { useSharedSelector } from '../store/shared-store';
import { EMPTY_UNIT_FILTER } from './unit-filter';
import { selectFilteredUnits } from './unit-selectors';

/** Returns ids in name order, so that position updates do not re-render the caller. */
export function useMatchingUnitIds(
  searchText: string,
  predicate: (unit: Unit) => boolean,
): string[] {
  const filter = useMemo(
    () => ({ ...EMPTY_UNIT_FILTER, query: searchText }),
    [searchText],
  );
  return useSharedSelector(
    state =>
      selectFilteredUnits(state, filter)
        .filter(predicate)
        .map(unit => unit.id),
    shallowEqual,
  );
}
