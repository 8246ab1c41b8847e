import { api, type Unit } from '../api/generated-api';
import { SECOND_MS } from '../format/durations';
import { selectClockOffsetMs } from '../realtime/connection-slice';
import type { SharedThunk } from '../store/shared-store';
import { expireUnits, mergeUnitUpdates } from './unit-cache';
import { selectUnitListQuery } from './unit-selectors';

/** Limits the store to five unit updates a second, however many events arrive. */
export const FLUSH_DELAY_MS = 200;
const EXPIRY_INTERVAL_MS = 2 * SECOND_MS;

/** Keeps the cached `listUnits` response current. Returns the function that stops it. */
export function startUnitUpdates(): SharedThunk<() => void> {
  return (dispatch, getState, { socketClient }) => {
    const updatesById = new Map<string, Unit>();
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    function updateCache(units: Unit[]) {
      const serverTimeMs = Date.now() + selectClockOffsetMs(getState());
      const nextUnits = expireUnits(
        mergeUnitUpdates(units, updatesById),
        serverTimeMs,
      );
      if (nextUnits !== units) {
        dispatch(
          api.util.updateQueryData('listUnits', undefined, () => nextUnits),
        );
      }
    }

    function discardAppliedUpdates() {
      for (const { id, archivedAt } of updatesById.values()) {
        // An archived unit stays, so that an older event that arrives late cannot restore it.
        if (archivedAt === null) {
          updatesById.delete(id);
        }
      }
    }

    function flushUpdates() {
      flushTimer = undefined;
      const { data: units, isLoading: isRequestInFlight } =
        selectUnitListQuery(getState());
      if (units) {
        updateCache(units);
      }
      if (isRequestInFlight) {
        // The response can be older than these updates, so they are applied to it too.
        scheduleFlush();
      } else {
        discardAppliedUpdates();
      }
    }

    function scheduleFlush() {
      flushTimer ??= setTimeout(flushUpdates, FLUSH_DELAY_MS);
    }

    const unsubscribe = socketClient.onEvent('unit:update', ({ units }) => {
      for (const unit of units) {
        const queuedUnit = updatesById.get(unit.id);
        if (!queuedUnit || unit.version >= queuedUnit.version) {
          updatesById.set(unit.id, unit);
        }
      }
      scheduleFlush();
    });
    const expiryTimer = setInterval(scheduleFlush, EXPIRY_INTERVAL_MS);
    // A list restored from storage can hold units that went offline since.
    flushUpdates();

    return () => {
      unsubscribe();
      clearInterval(expiryTimer);
      clearTimeout(flushTimer);
    };
  };
}
