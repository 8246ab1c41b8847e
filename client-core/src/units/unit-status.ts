import type { Unit, UnitStatus } from '../api/generated-api';
import type { ColorName } from '../theme/tokens';

export const UNIT_STATUSES: readonly UnitStatus[] = [
  'moving',
  'stopped',
  'offline',
  'noFix',
];

export const STATUS_COLORS: Record<UnitStatus, ColorName> = {
  moving: 'statusMoving',
  stopped: 'statusStopped',
  offline: 'statusOffline',
  noFix: 'statusNoFix',
};

export type StatusCounts = Record<UnitStatus, number>;

export function countStatuses(units: readonly Unit[]): StatusCounts {
  const counts: StatusCounts = { moving: 0, stopped: 0, offline: 0, noFix: 0 };
  for (const { status } of units) {
    counts[status] += 1;
  }
  return counts;
}
