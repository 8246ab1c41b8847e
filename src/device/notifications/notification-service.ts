import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEventEmitter } from '../../services/event-emitter';
import type {
  AlertTarget,
  NotificationService,
} from '../../services/notifications/notification-service';
import { getAlertTarget } from './alert-target';
import { scheduleAlert, showAlert } from './alerts';
import {
  createSharingNotice,
  SHARING_NOTICE_ID,
  STOP_ACTION_ID,
} from './sharing-notice';

/** The two BLOCKED events also report an unblock, after which Android does not post the notice again. */
function shouldRestoreNotice({ type, detail }: Event): boolean {
  return (
    type === EventType.APP_BLOCKED ||
    type === EventType.CHANNEL_BLOCKED ||
    (type === EventType.DISMISSED &&
      detail.notification?.id === SHARING_NOTICE_ID)
  );
}

/** Must run while the bundle loads, because Android delivers an event by starting a headless task. */
export function createNotificationService(): NotificationService {
  const alertPresses = createBufferedEventEmitter<AlertTarget>();
  const stopPresses = createBufferedEventEmitter();
  const { showNotice, hideNotice, restoreNotice } = createSharingNotice();

  function emitAlertPress(notification: Notification | undefined): void {
    const target = getAlertTarget(notification);
    if (target) {
      alertPresses.emit(target);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitAlertPress(detail.notification);
    } else if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === STOP_ACTION_ID
    ) {
      stopPresses.emit();
    } else if (shouldRestoreNotice({ type, detail })) {
      await restoreNotice();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  // iOS queues the press that launched the app. Android drops it when the activity is already visible.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(launch => emitAlertPress(launch?.notification));
  }

  return {
    showAlert,
    scheduleAlert,
    cancelAlert: id => notifee.cancelNotification(id),
    onAlertPress: alertPresses.subscribe,
    showSharingNotice: showNotice,
    hideSharingNotice: hideNotice,
    onSharingNoticeStop: stopPresses.subscribe,
  };
}
