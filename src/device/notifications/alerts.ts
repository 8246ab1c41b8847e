import notifee, {
  AndroidImportance,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  AlertContent,
  AlertTarget,
} from '../../services/sharing/sharing-services';
import {
  ALERT_CHANNEL_ID,
  ANDROID_NOTIFICATION_DEFAULTS,
  areNotificationsEnabled,
} from './notification-settings';

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function createNotification(alert: AlertContent): Promise<Notification> {
  await notifee.createChannel({
    id: ALERT_CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id: alert.id,
    title: escapeText(alert.title),
    body: escapeText(alert.body),
    data: { target: JSON.stringify(alert.target) },
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: ALERT_CHANNEL_ID },
    ios: { sound: 'default' },
  };
}

export async function showAlert(alert: AlertContent): Promise<void> {
  if (await areNotificationsEnabled()) {
    await notifee.displayNotification(await createNotification(alert));
  }
}

/** Uses WorkManager on Android, which needs no exact-alarm permission. */
export async function scheduleAlert(
  alert: AlertContent,
  timeMs: number,
): Promise<void> {
  if (await areNotificationsEnabled()) {
    await notifee.createTriggerNotification(await createNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
    });
  }
}

export function getAlertTarget(
  notification: Notification | undefined,
): AlertTarget | null {
  const target = notification?.data?.target;
  return typeof target === 'string'
    ? (JSON.parse(target) as AlertTarget)
    : null;
}
