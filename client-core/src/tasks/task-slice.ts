import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Task } from '../api/generated-api';
import { cachePurged, resyncRequested } from '../realtime/connection-slice';
import { taskPagesApi } from './task-pages-api';

const MAX_PROGRESS_COUNT = 200;

/** The fields of a task that change after its creation. */
export type TaskProgress = Pick<
  Task,
  'id' | 'state' | 'transitions' | 'version' | 'updatedAt'
>;

interface TaskSliceState {
  /** The recently changed tasks. They override older copies in lists and cards. */
  recentProgress: TaskProgress[];
  /** The server's next copy of these tasks applies whatever its version, because a restored database has lower ones. */
  unconfirmedTaskIds: string[];
  /** Cancellations that the assignee has not dismissed. */
  cancelledTaskIds: string[];
}

const initialState: TaskSliceState = {
  recentProgress: [],
  unconfirmedTaskIds: [],
  cancelledTaskIds: [],
};

function storeProgress(
  sliceState: TaskSliceState,
  { id, state, transitions, version, updatedAt }: Task,
): void {
  const storedProgress = sliceState.recentProgress.find(
    progress => progress.id === id,
  );
  const isNewer = version > (storedProgress?.version ?? 1);
  if (isNewer || sliceState.unconfirmedTaskIds.includes(id)) {
    sliceState.unconfirmedTaskIds = sliceState.unconfirmedTaskIds.filter(
      taskId => taskId !== id,
    );
    sliceState.recentProgress = sliceState.recentProgress
      .filter(progress => progress.id !== id)
      .concat({ id, state, transitions, version, updatedAt })
      .slice(-MAX_PROGRESS_COUNT);
  }
}

export const taskSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    taskReceived(state, action: PayloadAction<Task>) {
      storeProgress(state, action.payload);
    },
    cancellationReceived(state, { payload: taskId }: PayloadAction<string>) {
      if (!state.cancelledTaskIds.includes(taskId)) {
        state.cancelledTaskIds.push(taskId);
      }
    },
    cancellationDismissed(state, { payload: taskId }: PayloadAction<string>) {
      state.cancelledTaskIds = state.cancelledTaskIds.filter(
        id => id !== taskId,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cachePurged, state => {
        state.recentProgress = [];
      })
      .addCase(resyncRequested, state => {
        state.unconfirmedTaskIds = state.recentProgress.map(({ id }) => id);
      })
      .addMatcher(
        isAnyOf(
          api.endpoints.getTask.matchFulfilled,
          api.endpoints.changeTaskState.matchFulfilled,
        ),
        (state, action) => storeProgress(state, action.payload),
      )
      .addMatcher(
        taskPagesApi.endpoints.listTaskPages.matchFulfilled,
        (state, action) => {
          action.payload.pages
            .flatMap(page => page.tasks)
            .filter(task => state.unconfirmedTaskIds.includes(task.id))
            .forEach(task => storeProgress(state, task));
        },
      ),
});

export const { taskReceived, cancellationReceived, cancellationDismissed } =
  taskSlice.actions;
