import { addListener, freeze, removeListener } from '@reduxjs/toolkit';
import { api, type Unit } from '../api/generated-api';
import { SECOND_MS } from '../format/durations';
import { selectClockOffsetMs } from '../realtime/connection-slice';
import type { SharedThunk } from '../store/shared-store';
import { expireUnits, mergeUnitUpdates } from './unit-cache';
import { selectUnitIndex, selectUnitListQuery } from './unit-selectors';

/** Limits the store to five unit updates a second, however many events arrive. */
export const FLUSH_DELAY_MS = 200;
const EXPIRY_INTERVAL_MS = 2 * SECOND_MS;

/** Replaces the cached list, if there is one, with the result of `getNextUnits`. */
function updateCachedUnits(
  getNextUnits: (units: Unit[], serverTimeMs: number) => Unit[],
): SharedThunk<void> {
  return (dispatch, getState) => {
    const { data: units } = selectUnitListQuery(getState());
    const serverTimeMs = Date.now() + selectClockOffsetMs(getState());
    const nextUnits = units && getNextUnits(units, serverTimeMs);
    if (nextUnits !== units) {
      // Immer would visit every unit of a list that is not frozen.
      dispatch(
        api.util.updateQueryData('listUnits', undefined, () =>
          freeze(nextUnits),
        ),
      );
    }
  };
}

/** Keeps the cached `listUnits` response current. Returns the function that stops it. */
export function startUnitUpdates(): SharedThunk<() => void> {
  return (dispatch, getState, { socketClient }) => {
    const updatesById = new Map<string, Unit>();
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    function discardAppliedUpdates() {
      for (const { id, archivedAt } of updatesById.values()) {
        // An archived unit stays, so that an older event that arrives late cannot restore it.
        if (archivedAt === null) {
          updatesById.delete(id);
        }
      }
    }

    function flushUpdates() {
      clearTimeout(flushTimer);
      flushTimer = undefined;
      const { unitIndexesById } = selectUnitIndex(getState());
      dispatch(
        updateCachedUnits((units, serverTimeMs) =>
          mergeUnitUpdates(
            units,
            unitIndexesById,
            expireUnits([...updatesById.values()], serverTimeMs),
          ),
        ),
      );
      if (!selectUnitListQuery(getState()).isLoading) {
        discardAppliedUpdates();
      }
    }

    // A list can be older than the updates that arrived while it was in flight.
    const listListener = {
      matcher: api.endpoints.listUnits.matchFulfilled,
      effect: flushUpdates,
    };
    dispatch(addListener(listListener));

    const unsubscribe = socketClient.onEvent('unit:update', ({ units }) => {
      for (const unit of units) {
        const queuedUnit = updatesById.get(unit.id);
        if (!queuedUnit || unit.version >= queuedUnit.version) {
          updatesById.set(unit.id, unit);
        }
      }
      flushTimer ??= setTimeout(flushUpdates, FLUSH_DELAY_MS);
    });
    const expiryTimer = setInterval(
      () => dispatch(updateCachedUnits(expireUnits)),
      EXPIRY_INTERVAL_MS,
    );
    // A list restored from storage can hold units that went offline since.
    dispatch(updateCachedUnits(expireUnits));

    return () => {
      unsubscribe();
      dispatch(removeListener(listListener));
      clearInterval(expiryTimer);
      clearTimeout(flushTimer);
    };
  };
}
