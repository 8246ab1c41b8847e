import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import type { Fix } from '../fixes/fix-schemas.ts';
import type { UnitStatus } from './unit-schemas.ts';

export const OFFLINE_THRESHOLD_MS = 10 * MINUTE_MS;
const MIN_MOVING_SPEED_KMH = 5;

type StatusFix = Pick<Fix, 'recordedAt' | 'speedKmh'>;

export function getOfflineTime(lastFix: StatusFix): Date {
  return addMilliseconds(lastFix.recordedAt, OFFLINE_THRESHOLD_MS);
}

export function getUnitStatus(
  lastFix: StatusFix | null,
  now: Date,
): UnitStatus {
  if (!lastFix) {
    return 'noFix';
  }
  if (now > getOfflineTime(lastFix)) {
    return 'offline';
  }
  return (lastFix.speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH ? 'moving' : 'stopped';
}
