import { MINUTE_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import { serializeTask } from '@crewlight/client-core/store/serialize-task';
import { createFixRecorder } from './fix-recorder';
import {
  createNoticeController,
  type NoticeVariant,
} from './notice-controller';
import { isPaused } from './records/shift-log';
import { createUserRecords, type UserRecords } from './records/user-records';
import { requestSharingPermissions } from './request-permissions';
import type { SharingDependencies } from './sharing-dependencies';
import type { PermissionStatus } from './sharing-services';
import { readStoredSnapshot, type SharingSnapshot } from './sharing-snapshot';
import {
  canLocate,
  canShareInBackground,
  getSharingState,
  isSharingRequested,
} from './sharing-state';
import { createShiftAlerts } from './shift-alerts';
import { createUploadRunner } from './upload/upload-runner';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const INTERRUPTION_THRESHOLD_MS = 3 * MINUTE_MS;

/** True when the stored shift should have been recording, but has not for some minutes. */
function detectInterruption({
  clock,
  shiftLog,
  lastFixAtMs,
}: UserRecords): boolean {
  const shift = shiftLog.getOpenShift();
  if (!shift || isPaused(shift)) {
    return false;
  }
  const lastActivityAtMs = Math.max(
    shift.pauses.at(-1)?.endedAtMs ?? shift.startedAtMs,
    lastFixAtMs.read() ?? 0,
  );
  return clock.getTimeMs() - lastActivityAtMs >= INTERRUPTION_THRESHOLD_MS;
}

export type SharingSession = ReturnType<typeof startSharingSession>;

/** Runs location sharing for one signed-in employee, until `closeSession`. */
export function startSharingSession(
  dependencies: SharingDependencies,
  userId: string,
  onSnapshot: (snapshot: SharingSnapshot) => void,
) {
  const { services, httpClient, syncScheduler, getClockOffsetMs } =
    dependencies;
  const { appState, notifications, crashReporter } = services;
  const records = createUserRecords(services.keyValueStorage, userId);
  const { shiftLog, fixQueue } = records;
  const refreshPermissions = serializeTask(readPermissions);
  const recorder = createFixRecorder(services, records, {
    refreshPermissions,
    onActivity: handleChange,
  });
  const uploads = createUploadRunner(httpClient, records, reconcileDevice);
  const notice = createNoticeController(dependencies, reconcileDevice);
  const alerts = createShiftAlerts(dependencies, records);

  let permissions: PermissionStatus | null = null;
  let wasInterrupted = detectInterruption(records);
  let isClosed = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function getState() {
    return getSharingState(shiftLog.getOpenShift(), permissions);
  }

  function getNoticeVariant(): NoticeVariant | null {
    const state = getState();
    const isAllowed = permissions !== null && canShareInBackground(permissions);
    return isAllowed && isSharingRequested(state) ? state : null;
  }

  /** There is no hidden mode: recording requires the app or its notice on screen. */
  function isVisible(): boolean {
    return appState.isForeground() || notice.isShown();
  }

  /** True when sharing has stopped unexpectedly and nothing on screen says so. */
  function isSilentlyStopped(): boolean {
    return (
      !isVisible() && (getState() === 'blocked' || getNoticeVariant() !== null)
    );
  }

  const updateAlerts = serializeTask(() =>
    alerts.updateAlerts(isSilentlyStopped()),
  );

  /** Makes the location watch, the notifications and the snapshot match the records. */
  function reconcileDevice(): void {
    if (isClosed) {
      return;
    }
    shiftLog.endExpiredShift();
    const state = getState();
    wasInterrupted &&= state !== 'offShift';

    notice.requestVariant(getNoticeVariant());
    recorder.setRecording(
      state === 'sharing' && permissions !== null && isVisible(),
    );
    updateAlerts().catch(crashReporter.recordError);

    clearTimeout(pollTimer);
    if (state !== 'offShift' || uploads.hasPendingUploads()) {
      pollTimer = setTimeout(handleChange, POLL_INTERVAL_MS);
    }

    onSnapshot({
      ...readStoredSnapshot(records, getClockOffsetMs()),
      state,
      permissions,
      wasInterrupted,
      hasNoticeFailed: notice.hasFailed(),
      signalState: recorder.getSignalState(),
      recentFixes: recorder.getRecentFixes(),
      hasUploadFailed: uploads.hasFailed(),
    });
  }

  function handleChange(): void {
    reconcileDevice();
    void syncScheduler.runTasks();
  }

  async function readPermissions(): Promise<void> {
    permissions = await services.permissions.getStatus();
    reconcileDevice();
  }

  /** Resolves to whether the phone grants access to location afterwards. */
  async function requestPermissions(): Promise<boolean> {
    await requestSharingPermissions(services.permissions);
    await refreshPermissions();
    return permissions !== null && canLocate(permissions);
  }

  async function acceptDisclosure(noticeVersion: number | null): Promise<void> {
    records.acceptance.write({
      noticeVersion:
        noticeVersion ?? records.acceptance.read()?.noticeVersion ?? null,
    });
    handleChange();
    await requestPermissions();
  }

  /** Resolves to false, and starts nothing, when the phone denies access to location. */
  async function startShift(): Promise<boolean> {
    await refreshPermissions();
    if (isClosed || !permissions || !canLocate(permissions)) {
      return false;
    }
    shiftLog.startShift();
    handleChange();
    return true;
  }

  function setPaused(shouldPause: boolean): void {
    shiftLog.setPaused(shouldPause);
    handleChange();
  }

  function endShift(): void {
    shiftLog.endShift();
    handleChange();
  }

  function dismissInterruption(): void {
    wasInterrupted = false;
    reconcileDevice();
  }

  function dismissDroppedFixes(): void {
    fixQueue.resetDroppedCount();
    reconcileDevice();
  }

  const unsubscribers = [
    syncScheduler.addTask(refreshPermissions),
    syncScheduler.addTask(uploads.runUploads),
    appState.onForegroundChange(reconcileDevice),
    notifications.onSharingNoticeStop(endShift),
  ];

  /** Ends the shift on the phone. What is not uploaded waits for this user's next session. */
  function closeSession(): void {
    shiftLog.endShift();
    reconcileDevice();
    isClosed = true;
    clearTimeout(pollTimer);
    uploads.abortUploads();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  handleChange();

  return {
    acceptDisclosure,
    requestPermissions,
    startShift,
    setPaused,
    endShift,
    dismissInterruption,
    dismissDroppedFixes,
    runUploads: uploads.runUploads,
    closeSession,
  };
}
