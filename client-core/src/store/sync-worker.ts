import {
  addListener,
  removeListener,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { isTransientFailure, RequestError } from '../api/api-failure';
import { SECOND_MS } from '../format/durations';
import { serializeTask } from './serialize-task';
import type { SharedThunk } from './shared-store';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface SyncWorker {
  /** Resolves when a run has finished, also after a failed request. */
  run: () => Promise<void>;
  stop: () => void;
}

/**
 * Dispatches `createThunk` after each action that `isTrigger` accepts, one run
 * at a time, and repeats a run that failed transiently. `stop` aborts `signal`.
 * The store needs Redux Toolkit's listener middleware.
 */
export function startSyncWorker(
  isTrigger: (action: UnknownAction) => boolean,
  createThunk: (signal: AbortSignal) => SharedThunk<Promise<void>>,
): SharedThunk<SyncWorker> {
  return dispatch => {
    const abortController = new AbortController();
    const { signal } = abortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const run = serializeTask(async () => {
      clearTimeout(retryTimer);
      if (signal.aborted) {
        return;
      }
      try {
        await dispatch(createThunk(signal));
      } catch (error) {
        if (!(error instanceof RequestError)) {
          throw error;
        }
        if (isTransientFailure(error.failure) && !signal.aborted) {
          retryTimer = setTimeout(() => void run(), RETRY_DELAY_MS);
        }
      }
    });

    const listener = { predicate: isTrigger, effect: run };
    dispatch(addListener(listener));
    return {
      run,
      stop() {
        abortController.abort();
        clearTimeout(retryTimer);
        dispatch(removeListener(listener));
      },
    };
  };
}
