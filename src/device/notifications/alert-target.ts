import type { Notification } from '@notifee/react-native';
import type { AlertTarget } from '../../services/notifications/notification-service';

export function toNotificationData(target: AlertTarget): Notification['data'] {
  return { target: JSON.stringify(target) };
}

export function getAlertTarget(
  notification: Notification | undefined,
): AlertTarget | null {
  const target = notification?.data?.target;
  return typeof target === 'string'
    ? (JSON.parse(target) as AlertTarget)
    : null;
}
