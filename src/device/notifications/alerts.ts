import notifee, {
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertContent } from '../../services/notifications/notification-service';
import { toNotificationData } from './alert-target';
import {
  ALERT_CHANNEL_ID,
  ANDROID_NOTIFICATION_DEFAULTS,
  areNotificationsEnabled,
} from './notification-settings';

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

async function createNotification(alert: AlertContent): Promise<Notification> {
  await notifee.createChannel({
    id: ALERT_CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(alert.body);
  return {
    id: alert.id,
    title: escapeText(alert.title),
    body,
    data: toNotificationData(alert.target),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: ALERT_CHANNEL_ID,
      showTimestamp: true,
      // Without this style, Android truncates the body to one line.
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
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
