import type { Unsubscribe } from '../event-emitter';

/** The screen that a press on an alert opens. */
export type AlertTarget =
  | { type: 'conversation'; userId: string }
  | { type: 'task'; taskId: string }
  | { type: 'myDay' };

export interface AlertContent {
  /** A second alert with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The translated name of the alert channel in the Android settings. */
  channelName: string;
  target: AlertTarget;
}

export interface SharingNoticeContent {
  title: string;
  body: string;
  stopLabel: string;
  channelName: string;
}

export interface NotificationService {
  showAlert(alert: AlertContent): Promise<void>;
  /** The system shows the alert at `timeMs`, also when the app is not running. */
  scheduleAlert(alert: AlertContent, timeMs: number): Promise<void>;
  /** Removes a shown or scheduled alert. */
  cancelAlert(id: string): Promise<void>;
  /** A press that had no listener, such as the one that launched the app, goes to the next listener. */
  onAlertPress(listener: (target: AlertTarget) => void): Unsubscribe;
  /** Keeps the app running in the background. Rejects when the system refuses. */
  showSharingNotice(notice: SharingNoticeContent): Promise<void>;
  hideSharingNotice(): Promise<void>;
  onSharingNoticeStop(listener: () => void): Unsubscribe;
}
