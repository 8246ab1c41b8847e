import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { SharingNoticeContent } from '../../services/notifications/notification-service';
import { toNotificationData } from './alert-target';
import {
  ANDROID_NOTIFICATION_DEFAULTS,
  areNotificationsEnabled,
  SHARING_CHANNEL_ID,
} from './notification-settings';

export const SHARING_NOTICE_ID = 'sharing-notice';
export const STOP_ACTION_ID = 'stop-shift';

function getCommonFields({ title, body }: SharingNoticeContent) {
  const data = toNotificationData({ type: 'myDay' });
  return { id: SHARING_NOTICE_ID, title, body, data };
}

async function displayAndroidNotice(
  notice: SharingNoticeContent,
): Promise<void> {
  // A channel below DEFAULT importance can be absent from the status bar and lock screen.
  await notifee.createChannel({
    id: SHARING_CHANNEL_ID,
    name: notice.channelName,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    ...getCommonFields(notice),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: SHARING_CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.SERVICE,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [
        { title: notice.stopLabel, pressAction: { id: STOP_ACTION_ID } },
      ],
    },
  });
}

/** Complements the system's location indicator, which has no Stop action. */
async function displayIosNotice(notice: SharingNoticeContent): Promise<void> {
  if (!(await areNotificationsEnabled())) {
    return;
  }
  await notifee.setNotificationCategories([
    {
      id: SHARING_CHANNEL_ID,
      actions: [{ id: STOP_ACTION_ID, title: notice.stopLabel }],
    },
  ]);
  await notifee.displayNotification({
    ...getCommonFields(notice),
    ios: {
      categoryId: SHARING_CHANNEL_ID,
      foregroundPresentationOptions: { banner: false, list: true },
    },
  });
}

export function createSharingNotice() {
  const isAndroid = Platform.OS === 'android';
  let currentNotice: SharingNoticeContent | null = null;
  let finishServiceTask: (() => void) | null = null;

  // Android runs JavaScript timers in the background only while this promise is pending.
  notifee.registerForegroundService(async () => {
    if (currentNotice) {
      await new Promise<void>(resolve => {
        finishServiceTask = resolve;
      });
    }
  });

  async function showNotice(notice: SharingNoticeContent): Promise<void> {
    currentNotice = notice;
    await (isAndroid ? displayAndroidNotice(notice) : displayIosNotice(notice));
  }

  async function hideNotice(): Promise<void> {
    if (currentNotice) {
      currentNotice = null;
      finishServiceTask?.();
      await notifee.stopForegroundService();
    }
    await notifee.cancelNotification(SHARING_NOTICE_ID);
  }

  /** The service continues when the user blocks its notification or, from Android 14, dismisses it. */
  async function restoreNotice(): Promise<void> {
    if (isAndroid && currentNotice) {
      await displayAndroidNotice(currentNotice);
    }
  }

  return { showNotice, hideNotice, restoreNotice };
}
