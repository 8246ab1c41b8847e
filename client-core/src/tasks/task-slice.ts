import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Task } from '../api/generated-api';
import { cachePurged } from '../realtime/connection-slice';

const MAX_PROGRESS_COUNT = 200;

/** The fields of a task that change after its creation. */
export type TaskProgress = Pick<
  Task,
  'id' | 'state' | 'transitions' | 'version' | 'updatedAt'
>;

interface TaskSliceState {
  /** The recently changed tasks. They override older copies in lists and cards. */
  recentProgress: TaskProgress[];
  /** Cancellations that the assignee has not dismissed. */
  cancelledTaskIds: string[];
}

const initialState: TaskSliceState = {
  recentProgress: [],
  cancelledTaskIds: [],
};

function storeProgress(
  sliceState: TaskSliceState,
  action: { payload: Task },
): void {
  const { id, state, transitions, version, updatedAt } = action.payload;
  const storedProgress = sliceState.recentProgress.find(
    progress => progress.id === id,
  );
  if (version > (storedProgress?.version ?? 1)) {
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
      storeProgress(state, action);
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
      .addMatcher(api.endpoints.getTask.matchFulfilled, storeProgress)
      .addMatcher(api.endpoints.changeTaskState.matchFulfilled, storeProgress),
});

export const { taskReceived, cancellationReceived, cancellationDismissed } =
  taskSlice.actions;
