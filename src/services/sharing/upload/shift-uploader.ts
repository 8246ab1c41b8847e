import {
  isPermanentFailure,
  toApiFailure,
} from '@crewlight/client-core/api/api-failure';
import type {
  FixInput,
  IngestResult,
  NoticeAcknowledgementInput,
  Shift,
  ShiftInput,
} from '@crewlight/client-core/api/generated-api';
import type { HttpClient } from '@crewlight/client-core/api/http-client';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import type { FixBatch } from '../records/fix-queue';
import {
  isSynced,
  isUploaded,
  toServerTime,
  toShiftInput,
  toShiftTimeMs,
  type AutomaticEndReason,
  type SyncedShift,
} from '../records/shift-log';
import type { UserRecords } from '../records/user-records';
import { syncShiftClock } from './clock-sync';

/** About 30 KB, which a weak connection carries within the request timeout. */
const MAX_BATCH_SIZE = 200;
/** An open shift is sent again at this interval, because the reply tells whether another phone replaced it. */
const SHIFT_CHECK_INTERVAL_MS = MINUTE_MS;

type UploadStep = () => Promise<void> | void;

/** Returns the code of a refusal that repeating cannot change, and throws any other error. */
function getFinalRefusalCode(error: unknown): string {
  const failure = toApiFailure(error);
  const { status, code } = failure;
  if (isPermanentFailure(failure) && (status === 400 || status === 409)) {
    return code;
  }
  throw error;
}

export function createShiftUploader(
  httpClient: HttpClient,
  records: UserRecords,
  onProgress: () => void,
) {
  const { clock, shiftLog, fixQueue } = records;
  let nextShiftCheckAtMs = 0;

  function endShiftIfOpen(
    id: string,
    reason: AutomaticEndReason,
    timeMs?: number,
  ): void {
    if (shiftLog.getOpenShift()?.id === id) {
      shiftLog.endShift(reason, timeMs);
    }
  }

  async function uploadAcknowledgement(version: number): Promise<void> {
    await httpClient
      .sendRequest({
        url: '/company/tracking-notice/acknowledgements',
        method: 'POST',
        body: { version } satisfies NoticeAcknowledgementInput,
      })
      .catch(getFinalRefusalCode);
    records.uploadedNoticeVersion.write(version);
  }

  async function uploadShift(shift: SyncedShift): Promise<void> {
    try {
      const { endedAt } = await httpClient.sendRequest<Shift>({
        url: `/shifts/${shift.id}`,
        method: 'PUT',
        body: toShiftInput(shift) satisfies ShiftInput,
      });
      if (endedAt !== null) {
        endShiftIfOpen(
          shift.id,
          'endedByServer',
          toShiftTimeMs(endedAt, shift),
        );
      }
    } catch (error) {
      const isClockAhead = getFinalRefusalCode(error) === 'timeInFuture';
      endShiftIfOpen(shift.id, isClockAhead ? 'clockChanged' : 'endedByServer');
    }
    shiftLog.updateShift(shift.id, { uploadedRevision: shift.revision });
    nextShiftCheckAtMs = clock.getTimeMs() + SHIFT_CHECK_INTERVAL_MS;
  }

  async function uploadBatch(
    shift: SyncedShift,
    batch: FixBatch,
  ): Promise<void> {
    const fixes: FixInput[] = batch.fixes.map(({ reading, recordedAtMs }) => ({
      ...reading,
      recordedAt: toServerTime(recordedAtMs, shift),
    }));
    const { rejected } = await httpClient.sendRequest<IngestResult>({
      url: '/fixes',
      method: 'POST',
      body: { fixes },
    });
    if (rejected.some(({ code }) => code === 'timeInFuture')) {
      endShiftIfOpen(shift.id, 'clockChanged');
    }
    fixQueue.removeFixesBefore(batch.endIndex);
    records.lastUploadAt.write(toServerTime(clock.getTimeMs(), shift));
  }

  function findNextUpload(shift: SyncedShift): UploadStep | null {
    const isCheckDue =
      shift.endedAtMs === null && clock.getTimeMs() >= nextShiftCheckAtMs;
    if (!isUploaded(shift) || isCheckDue) {
      return () => uploadShift(shift);
    }
    const batch = fixQueue.peekBatch(shift.id, MAX_BATCH_SIZE);
    return batch.fixes.length > 0 ? () => uploadBatch(shift, batch) : null;
  }

  /** Reads the records anew each time, so that a pause made during an upload precedes the fixes after it. */
  function findNextStep(): UploadStep | null {
    const noticeVersion = records.acceptance.read()?.noticeVersion ?? null;
    if (
      noticeVersion !== null &&
      noticeVersion !== records.uploadedNoticeVersion.read()
    ) {
      return () => uploadAcknowledgement(noticeVersion);
    }

    const [shift, nextShift] = shiftLog.listShifts();
    if (!shift) {
      return null;
    }
    const syncClock = () => syncShiftClock(httpClient, records, shift);
    if (!isSynced(shift)) {
      return syncClock;
    }
    const upload = findNextUpload(shift);
    if (upload) {
      // A time that the server has stored cannot be corrected, so a gap is checked first.
      return clock.listGaps().length > 0 ? syncClock : upload;
    }
    return nextShift ? () => shiftLog.removeShift(shift.id) : null;
  }

  /** Uploads each shift and then its fixes, oldest first. Rejects at the first failure. Calls must not overlap. */
  async function uploadRecords(): Promise<void> {
    for (let runStep = findNextStep(); runStep; runStep = findNextStep()) {
      await runStep();
      onProgress();
    }
  }

  return { uploadRecords, hasPendingUploads: () => findNextStep() !== null };
}
