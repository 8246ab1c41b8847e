import { measureClockOffsetMs } from '@crewlight/client-core/api/clock-offset';
import type { HttpClient } from '@crewlight/client-core/api/http-client';
import {
  DRIFT_TOLERANCE_MS,
  findJumps,
  subtractJumps,
} from '../records/clock-jumps';
import type { LocalShift } from '../records/shift-log';
import type { UserRecords } from '../records/user-records';

/**
 * Compares the shift clock with the server's. The first result becomes the
 * offset of `shift`, and a later difference becomes its jumps. Stores nothing
 * when the app was suspended during the request.
 */
export async function syncShiftClock(
  httpClient: HttpClient,
  { clock, shiftLog }: UserRecords,
  shift: LocalShift,
): Promise<void> {
  const startTimeMs = clock.getTimeMs();
  const offsetMs = await measureClockOffsetMs(httpClient, clock.getTimeMs);
  const timeMs = clock.getTimeMs();
  if (timeMs - startTimeMs > DRIFT_TOLERANCE_MS) {
    return;
  }

  if (shift.clockOffsetMs === null) {
    shiftLog.updateShift(shift.id, { clockOffsetMs: offsetMs });
  } else {
    const expectedServerTimeMs =
      subtractJumps(timeMs, shift.clockJumps) + shift.clockOffsetMs;
    const driftMs = expectedServerTimeMs - (timeMs + offsetMs);
    shiftLog.recordClockJumps(shift.id, findJumps(clock.listGaps(), driftMs));
  }
  clock.clearGaps();
}
