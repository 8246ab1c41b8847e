import { createApiClient } from '../../support/api-client';
import { waitUntilIdle } from './capture';

/** Returns an API client with the token of the page's user. */
export async function createSessionApi(page) {
  return createApiClient(
    await page.evaluate(() => window.previewRuntime.sessionService.getToken()),
  );
}

export async function findOpenTask(page, title) {
  const api = await createSessionApi(page);
  const { tasks } = await api.get('/tasks', { filter: 'open' });
  return tasks.find(task => task.title === title);
}

export const typeText = (label, text) => page =>
  page
    .getByLabel(label, { exact: true })
    .and(page.locator(':is(input, textarea):not([aria-hidden="true"] *)'))
    .fill(text);

/** Types an address that exists on the server's map, and returns its suggestion. */
export const typeAddress = label => async page => {
  const { targetAddress } = await findOpenTask(page, 'Inspect heat pump');
  const [streetAddress] = targetAddress.split(',');
  await typeText(label, streetAddress)(page);
  const suggestion = page.getByRole('button', { name: streetAddress }).first();
  await suggestion.waitFor();
  return suggestion;
};

export const selectAddress = label => async page => {
  const suggestion = await typeAddress(label)(page);
  await suggestion.click();
};

/** Opens the task from its notification, which also works while no list holds the task. */
export const openTask = title => async page => {
  const { id } = await findOpenTask(page, title);
  await page.evaluate(
    alert => window.previewServices.notifications.pressAlert(alert),
    { id, target: { type: 'task', taskId: id } },
  );
};

export async function scrollToEnd(page) {
  await waitUntilIdle(page);
  await page.mouse.move(8, 480);
  await page.mouse.wheel(0, 5_000);
}
