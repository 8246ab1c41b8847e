import type { TFunction } from 'i18next';
import type { Alert, AlertKind } from '../api/generated-api';

export const ALERT_KINDS: AlertKind[] = [
  'geofenceEntered',
  'geofenceLeft',
  'unitOffline',
  'lowBattery',
  'taskOverdue',
];

/** Routine alerts are neutral, so that those which need an action stand out. */
export const ALERT_TONES: Record<AlertKind, 'neutral' | 'warning' | 'danger'> =
  {
    geofenceEntered: 'neutral',
    geofenceLeft: 'neutral',
    unitOffline: 'warning',
    lowBattery: 'warning',
    taskOverdue: 'danger',
  };

/** Returns what happened to the alert's unit, such as "Arrived at Depot". */
export function describeAlert(
  t: TFunction,
  { kind, geofenceName, batteryPct, taskTitle }: Alert,
): string {
  return t(`alerts.message.${kind}`, {
    geofenceName: geofenceName ?? '',
    batteryPct: batteryPct ?? '',
    taskTitle: taskTitle ?? '',
  });
}
