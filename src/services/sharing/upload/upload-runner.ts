import { RequestError } from '@crewlight/client-core/api/api-failure';
import type { HttpClient } from '@crewlight/client-core/api/http-client';
import { serializeTask } from '@crewlight/client-core/store/serialize-task';
import type { UserRecords } from '../records/user-records';
import { createShiftUploader } from './shift-uploader';

/** Runs one user's uploads, one at a time, until `abortUploads`. */
export function createUploadRunner(
  httpClient: HttpClient,
  records: UserRecords,
  onChange: () => void,
) {
  const abortController = new AbortController();
  let hasFailed = false;

  // Without the signal, an upload in progress would continue with the next user's token.
  const abortableClient: HttpClient = {
    sendRequest: request =>
      httpClient.sendRequest({ ...request, signal: abortController.signal }),
  };

  function setFailed(isFailure: boolean): void {
    hasFailed = isFailure;
    onChange();
  }

  const uploader = createShiftUploader(abortableClient, records, () =>
    setFailed(false),
  );

  const runUploads = serializeTask(async () => {
    try {
      await uploader.uploadRecords();
    } catch (error) {
      setFailed(true);
      if (!(error instanceof RequestError)) {
        throw error;
      }
    }
  });

  return {
    runUploads,
    hasPendingUploads: uploader.hasPendingUploads,
    hasFailed: () => hasFailed,
    abortUploads: () => abortController.abort(),
  };
}
