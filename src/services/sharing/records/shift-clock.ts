import type { KeyValueStorage } from '../../app-services';
import { createStoredValue } from './stored-value';

/**
 * The one clock of a user's shifts, pauses and fixes. It follows the device's
 * clock but never runs backwards, also across a restart.
 */
export interface ShiftClock {
  getTimeMs: () => number;
  /** Returns a time later than every earlier timestamp, so that events keep their order. */
  createTimestampMs: () => number;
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

  function getTimeMs(): number {
    const reading = lastReading.read();
    const deviceTimeMs = Date.now();
    const timeMs =
      reading.timeMs + Math.max(0, deviceTimeMs - reading.deviceTimeMs);
    lastReading.write({ deviceTimeMs, timeMs });
    return timeMs;
  }

  function createTimestampMs(): number {
    const timestampMs = Math.max(getTimeMs(), lastTimestampMs.read() + 1);
    lastTimestampMs.write(timestampMs);
    return timestampMs;
  }

  return { getTimeMs, createTimestampMs };
}
