import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { api, type Unit } from '../api/generated-api';
import type { SharedState } from '../store/shared-store';
import { matchesTeam } from '../teams/team-members';
import type { UnitFilter } from './unit-filter';
import { createUnitIndexer, searchUnitIndex } from './unit-index';
import { countStatuses } from './unit-status';

const NO_UNITS: Unit[] = [];

export const selectUnitListQuery = api.endpoints.listUnits.select();

function selectUnits(state: SharedState): Unit[] {
  return selectUnitListQuery(state).data ?? NO_UNITS;
}

export const selectUnitIndex = createSelector(
  [selectUnits],
  createUnitIndexer(),
);

export function selectUnit(
  state: SharedState,
  unitId: string,
): Unit | undefined {
  const unitIndex = selectUnitIndex(state).unitIndexesById.get(unitId);
  return unitIndex === undefined ? undefined : selectUnits(state)[unitIndex];
}

export function selectHasMappedUnits(state: SharedState): boolean {
  return selectUnits(state).some(({ position }) => position !== null);
}

const selectMatchingIndexes = createSelector(
  [selectUnitIndex, (_state: SharedState, filter: UnitFilter) => filter.query],
  searchUnitIndex,
  // The default cache would keep the result of every query ever typed.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 8 } },
);

/** Applies every part of the filter except the statuses. */
const selectMatchingUnits = createSelector(
  [
    selectUnits,
    selectMatchingIndexes,
    (_state: SharedState, filter: UnitFilter) => filter.teamId,
  ],
  (units, unitIndexes, teamId) =>
    unitIndexes
      .map(index => units[index])
      .filter(
        (unit): unit is Unit => unit !== undefined && matchesTeam(unit, teamId),
      ),
);

/** Returns the units that match the filter, in name order. */
export const selectFilteredUnits = createSelector(
  [
    selectMatchingUnits,
    (_state: SharedState, filter: UnitFilter) => filter.statuses,
  ],
  (units, statuses) =>
    statuses.length === 0
      ? units
      : units.filter(({ status }) => statuses.includes(status)),
);

export const selectFilteredUnitIds = createSelector(
  [selectFilteredUnits],
  units => units.map(({ id }) => id),
);

export const selectUnmappedUnitIds = createSelector(
  [selectFilteredUnits],
  units =>
    units.filter(({ position }) => position === null).map(({ id }) => id),
);

export const selectStatusCounts = createSelector(
  [selectMatchingUnits],
  countStatuses,
);
