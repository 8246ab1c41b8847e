import { RequestError } from '../../src/api/api-failure';
import { taskActionQueued } from '../../src/tasks/task-action-slice';
import { startTaskSync } from '../../src/tasks/task-sync';
import { createTestStore } from '../support/test-store';

const ACTION = {
  taskId: 'task',
  userId: 'jonas',
  state: 'accepted',
  occurredAt: '2027-01-12T10:00:00.000Z',
};

async function getQueueAfterRefusal(status, code) {
  const error = new RequestError({ status, code, message: code });
  const store = createTestStore({
    httpClient: { sendRequest: () => Promise.reject(error) },
    socketClient: { onEvent: () => jest.fn() },
  });
  store.dispatch(taskActionQueued(ACTION));
  const taskSync = store.dispatch(startTaskSync(ACTION.userId));
  await taskSync.run();
  taskSync.stop();
  return store.getState().taskActions.queue;
}

it('drops the action of a task that the server has deleted', async () => {
  expect(await getQueueAfterRefusal(404, 'notFound')).toEqual([]);
});

it("keeps an action after a proxy's 404", async () => {
  expect(await getQueueAfterRefusal(404, 'unknown')).toEqual([ACTION]);
});
