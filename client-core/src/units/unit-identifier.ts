import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Unit } from '../api/generated-api';
import { NO_BREAK_SPACE } from '../format/text';

/** Groups the digits of an E.164 `phoneNumber` as its country does. A number of an unknown country is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  const groupedNumber =
    parsePhoneNumberFromString(phoneNumber)?.formatInternational();
  return groupedNumber?.replace(/ /g, NO_BREAK_SPACE) ?? phoneNumber;
}

/** Returns a tracker's device id or a basic phone's number, and null for an app unit. */
export function formatUnitIdentifier({
  deviceId,
  phoneNumber,
}: Pick<Unit, 'deviceId' | 'phoneNumber'>): string | null {
  return phoneNumber ? formatPhoneNumber(phoneNumber) : deviceId;
}
