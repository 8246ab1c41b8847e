import type { UnitStatus } from '../api/generated-api';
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
