import { createPositionWatch } from './position-watch';
import type { RecordedFix } from './records/fix-queue';
import type { UserRecords } from './records/user-records';
import { isFixDue } from './sampler';
import type { SharingDependencies } from './sharing-dependencies';
import type { DevicePosition } from './sharing-services';

const MAX_RECENT_FIX_COUNT = 120;

interface FixRecorderCallbacks {
  /** Reads the system settings again, and applies them with `setRecording` before it resolves. */
  refreshPermissions: () => Promise<void>;
  /** Called after a fix, a watch error or the shift's expiry. */
  onActivity: () => void;
}

/** Queues the positions that are due. */
export function createFixRecorder(
  {
    location,
    battery,
    appState,
    crashReporter,
  }: SharingDependencies['services'],
  { clock, shiftLog, fixQueue, lastFixAtMs }: UserRecords,
  { refreshPermissions, onActivity }: FixRecorderCallbacks,
) {
  let recentFixes: RecordedFix[] = [];

  function recordFix(shiftId: string, position: DevicePosition): void {
    const { lat, lon, accuracyM, speedKmh, headingDeg } = position;
    const batteryPct = battery.getLevelPct();
    const fix = {
      shiftId,
      recordedAtMs: clock.createTimestampMs(),
      reading: { lat, lon, accuracyM, speedKmh, headingDeg, batteryPct },
    };
    fixQueue.appendFix(fix);
    lastFixAtMs.write(fix.recordedAtMs);
    recentFixes = [...recentFixes, fix].slice(-MAX_RECENT_FIX_COUNT);
  }

  function isPositionDue(position: DevicePosition): boolean {
    return isFixDue(recentFixes.at(-1), position, clock.getTimeMs());
  }

  function recordFixIfDue(position: DevicePosition): void {
    const shift = shiftLog.getOpenShift();
    if (shift && watch.isWatching() && isPositionDue(position)) {
      recordFix(shift.id, position);
      onActivity();
    }
  }

  function handlePosition(position: DevicePosition): void {
    // In the background this callback can be the only code that runs.
    shiftLog.endExpiredShift();
    if (!shiftLog.getOpenShift()) {
      onActivity();
    } else if (appState.isForeground()) {
      recordFixIfDue(position);
    } else if (isPositionDue(position)) {
      // The user can block the notice without opening the app. The refresh then stops the watch.
      refreshPermissions()
        .then(() => recordFixIfDue(position))
        .catch(crashReporter.recordError);
    }
  }

  const watch = createPositionWatch({
    location,
    clock,
    onPosition: handlePosition,
    onError: onActivity,
  });

  function setRecording(isRecording: boolean): void {
    if (isRecording) {
      watch.ensureWatching();
    } else {
      watch.stopWatching();
      recentFixes = [];
    }
  }

  return {
    setRecording,
    getSignalState: watch.getSignalState,
    getRecentFixes: () => recentFixes,
  };
}
