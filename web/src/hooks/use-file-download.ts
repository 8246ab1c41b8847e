import type { HttpRequest } from '@crewlight/client-core/api/http-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailureToast } from '../components/toasts';
import { useConsoleDispatch } from '../store/hooks';
import type { ConsoleThunk } from '../store/root-reducer';

/** Safari reads the object URL only after its download prompt. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** The generated endpoints decode every response as JSON or text, and cache it. */
function fetchBlob(request: HttpRequest): ConsoleThunk<Promise<Blob>> {
  return (_dispatch, _getState, { httpClient }) =>
    httpClient.sendRequest<Blob>({ ...request, responseType: 'blob' });
}

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export function useFileDownload() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const [isDownloading, setIsDownloading] = useState(false);

  /** Saves the response as `fileName`. On a failure, shows a toast and resolves to false. */
  async function downloadFile(
    request: HttpRequest,
    fileName: string,
  ): Promise<boolean> {
    setIsDownloading(true);
    try {
      saveBlob(await dispatch(fetchBlob(request)), fileName);
      return true;
    } catch (error) {
      showFailureToast(t, error);
      return false;
    } finally {
      setIsDownloading(false);
    }
  }

  return { downloadFile, isDownloading };
}
