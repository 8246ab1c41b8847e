import type { AlertContent } from '../notifications/notification-service';
import { addJumps } from './records/clock-jumps';
import {
  SHIFT_REMINDER_DELAY_MS,
  type AutomaticEndReason,
  type LocalShift,
} from './records/shift-log';
import type { UserRecords } from './records/user-records';
import type { SharingDependencies } from './sharing-dependencies';

const REMINDER_ALERT_ID = 'shift-reminder';
const INTERRUPTION_ALERT_ID = 'shift-interruption';
const END_ALERT_ID = 'shift-end';

function getReminderTimeMs({ startedAtMs, clockJumps }: LocalShift): number {
  return addJumps(startedAtMs + SHIFT_REMINDER_DELAY_MS, clockJumps);
}

/** The alerts about a shift: its 12-hour reminder, an interruption and an automatic end. */
export function createShiftAlerts(
  { services: { notifications }, t }: SharingDependencies,
  { clock, shiftLog }: UserRecords,
) {
  let wasOnShift = shiftLog.getOpenShift() !== null;
  let wasInterrupted: boolean | undefined;
  let scheduledReminderTimeMs: number | null = null;

  function createAlert(
    id: string,
    topic: 'longShift' | 'stopped' | AutomaticEndReason,
  ): AlertContent {
    return {
      id,
      title: t(`sharing.issues.${topic}.title`),
      body: t(`sharing.issues.${topic}.description`),
      channelName: t('sharing.alertChannelName'),
      target: { type: 'myDay' },
    };
  }

  async function scheduleReminder(reminderTimeMs: number): Promise<void> {
    const delayMs = reminderTimeMs - clock.getTimeMs();
    if (delayMs > 0) {
      const alert = createAlert(REMINDER_ALERT_ID, 'longShift');
      await notifications.scheduleAlert(alert, Date.now() + delayMs);
    }
  }

  async function announceShiftEnd(): Promise<void> {
    const reason = shiftLog.getLatestShift()?.automaticEndReason;
    await notifications.cancelAlert(REMINDER_ALERT_ID);
    if (reason) {
      await notifications.showAlert(createAlert(END_ALERT_ID, reason));
    }
  }

  /** Calls must not overlap. */
  async function updateAlerts(isInterrupted: boolean): Promise<void> {
    const shift = shiftLog.getOpenShift();
    if (shift && getReminderTimeMs(shift) !== scheduledReminderTimeMs) {
      scheduledReminderTimeMs = getReminderTimeMs(shift);
      wasOnShift = true;
      await notifications.cancelAlert(END_ALERT_ID);
      await scheduleReminder(scheduledReminderTimeMs);
    } else if (!shift && wasOnShift) {
      wasOnShift = false;
      await announceShiftEnd();
    }

    if (isInterrupted !== wasInterrupted) {
      wasInterrupted = isInterrupted;
      await (isInterrupted
        ? notifications.showAlert(createAlert(INTERRUPTION_ALERT_ID, 'stopped'))
        : notifications.cancelAlert(INTERRUPTION_ALERT_ID));
    }
  }

  return { updateAlerts };
}
