import { setImmediate as waitForImmediate } from 'node:timers/promises';

const fetchSpy = jest.spyOn(globalThis, 'fetch');

/** Waits until the app has handled the response or failure of each request that it has sent. */
export async function waitForPendingRequests() {
  await waitForImmediate();
  while (fetchSpy.mock.results.length > 0) {
    const responses = fetchSpy.mock.results.map(({ value }) => value);
    fetchSpy.mockClear();
    await Promise.allSettled(responses);
    await waitForImmediate();
  }
}
