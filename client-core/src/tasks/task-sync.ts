import { isAnyOf } from '@reduxjs/toolkit';
import { isPermanentFailure, toApiFailure } from '../api/api-failure';
import { api, type Task, type TaskChanges } from '../api/generated-api';
import { resyncRequested } from '../realtime/connection-slice';
import type { SharedThunk } from '../store/shared-store';
import { startSyncWorker, type SyncWorker } from '../store/sync-worker';
import {
  taskActionQueued,
  taskActionSettled,
  type TaskAction,
} from './task-action-slice';
import { TASK_LIST_TAG } from './task-pages-api';
import { cancellationReceived, taskReceived } from './task-slice';

function applyTaskUpdate(task: Task): SharedThunk<void> {
  return dispatch => {
    dispatch(taskReceived(task));
    dispatch(api.util.invalidateTags([TASK_LIST_TAG]));
  };
}

function uploadTaskAction(
  action: TaskAction,
  signal: AbortSignal,
): SharedThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const { taskId, state, occurredAt } = action;
    try {
      const task = await httpClient.sendRequest<Task>({
        url: `/tasks/${taskId}`,
        method: 'PATCH',
        body: { state, occurredAt } satisfies TaskChanges,
        signal,
      });
      dispatch(applyTaskUpdate(task));
    } catch (error) {
      const failure = toApiFailure(error);
      if (!isPermanentFailure(failure)) {
        throw error;
      }
      if (failure.code === 'taskCancelled') {
        dispatch(cancellationReceived(taskId));
      }
      dispatch(api.util.invalidateTags(['Tasks']));
    }
    dispatch(taskActionSettled(action));
  };
}

function uploadTaskActions(
  userId: string,
  signal: AbortSignal,
): SharedThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const action of getState().taskActions.queue) {
      if (action.userId === userId) {
        await dispatch(uploadTaskAction(action, signal));
      }
    }
  };
}

/** Applies task updates and uploads the queued actions of `userId`. Dispatch it before startLiveUpdates. */
export function startTaskSync(userId: string): SharedThunk<SyncWorker> {
  return (dispatch, _getState, { socketClient }) => {
    const uploadWorker = dispatch(
      startSyncWorker(isAnyOf(resyncRequested, taskActionQueued), signal =>
        uploadTaskActions(userId, signal),
      ),
    );
    const unsubscribe = socketClient.onEvent('task:update', task => {
      dispatch(applyTaskUpdate(task));
      if (task.state === 'cancelled' && task.assigneeId === userId) {
        dispatch(cancellationReceived(task.id));
      }
    });
    void uploadWorker.run();
    return {
      run: uploadWorker.run,
      stop() {
        unsubscribe();
        uploadWorker.stop();
      },
    };
  };
}
