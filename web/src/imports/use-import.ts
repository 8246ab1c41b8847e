import {
  isTransientFailure,
  toApiFailure,
} from '@crewlight/client-core/api/api-failure';
import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import {
  useImportFileMutation,
  usePreviewImportMutation,
  type PreviewImportApiArg,
} from '@crewlight/client-core/api/generated-api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUrlParams } from '../hooks/use-url-params';

/** The server's limit. Checking it first avoids loading a huge file into memory. */
const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;

/** The state of one import, from choosing a file to its result. */
export function useImport() {
  const { t } = useTranslation();
  const [previewImport, previewRequest] = usePreviewImportMutation();
  const [importFile, saveRequest] = useImportFileMutation();
  const [, updateParams] = useUrlParams();
  const [fileName, setFileName] = useState<string>();
  const [readErrorMessage, setReadErrorMessage] = useState<string>();
  const upload = previewRequest.originalArgs;

  function clearImport() {
    previewRequest.reset();
    saveRequest.reset();
    setFileName(undefined);
    setReadErrorMessage(undefined);
    updateParams({ sort: null, page: null });
  }

  async function chooseFile(file: File) {
    clearImport();
    setFileName(file.name);
    if (file.size > MAX_FILE_SIZE_BYTES) {
      setReadErrorMessage(t('imports.upload.tooLarge'));
      return;
    }
    try {
      // The copy makes the saved rows the previewed ones, even if the file on disk changes.
      const body = new Blob([await file.arrayBuffer()]);
      void previewImport({ body, missingPlus: 'reject' });
    } catch {
      setReadErrorMessage(t('imports.upload.unreadable'));
    }
  }

  function repeatPreview(changes?: Partial<PreviewImportApiArg>) {
    if (upload) {
      saveRequest.reset();
      void previewImport({ ...upload, ...changes });
    }
  }

  const error = previewRequest.error ?? saveRequest.error;
  return {
    fileName,
    preview: previewRequest.data,
    result: saveRequest.data,
    errorMessage: readErrorMessage ?? (error && getFailureMessage(t, error)),
    canRetryPreview:
      previewRequest.isError && isTransientFailure(toApiFailure(error)),
    isSaving: saveRequest.isLoading,
    isPlusRestored: upload?.missingPlus === 'restore',
    chooseFile,
    clearImport,
    repeatPreview,
    saveImport: () => upload && importFile(upload),
  };
}

export type ImportState = ReturnType<typeof useImport>;
