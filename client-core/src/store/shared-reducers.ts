import { api } from '../api/generated-api';
import { chatSlice } from '../chat/chat-slice';
import { outboxSlice } from '../chat/outbox-slice';
import { connectionSlice } from '../realtime/connection-slice';
import { taskActionSlice } from '../tasks/task-action-slice';
import { taskSlice } from '../tasks/task-slice';

/** The reducers that both the phone's and the console's store include. */
export const sharedReducers = {
  [api.reducerPath]: api.reducer,
  [connectionSlice.reducerPath]: connectionSlice.reducer,
  [chatSlice.reducerPath]: chatSlice.reducer,
  [outboxSlice.reducerPath]: outboxSlice.reducer,
  [taskSlice.reducerPath]: taskSlice.reducer,
  [taskActionSlice.reducerPath]: taskActionSlice.reducer,
};
