import {
  SHIFT_REMINDER_DELAY_MS,
  type AutomaticEndReason,
} from '../../services/sharing/records/shift-log';
import type { SharingSnapshot } from '../../services/sharing/sharing-snapshot';
import { hasLocationPermission } from '../../services/sharing/sharing-state';

/** A condition that limits what is shared. The sharing card shows the first one. */
export type SharingLimit =
  | 'locationServicesOff'
  | 'locationDenied'
  | 'locationWithdrawn'
  | 'foregroundOnly'
  | 'noticeHidden'
  | 'approximate';

type SharingAdvisory =
  | AutomaticEndReason
  | 'noSignal'
  | 'interrupted'
  | 'droppedFixes'
  | 'longShift'
  | 'alertsOff'
  | 'batteryOptimized';

export type SharingIssue = SharingLimit | SharingAdvisory;

function listActiveKeys<Key extends string>(
  conditions: [Key, boolean][],
): Key[] {
  return conditions.filter(([, isActive]) => isActive).map(([key]) => key);
}

/** Returns the limits, most severe first. */
export function findSharingLimits({
  state,
  permissions,
  hasNoticeFailed,
}: SharingSnapshot): SharingLimit[] {
  if (!permissions) {
    return [];
  }
  if (!permissions.isLocationServiceEnabled) {
    return ['locationServicesOff'];
  }
  if (!hasLocationPermission(permissions)) {
    return listActiveKeys([
      ['locationWithdrawn', state !== 'offShift'],
      [
        'locationDenied',
        state === 'offShift' && permissions.location === 'denied',
      ],
    ]);
  }
  const isForegroundOnly = permissions.location === 'whileInUse';
  const isNoticeHidden = hasNoticeFailed || !permissions.canShowSharingNotice;
  return listActiveKeys([
    ['foregroundOnly', isForegroundOnly],
    ['noticeHidden', isNoticeHidden && !isForegroundOnly],
    ['approximate', !permissions.isLocationPrecise],
  ]);
}

export function findSharingAdvisories(
  snapshot: SharingSnapshot,
  nowMs: number,
): SharingAdvisory[] {
  const { permissions } = snapshot;
  const shift = snapshot.shifts.at(-1);
  if (!shift || !permissions) {
    return [];
  }
  const isOnShift = shift.endedAt === null;
  const shiftAgeMs = nowMs - Date.parse(shift.startedAt);
  const advisories = listActiveKeys<SharingAdvisory>([
    ['noSignal', snapshot.signalState === 'lost'],
    ['interrupted', snapshot.wasInterrupted],
    ['droppedFixes', snapshot.droppedFixCount > 0],
    ['longShift', isOnShift && shiftAgeMs >= SHIFT_REMINDER_DELAY_MS],
    // Where the notice depends on notifications, the limit noticeHidden covers this.
    [
      'alertsOff',
      !permissions.areNotificationsEnabled && permissions.canShowSharingNotice,
    ],
    ['batteryOptimized', isOnShift && permissions.isBatteryOptimized],
  ]);
  return shift.automaticEndReason
    ? [shift.automaticEndReason, ...advisories]
    : advisories;
}
