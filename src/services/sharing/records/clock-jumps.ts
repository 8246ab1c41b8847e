import { MINUTE_MS } from '@crewlight/client-core/format/durations';

/** Above the error of an offset measurement, and below the 5 minutes that the server tolerates. */
export const DRIFT_TOLERANCE_MS = MINUTE_MS;

/**
 * An interval of the shift clock that `performance.now` does not account for.
 * Only the server can tell whether the phone slept or its clock was changed.
 */
export interface ClockGap {
  startMs: number;
  durationMs: number;
}

/** At `startMs`, the shift clock advanced by `sizeMs` more than the server's. Negative when it fell behind. */
export interface ClockJump {
  startMs: number;
  sizeMs: number;
}

/** Returns what the shift clock would have read at `timeMs` without `jumps`. */
export function subtractJumps(timeMs: number, jumps: ClockJump[]): number {
  return jumps
    .filter(({ startMs }) => startMs <= timeMs)
    .reduce(
      (resultMs, { startMs, sizeMs }) =>
        resultMs - Math.min(sizeMs, timeMs - startMs),
      timeMs,
    );
}

/** The inverse of `subtractJumps`. `jumps` must be oldest first. */
export function addJumps(timeMs: number, jumps: ClockJump[]): number {
  return jumps.reduce(
    (resultMs, { startMs, sizeMs }) =>
      startMs <= resultMs ? resultMs + sizeMs : resultMs,
    timeMs,
  );
}

/** Attributes `driftMs` to the gaps whose duration matches it best. Returns the jumps oldest first. */
export function findJumps(gaps: ClockGap[], driftMs: number): ClockJump[] {
  const getMismatchMs = (gap: ClockGap) => Math.abs(gap.durationMs - driftMs);
  const rankedGaps = [...gaps].sort(
    (first, second) => getMismatchMs(first) - getMismatchMs(second),
  );
  const jumps: ClockJump[] = [];
  let remainingMs = driftMs;
  for (const { startMs, durationMs } of rankedGaps) {
    if (Math.abs(remainingMs) <= DRIFT_TOLERANCE_MS) {
      break;
    }
    const sizeMs = Math.min(remainingMs, durationMs);
    jumps.push({ startMs, sizeMs });
    remainingMs -= sizeMs;
  }
  return jumps.sort((first, second) => first.startMs - second.startMs);
}
