import type { KeyValueStorage } from '../../app-services';
import { createStoredValue } from '../../stored-value';
import { DRIFT_TOLERANCE_MS, type ClockGap } from './clock-jumps';

/** Covers a 16-hour shift in which only background fetch wakes the app. */
const MAX_GAP_COUNT = 100;

/**
 * The one clock of a user's shifts, pauses and fixes. It follows the device's
 * clock but never runs backwards, also across a restart.
 */
export interface ShiftClock {
  getTimeMs: () => number;
  /** Returns a time later than every earlier timestamp, so that events keep their order. */
  createTimestampMs: () => number;
  /** Returns the gaps since `clearGaps`. The device's clock can have changed in any of them. */
  listGaps: () => ClockGap[];
  clearGaps: () => void;
}

export function createShiftClock(
  storage: KeyValueStorage,
  key: string,
): ShiftClock {
  const lastReading = createStoredValue(storage, `${key}:reading`, {
    deviceTimeMs: 0,
    timeMs: 0,
  });
  const lastTimestampMs = createStoredValue(storage, `${key}:timestamp`, 0);
  const gaps = createStoredValue<ClockGap[]>(storage, `${key}:gaps`, []);
  let lastUptimeMs: number | null = null;

  /** Returns the time for which this process was awake since the previous call. */
  function measureAwakeTimeMs(): number {
    const uptimeMs = Math.round(performance.now());
    const awakeTimeMs = uptimeMs - (lastUptimeMs ?? uptimeMs);
    lastUptimeMs = uptimeMs;
    return awakeTimeMs;
  }

  function getTimeMs(): number {
    const reading = lastReading.read();
    const deviceTimeMs = Date.now();
    const elapsedMs = deviceTimeMs - reading.deviceTimeMs;
    const awakeTimeMs = measureAwakeTimeMs();
    let timeMs = reading.timeMs + Math.max(0, elapsedMs);
    if (Math.abs(elapsedMs - awakeTimeMs) > DRIFT_TOLERANCE_MS) {
      const minTimeMs = reading.timeMs + awakeTimeMs;
      timeMs = Math.max(timeMs, minTimeMs);
      const startMs = Math.max(minTimeMs, lastTimestampMs.read() + 1);
      const gap = { startMs, durationMs: Math.max(0, timeMs - startMs) };
      gaps.write([...gaps.read(), gap].slice(-MAX_GAP_COUNT));
    }
    lastReading.write({ deviceTimeMs, timeMs });
    return timeMs;
  }

  function createTimestampMs(): number {
    const timestampMs = Math.max(getTimeMs(), lastTimestampMs.read() + 1);
    lastTimestampMs.write(timestampMs);
    return timestampMs;
  }

  return {
    getTimeMs,
    createTimestampMs,
    listGaps: () => gaps.read(),
    clearGaps: () => gaps.write([]),
  };
}
