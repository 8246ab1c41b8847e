import { api, type Unit } from '../../src/api/generated-api';
import { FLUSH_DELAY_MS, startUnitUpdates } from '../../src/units/unit-updates';
import { createTestStore } from './test-store';

/** Returns a store that has loaded `units` and receives their updates. Requires fake timers. */
export async function createUnitStore(units: Unit[]) {
  const httpClient = { sendRequest: jest.fn().mockResolvedValue(units) };
  const socketClient = { onEvent: jest.fn().mockReturnValue(jest.fn()) };
  const store = createTestStore({ httpClient, socketClient });
  const subscription = store.dispatch(api.endpoints.listUnits.initiate());
  await subscription;
  store.dispatch(startUnitUpdates());
  const [, handleUpdate] = socketClient.onEvent.mock.calls[0];

  return {
    ...store,
    /** Delivers one `unit:update` event per argument, and waits until they are applied. */
    receiveUpdates(...updates: Unit[]) {
      updates.forEach(unit => handleUpdate({ units: [unit] }));
      jest.advanceTimersByTime(FLUSH_DELAY_MS);
    },
    /** Starts a list request, and returns the function that answers it. */
    startRefetch() {
      let resolveResponse;
      httpClient.sendRequest.mockReturnValue(
        new Promise(resolve => (resolveResponse = resolve)),
      );
      const request = subscription.refetch();
      return async (responseUnits: Unit[]) => {
        resolveResponse(responseUnits);
        await request;
      };
    },
  };
}
