import { buildTask } from '../../../dev/api-stand-in/factories';
import { resyncRequested } from '../../src/realtime/connection-slice';
import { getCurrentTask } from '../../src/tasks/current-task';
import { taskPagesApi } from '../../src/tasks/task-pages-api';
import { taskReceived } from '../../src/tasks/task-slice';
import { createTestStore } from '../support/test-store';

const listedTask = buildTask({ state: 'accepted', version: 2 });
const completionEvent = taskReceived({
  ...listedTask,
  state: 'done',
  version: 4,
});

/** Dispatches `actions`, loads the list, and returns the state shown for its task. */
async function getListedState(...actions) {
  const sendRequest = () =>
    Promise.resolve({ tasks: [listedTask], nextCursor: null });
  const store = createTestStore({ httpClient: { sendRequest } });
  actions.forEach(action => store.dispatch(action));
  await store.dispatch(taskPagesApi.endpoints.listTaskPages.initiate({}));
  const { recentProgress } = store.getState().tasks;
  // Stops the cache's timers.
  store.dispatch(taskPagesApi.util.resetApiState());
  return getCurrentTask(listedTask, recentProgress, []).state;
}

it('prefers an event to an older copy in a list', async () => {
  expect(await getListedState(completionEvent)).toBe('done');
});

it('takes the older copy of a restored database after a reconnect', async () => {
  expect(await getListedState(completionEvent, resyncRequested())).toBe(
    'accepted',
  );
});
