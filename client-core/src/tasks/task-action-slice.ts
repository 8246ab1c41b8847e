import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TaskTransition } from '../api/generated-api';

/** A tap on Accept, Arrived or Done that the server has not answered. */
export interface TaskAction extends TaskTransition {
  taskId: string;
}

interface TaskActionQueue {
  /** In tap order. Each action waits for a session of its own `userId`. */
  queue: TaskAction[];
}

const initialState: TaskActionQueue = { queue: [] };

/** The phone persists this slice and keeps it when a session ends. */
export const taskActionSlice = createSlice({
  name: 'taskActions',
  initialState,
  reducers: {
    taskActionQueued(state, { payload }: PayloadAction<TaskAction>) {
      state.queue.push(payload);
    },
    taskActionSettled(state, { payload }: PayloadAction<TaskAction>) {
      state.queue = state.queue.filter(
        action =>
          action.taskId !== payload.taskId || action.state !== payload.state,
      );
    },
  },
});

export const { taskActionQueued, taskActionSettled } = taskActionSlice.actions;
