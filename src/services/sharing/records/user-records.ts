import type { KeyValueStorage } from '../../app-services';
import { createStoredValue } from '../../stored-value';
import { createFixQueue } from './fix-queue';
import { createShiftClock } from './shift-clock';
import { createShiftLog } from './shift-log';

export interface DisclosureAcceptance {
  /** The version of the company's tracking notice, or null when it could not be loaded. */
  noticeVersion: number | null;
}

export type UserRecords = ReturnType<typeof createUserRecords>;

/** One user's sharing data on this phone. It outlives restarts and sign-out. */
export function createUserRecords(storage: KeyValueStorage, userId: string) {
  const getKey = (name: string) => `sharing:${userId}:${name}`;
  const createOptionalValue = <Value>(name: string) =>
    createStoredValue<Value | null>(storage, getKey(name), null);
  const clock = createShiftClock(storage, getKey('clock'));

  return {
    clock,
    shiftLog: createShiftLog(storage, getKey('shifts'), clock),
    fixQueue: createFixQueue(storage, getKey('fixes')),
    acceptance: createOptionalValue<DisclosureAcceptance>('acceptance'),
    uploadedNoticeVersion: createOptionalValue<number>('uploadedNoticeVersion'),
    /** On the shift clock. */
    lastFixAtMs: createOptionalValue<number>('lastFixAtMs'),
    /** On the server's clock. */
    lastUploadAt: createOptionalValue<string>('lastUploadAt'),
  };
}
