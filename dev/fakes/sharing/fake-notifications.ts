import {
  createBufferedEventEmitter,
  createEventEmitter,
  type Unsubscribe,
} from '../../../src/services/event-emitter';
import type {
  AlertContent,
  AlertTarget,
  NotificationService,
  SharingNoticeContent,
} from '../../../src/services/notifications/notification-service';

export interface FakeNotificationState {
  alerts: AlertContent[];
  scheduledAlerts: (AlertContent & { timeMs: number })[];
  sharingNotice: SharingNoticeContent | null;
}

export interface FakeNotifications extends NotificationService {
  getState: () => FakeNotificationState;
  subscribe: (listener: () => void) => Unsubscribe;
  pressAlert(alert: Pick<AlertContent, 'id' | 'target'>): void;
  pressSharingNoticeStop(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const changes = createEventEmitter();
  const alertPresses = createBufferedEventEmitter<AlertTarget>();
  const stopPresses = createBufferedEventEmitter();
  let state: FakeNotificationState = {
    alerts: [],
    scheduledAlerts: [],
    sharingNotice: null,
  };

  function updateState(stateChanges: Partial<FakeNotificationState>): void {
    state = { ...state, ...stateChanges };
    changes.emit();
  }

  function removeAlert(id: string): void {
    updateState({
      alerts: state.alerts.filter(alert => alert.id !== id),
      scheduledAlerts: state.scheduledAlerts.filter(alert => alert.id !== id),
    });
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    onAlertPress: alertPresses.subscribe,
    onSharingNoticeStop: stopPresses.subscribe,
    pressSharingNoticeStop: stopPresses.emit,
    pressAlert({ id, target }) {
      removeAlert(id);
      alertPresses.emit(target);
    },
    showAlert(alert) {
      removeAlert(alert.id);
      updateState({ alerts: [...state.alerts, alert] });
      return Promise.resolve();
    },
    scheduleAlert(alert, timeMs) {
      removeAlert(alert.id);
      updateState({
        scheduledAlerts: [...state.scheduledAlerts, { ...alert, timeMs }],
      });
      return Promise.resolve();
    },
    cancelAlert(id) {
      removeAlert(id);
      return Promise.resolve();
    },
    showSharingNotice(sharingNotice) {
      updateState({ sharingNotice });
      return Promise.resolve();
    },
    hideSharingNotice() {
      updateState({ sharingNotice: null });
      return Promise.resolve();
    },
  };
}
