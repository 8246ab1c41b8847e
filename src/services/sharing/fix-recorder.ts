import { createPositionWatch } from './position-watch';
import type { RecordedFix } from './records/fix-queue';
import type { UserRecords } from './records/user-records';
import { isFixDue } from './sampler';
import type { DevicePosition, SharingServices } from './sharing-services';

const MAX_RECENT_FIX_COUNT = 120;

/** Queues the positions that are due. Calls `onActivity` after a fix, a watch error or the shift's expiry. */
export function createFixRecorder(
  { location, battery }: SharingServices,
  { clock, shiftLog, fixQueue, lastFixAtMs }: UserRecords,
  onActivity: () => void,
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

  function handlePosition(position: DevicePosition): void {
    // In the background this callback can be the only code that runs.
    shiftLog.endExpiredShift();
    const shift = shiftLog.getOpenShift();
    if (!shift) {
      onActivity();
    } else if (isFixDue(recentFixes.at(-1), position, clock.getTimeMs())) {
      recordFix(shift.id, position);
      onActivity();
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
