import { MINUTE_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import type { Unsubscribe } from '../event-emitter';
import type { ShiftClock } from './records/shift-clock';
import type { DevicePosition, LocationService } from './sharing-services';

const CACHED_POSITION_WINDOW_MS = 10 * SECOND_MS;
const RESTART_TIMEOUT_MS = MINUTE_MS;
const SIGNAL_TIMEOUT_MS = 3 * MINUTE_MS;

export type SignalState = 'searching' | 'receiving' | 'lost';

interface PositionWatchOptions {
  location: LocationService;
  clock: ShiftClock;
  onPosition: (position: DevicePosition) => void;
  onError: () => void;
}

/** A location watch that discards cached positions and restarts after RESTART_TIMEOUT_MS without a position. */
export function createPositionWatch({
  location,
  clock,
  onPosition,
  onError,
}: PositionWatchOptions) {
  let clearWatch: Unsubscribe | null = null;
  let enabledAtMs = 0;
  let restartAtMs = 0;
  let lastPositionAtMs: number | null = null;

  function restartWatch(): void {
    const startDeviceTimeMs = Date.now();
    const startedAtMs = clock.getTimeMs();

    function handlePosition(position: DevicePosition): void {
      const timeMs = clock.getTimeMs();
      // A cached position can predate the shift. The check ends after a few seconds,
      // because every position looks old to a device whose clock is ahead.
      const isCached =
        position.measuredAtMs < startDeviceTimeMs &&
        timeMs - startedAtMs < CACHED_POSITION_WINDOW_MS;
      if (!isCached) {
        lastPositionAtMs = timeMs;
        restartAtMs = timeMs + RESTART_TIMEOUT_MS;
        onPosition(position);
      }
    }

    restartAtMs = startedAtMs + RESTART_TIMEOUT_MS;
    clearWatch?.();
    clearWatch = location.watchPosition(handlePosition, onError);
  }

  function ensureWatching(): void {
    if (!clearWatch) {
      enabledAtMs = clock.getTimeMs();
      restartWatch();
    } else if (clock.getTimeMs() >= restartAtMs) {
      restartWatch();
    }
  }

  function stopWatching(): void {
    clearWatch?.();
    clearWatch = null;
    lastPositionAtMs = null;
  }

  function getSignalState(): SignalState {
    const idleTimeMs = clock.getTimeMs() - (lastPositionAtMs ?? enabledAtMs);
    if (clearWatch && idleTimeMs >= SIGNAL_TIMEOUT_MS) {
      return 'lost';
    }
    return lastPositionAtMs === null ? 'searching' : 'receiving';
  }

  return {
    ensureWatching,
    stopWatching,
    getSignalState,
    isWatching: () => clearWatch !== null,
  };
}
