import {
  findSeriousViolationsByTheme,
  selectSystemTheme,
} from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { getUnitDetails, signInToConsole } from '../support/console-app';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import {
  addLocatedTracker,
  addTrackerWithTrip,
} from '../support/tracker-factories';

const NO_VIOLATIONS = { dark: [], light: [] };

/** Each path has a text that shows once its view has loaded the data of `createViewData`. */
const LOADED_TEXT_BY_PATH = {
  '/tasks': 'Gate 4',
  '/tasks?task=:taskId': 'Cancel task',
  '/tasks?task=new': 'Send task',
  '/chats/:userId': 'Today',
  '/chats?dialog=new': 'Employee',
  '/chats?dialog=group': 'Off shift',
  '/admin/users': 'Jonas Weber',
  '/admin/users?dialog=app': 'Create invitation',
  '/admin/units': 'Van 04',
  '/admin/drivers': 'No driver',
  '/admin/deletion-requests': '30 days left',
  '/admin/audit-log': 'invited Jonas Weber',
  '/admin/company': 'Keep history',
  '/settings': 'Appearance',
  '/settings/tracking-notice': 'Version 1',
  '/settings/access-log': 'Nothing so far',
  '/settings/my-data': 'What gets deleted',
};

test.beforeEach(({ page }) => selectSystemTheme(page));

async function createViewData() {
  const { admin, addEmployee, addTracker } = await createCompany();
  const { user, api } = await addEmployee('Jonas Weber');
  await addTracker('Van 04');
  const task = await admin.api.post('/tasks', {
    unitId: user.unitId,
    title: 'Replace boiler valve',
    targetAddress: 'Gate 4',
    dueAt: new Date(Date.now() - 600_000).toISOString(),
  });
  await api.post('/deletion-requests', {});
  return { admin, taskId: task.id, userId: user.id };
}

test('sign-in has no serious axe violation', async ({ page }) => {
  await page.goto(getConsoleUrl());
  await page.getByLabel('Login').waitFor();

  expect(await findSeriousViolationsByTheme(page)).toEqual(NO_VIOLATIONS);
});

test('the live map has no serious axe violation', async ({ page }) => {
  const company = await createCompany();
  const van = await addTrackerWithTrip(company, 'Van 01');
  await addLocatedTracker(company, 'Van 02');
  await addLocatedTracker(company, 'Van 03', { ageS: 3_600 });
  await company.addTracker('Van 04');
  await signInToConsole(page, company.admin, `/map?unit=${van.id}`);
  await getUnitDetails(page).getByText('Last stop').waitFor();

  await page.getByRole('button', { name: '2 units here' }).click();
  await page.getByRole('dialog').waitFor();

  expect(await findSeriousViolationsByTheme(page)).toEqual(NO_VIOLATIONS);
});

test('History has no serious axe violation', async ({ page }) => {
  const company = await createCompany();
  const van = await addTrackerWithTrip(company, 'Van 01');
  await signInToConsole(page, company.admin, `/history?unit=${van.id}`);

  await page.getByRole('option', { name: '1.0 km' }).click();

  expect(await findSeriousViolationsByTheme(page)).toEqual(NO_VIOLATIONS);
});

for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
  test(`${path} has no serious axe violation`, async ({ page }) => {
    const { admin, taskId, userId } = await createViewData();

    await signInToConsole(
      page,
      admin,
      path.replace(':taskId', taskId).replace(':userId', userId),
    );
    await expect(page.locator('body')).toContainText(loadedText);

    expect(await findSeriousViolationsByTheme(page)).toEqual(NO_VIOLATIONS);
  });
}
