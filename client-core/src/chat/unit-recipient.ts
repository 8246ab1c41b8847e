import type { TFunction } from 'i18next';
import type { Unit } from '../api/generated-api';

/** Translated by `chat.unavailable` (a sentence) and `chat.unavailableShort`. */
type UnavailableReason =
  'removed' | 'noDriver' | 'basicPhone' | 'tracker' | 'deactivated';

const REASONS_BY_SOURCE: Record<Unit['source'], UnavailableReason> = {
  network: 'basicPhone',
  tracker: 'tracker',
  app: 'deactivated',
};

/** Returns the user who gets the unit's messages and tasks: its employee or its driver. */
export function getUnitRecipientId(unit: Unit): string | null {
  return unit.archivedAt ? null : (unit.userId ?? unit.driver?.userId ?? null);
}

/** Returns why the unit cannot get messages and tasks, or null when it can. */
export function getUnavailableReason(unit: Unit): UnavailableReason | null {
  if (getUnitRecipientId(unit)) {
    return null;
  }
  if (unit.archivedAt) {
    return 'removed';
  }
  return unit.kind === 'vehicle' ? 'noDriver' : REASONS_BY_SOURCE[unit.source];
}

/** Returns the number to call instead of a message. A vehicle's driver takes precedence over its basic phone. */
export function getCallNumber(unit: Unit): string | null {
  return getUnitRecipientId(unit) ? null : unit.phoneNumber;
}

export function hasAppUser(unit: Unit): boolean {
  return unit.userId !== null;
}

/** Includes an employee who has paused sharing. */
export function isOnShift(unit: Unit): boolean {
  return hasAppUser(unit) && unit.sharing?.state !== 'offShift';
}

/** Returns the line under a unit's name in a list of recipients. */
export function describeRecipient(t: TFunction, unit: Unit): string {
  const reason = getUnavailableReason(unit);
  if (reason) {
    return t(`chat.unavailableShort.${reason}`);
  }
  return unit.driver
    ? t('tasks.driver.drivenBy', { name: unit.driver.displayName })
    : t(`chat.shiftState.${unit.sharing?.state ?? 'offShift'}`);
}
