import { createCompany } from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { signInOnPhone } from '../support/phone-app';
import { clickButton, fillField, submitDialog } from '../support/user-actions';

const TITLE = 'Replace boiler valve';

let company, employee;

test.beforeEach(async () => {
  company = await createCompany();
  employee = await company.addEmployee('Jonas Weber');
});

const createTask = (fields = {}) =>
  company.admin.api.post('/tasks', {
    unitId: employee.user.unitId,
    title: TITLE,
    ...fields,
  });

const getColumn = (page, name) =>
  page.getByRole('region', { name, exact: true });

async function fetchOnlyTask() {
  const { tasks } = await employee.api.get('/tasks');
  expect(tasks).toHaveLength(1);
  return tasks[0];
}

async function openEditor(page) {
  await signInToConsole(
    page,
    company.admin,
    `/tasks?task=new&assignee=${employee.user.unitId}`,
  );
  await fillField(page, 'Title', TITLE);
}

test("acceptance check 9: the manager's card shows each state that the employee taps on the phone", async ({
  page,
  createPhonePage,
}) => {
  const phonePage = await createPhonePage();
  await signInOnPhone(phonePage, employee);
  await signInToConsole(
    page,
    await company.addManager(),
    `/map?unit=${employee.user.unitId}`,
  );

  await clickButton(page, 'Assign task');
  await fillField(page, 'Title', TITLE);
  await submitDialog(page, 'Send task');
  await page.getByRole('link', { name: 'Message', exact: true }).click();
  const card = page.getByRole('log').getByRole('article', { name: TITLE });
  await expect(card.getByLabel('Progress: Sent')).toBeVisible();

  for (const [buttonName, stateName] of [
    ['Accept', 'Accepted'],
    ['Arrived', 'Arrived'],
    ['Done', 'Done'],
  ]) {
    await clickButton(phonePage, buttonName);
    await expect(card.getByLabel(`Progress: ${stateName}`)).toBeVisible();
  }
});

test('moves a card to the next column without a reload', async ({ page }) => {
  const task = await createTask();
  await signInToConsole(page, company.admin, '/tasks');
  await expect(getColumn(page, 'Sent')).toContainText(TITLE);

  await employee.api.patch(`/tasks/${task.id}`, { state: 'accepted' });

  await expect(getColumn(page, 'Accepted')).toContainText(TITLE);
});

test('sends a task to a point that was right-clicked on the map', async ({
  page,
}) => {
  await signInToConsole(page, company.admin);
  await page
    .getByRole('region', { name: 'Map', exact: true })
    .click({ button: 'right' });
  await clickButton(page, 'Send a task here');

  await fillField(page, 'Title', TITLE);
  await clickButton(page, 'Assign to');
  await page
    .getByRole('listbox', { name: 'Assign to' })
    .getByRole('option')
    .click();
  const coordinates = await page
    .getByPlaceholder('Address (optional)')
    .inputValue();
  await submitDialog(page, 'Send task');

  const [targetLat, targetLon] = coordinates.split(', ').map(Number);
  expect(await fetchOnlyTask()).toMatchObject({
    targetLat,
    targetLon,
    targetAddress: null,
  });
});

test('sends an address that the map does not know as typed', async ({
  page,
}) => {
  await openEditor(page);

  await page.getByPlaceholder('Address (optional)').fill('Gate 4, old brewery');
  await submitDialog(page, 'Send task');

  expect(await fetchOnlyTask()).toMatchObject({
    targetAddress: 'Gate 4, old brewery',
    targetLat: null,
  });
});

test("reads a typed due time in the company's time zone", async ({ page }) => {
  const { timeZone } = await company.admin.api.get('/company/settings');
  await openEditor(page);
  await clickButton(page, 'Tomorrow');

  await clickButton(page, 'Due');
  await page.getByLabel('Hour', { exact: true }).click();
  await page.keyboard.type('1430');
  await clickButton(page, 'Done');
  await submitDialog(page, 'Send task');

  const { dueAt } = await fetchOnlyTask();
  expect(new Date(dueAt).toLocaleTimeString('en-GB', { timeZone })).toBe(
    '14:30:00',
  );
});

test('keeps the typed task when sending fails', async ({ page }) => {
  await openEditor(page);
  await page.route('**/tasks', route => route.abort());

  await clickButton(page, 'Send task');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Cannot reach the server',
  );
  await expect(page.getByLabel('Title')).toHaveValue(TITLE);
});

test('restores the Overdue filter after a reload', async ({ page }) => {
  await createTask({ title: 'Read the meter' });
  await createTask({ dueAt: new Date(Date.now() - 600_000).toISOString() });
  await signInToConsole(page, company.admin, '/tasks');

  await page.getByText('Overdue 1').click();
  await page.waitForURL(/overdue/);
  await page.reload();

  await expect(page.getByRole('article')).toHaveText([
    /Replace boiler valve.*overdue/,
  ]);
});

test("restores a task's open detail after a reload", async ({ page }) => {
  await createTask();
  await signInToConsole(page, company.admin, '/tasks');
  await page.getByRole('link', { name: TITLE }).press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.reload();

  await expect(page.getByRole('dialog')).toContainText(TITLE);
});

test('cancels a task from its detail', async ({ page }) => {
  const task = await createTask();
  await signInToConsole(page, company.admin, `/tasks?task=${task.id}`);

  await clickButton(page, 'Cancel task');
  await submitDialog(page, 'Yes, cancel it');

  await expect(
    getColumn(page, 'Done').getByRole('article', { name: TITLE }),
  ).toContainText('Cancelled');
});
