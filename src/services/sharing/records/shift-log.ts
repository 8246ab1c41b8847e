import type { Pause } from '@crewlight/client-core/api/generated-api';
import { HOUR_MS } from '@crewlight/client-core/format/durations';
import { v4 as generateUuid } from 'uuid';
import type { KeyValueStorage } from '../../app-services';
import { createStoredValue } from '../../stored-value';
import { addJumps, subtractJumps, type ClockJump } from './clock-jumps';
import type { ShiftClock } from './shift-clock';

export const SHIFT_REMINDER_DELAY_MS = 12 * HOUR_MS;
const MAX_SHIFT_DURATION_MS = 16 * HOUR_MS;

/** Why a shift ended without the employee's action. */
export type AutomaticEndReason = 'timeLimit' | 'endedByServer' | 'clockChanged';

/** Times are on the shift clock. */
interface Period {
  startedAtMs: number;
  endedAtMs: number | null;
}

export interface LocalShift extends Period {
  id: string;
  pauses: Period[];
  automaticEndReason: AutomaticEndReason | null;
  /** Server time minus the shift clock. Set once, so that a retry sends the same times. */
  clockOffsetMs: number | null;
  /** Changes of the device's clock after `clockOffsetMs` was set, oldest first. */
  clockJumps: ClockJump[];
  /** Increases with each change that the server must receive. */
  revision: number;
  uploadedRevision: number;
}

export function isPaused(shift: LocalShift): boolean {
  return shift.pauses.some(pause => pause.endedAtMs === null);
}

export function isUploaded(shift: LocalShift): boolean {
  return shift.uploadedRevision === shift.revision;
}

/** A shift whose times can be converted to the server's clock. */
export interface SyncedShift extends LocalShift {
  clockOffsetMs: number;
}

export function isSynced(shift: LocalShift): shift is SyncedShift {
  return shift.clockOffsetMs !== null;
}

export function toServerTime(timeMs: number, shift: SyncedShift): string {
  const serverTimeMs =
    subtractJumps(timeMs, shift.clockJumps) + shift.clockOffsetMs;
  return new Date(serverTimeMs).toISOString();
}

export function toShiftTimeMs(serverTime: string, shift: SyncedShift): number {
  return addJumps(
    Date.parse(serverTime) - shift.clockOffsetMs,
    shift.clockJumps,
  );
}

export function toShiftInput(shift: SyncedShift) {
  const toServerPeriod = ({ startedAtMs, endedAtMs }: Period): Pause => ({
    startedAt: toServerTime(startedAtMs, shift),
    endedAt: endedAtMs === null ? null : toServerTime(endedAtMs, shift),
  });
  return { ...toServerPeriod(shift), pauses: shift.pauses.map(toServerPeriod) };
}

function getExpiryTimeMs({ startedAtMs, clockJumps }: LocalShift): number {
  return addJumps(startedAtMs + MAX_SHIFT_DURATION_MS, clockJumps);
}

function endPauses(pauses: Period[], timeMs: number): Period[] {
  return pauses
    .filter(pause => pause.startedAtMs <= timeMs)
    .map(pause => ({
      ...pause,
      endedAtMs: Math.min(pause.endedAtMs ?? timeMs, timeMs),
    }));
}

/** The latest shift, preceded by those that are not completely uploaded. */
export function createShiftLog(
  storage: KeyValueStorage,
  key: string,
  clock: ShiftClock,
) {
  const shifts = createStoredValue<LocalShift[]>(storage, key, []);

  function getLatestShift(): LocalShift | null {
    return shifts.read().at(-1) ?? null;
  }

  function getOpenShift(): LocalShift | null {
    const shift = getLatestShift();
    return shift?.endedAtMs === null ? shift : null;
  }

  function updateShift(id: string, changes: Partial<LocalShift>): void {
    shifts.write(
      shifts
        .read()
        .map(shift => (shift.id === id ? { ...shift, ...changes } : shift)),
    );
  }

  function reviseShift(shift: LocalShift, changes: Partial<LocalShift>): void {
    updateShift(shift.id, { ...changes, revision: shift.revision + 1 });
  }

  function startShift(): void {
    if (getOpenShift()) {
      return;
    }
    const shift: LocalShift = {
      id: generateUuid(),
      startedAtMs: clock.createTimestampMs(),
      endedAtMs: null,
      pauses: [],
      automaticEndReason: null,
      clockOffsetMs: null,
      clockJumps: [],
      revision: 1,
      uploadedRevision: 0,
    };
    shifts.write([...shifts.read(), shift]);
  }

  function setPaused(shouldPause: boolean): void {
    const shift = getOpenShift();
    if (!shift || isPaused(shift) === shouldPause) {
      return;
    }
    const timeMs = clock.createTimestampMs();
    reviseShift(shift, {
      pauses: shouldPause
        ? [...shift.pauses, { startedAtMs: timeMs, endedAtMs: null }]
        : endPauses(shift.pauses, timeMs),
    });
  }

  function endShift(
    automaticEndReason: AutomaticEndReason | null = null,
    timeMs = clock.createTimestampMs(),
  ): void {
    const shift = getOpenShift();
    if (!shift) {
      return;
    }
    const endedAtMs = Math.min(timeMs, getExpiryTimeMs(shift));
    const pauses = endPauses(shift.pauses, endedAtMs);
    reviseShift(shift, { endedAtMs, pauses, automaticEndReason });
  }

  function endExpiredShift(): void {
    const shift = getOpenShift();
    if (shift && clock.getTimeMs() >= getExpiryTimeMs(shift)) {
      endShift('timeLimit');
    }
  }

  function recordClockJumps(id: string, newJumps: ClockJump[]): void {
    const shift = shifts.read().find(candidate => candidate.id === id);
    if (!shift) {
      return;
    }
    const clockJumps = [...shift.clockJumps, ...newJumps];
    const hasExpiredEarly =
      shift.automaticEndReason === 'timeLimit' &&
      clock.getTimeMs() < getExpiryTimeMs({ ...shift, clockJumps });
    updateShift(id, {
      clockJumps,
      automaticEndReason: hasExpiredEarly
        ? 'clockChanged'
        : shift.automaticEndReason,
    });
  }

  return {
    listShifts: () => shifts.read(),
    getLatestShift,
    getOpenShift,
    startShift,
    setPaused,
    endShift,
    endExpiredShift,
    recordClockJumps,
    updateShift,
    removeShift: (id: string) =>
      shifts.write(shifts.read().filter(shift => shift.id !== id)),
  };
}
