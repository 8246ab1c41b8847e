import type { Shift } from '@crewlight/client-core/api/generated-api';
import type { SignalState } from './position-watch';
import type { RecordedFix } from './records/fix-queue';
import {
  isUploaded,
  toShiftInput,
  type AutomaticEndReason,
} from './records/shift-log';
import type { DisclosureAcceptance, UserRecords } from './records/user-records';
import type { PermissionStatus } from './sharing-services';
import type { SharingState } from './sharing-state';

/** A shift of this phone, with its times on the server's clock. */
export interface ShiftSnapshot extends Pick<
  Shift,
  'id' | 'startedAt' | 'endedAt' | 'pauses'
> {
  automaticEndReason: AutomaticEndReason | null;
  isUploaded: boolean;
}

/** Everything that the screens show about sharing. */
export interface SharingSnapshot {
  state: SharingState;
  /** Null until the first check completes. */
  permissions: PermissionStatus | null;
  hasNoticeFailed: boolean;
  signalState: SignalState;
  /** The app was not running for a part of the open shift. */
  wasInterrupted: boolean;
  /** The fixes since recording last started, oldest first. */
  recentFixes: RecordedFix[];
  /** Oldest first. Only the last one can be open. */
  shifts: ShiftSnapshot[];
  acceptance: DisclosureAcceptance | null;
  queuedFixCount: number;
  droppedFixCount: number;
  hasUploadFailed: boolean;
  lastUploadAt: string | null;
}

export const SIGNED_OUT_SNAPSHOT: SharingSnapshot = {
  state: 'offShift',
  permissions: null,
  hasNoticeFailed: false,
  signalState: 'searching',
  wasInterrupted: false,
  recentFixes: [],
  shifts: [],
  acceptance: null,
  queuedFixCount: 0,
  droppedFixCount: 0,
  hasUploadFailed: false,
  lastUploadAt: null,
};

/** Returns the stored part of a snapshot. `deviceClockOffsetMs` applies to shifts with no offset yet. */
export function readStoredSnapshot(
  { clock, shiftLog, fixQueue, acceptance, lastUploadAt }: UserRecords,
  deviceClockOffsetMs: number,
) {
  const estimatedOffsetMs =
    Date.now() + deviceClockOffsetMs - clock.getTimeMs();
  return {
    shifts: shiftLog.listShifts().map(shift => ({
      ...toShiftInput({
        ...shift,
        clockOffsetMs: shift.clockOffsetMs ?? estimatedOffsetMs,
      }),
      id: shift.id,
      automaticEndReason: shift.automaticEndReason,
      isUploaded: isUploaded(shift),
    })),
    acceptance: acceptance.read(),
    queuedFixCount: fixQueue.countFixes(),
    droppedFixCount: fixQueue.countDroppedFixes(),
    lastUploadAt: lastUploadAt.read(),
  };
}
