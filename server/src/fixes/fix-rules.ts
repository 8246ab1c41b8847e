import { DAY_MS, MINUTE_MS } from '../clock.ts';

/** A fix with a larger accuracy radius is approximate: stored, but not drawn. */
export const MAX_DRAWN_ACCURACY_M = 500;

/** A higher speed between two fixes is a positioning error. */
export const MAX_PLAUSIBLE_SPEED_KMH = 250;

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_FIX_AGE_MS = 90 * DAY_MS;

export function isApproximate({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > MAX_DRAWN_ACCURACY_M;
}

export function isInFuture(time: Date, now: Date): boolean {
  return time.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS;
}

export function isTooOld(time: Date, now: Date): boolean {
  return now.getTime() - time.getTime() > MAX_FIX_AGE_MS;
}
