import { findSeriousViolationsByTheme } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import {
  getUnitDetails,
  selectSystemTheme,
  signInToConsole,
} from '../support/console-app';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import {
  addLocatedTracker,
  addTrackerWithTrip,
} from '../support/tracker-factories';

const NO_VIOLATIONS = { dark: [], light: [] };

test.beforeEach(({ page }) => selectSystemTheme(page));

/** Returns the admin, and each view's path with a text that shows once it has loaded. */
async function createViews() {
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
  const views = {
    '/tasks': 'Gate 4',
    [`/tasks?task=${task.id}`]: 'Cancel task',
    '/tasks?task=new': 'Send task',
    [`/chats/${user.id}`]: 'Today',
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
  return { admin, views };
}

/** Navigates as the browser's Back button does, without loading the console and axe again. */
function navigateInPage(page, path) {
  return page.evaluate(url => {
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, getConsoleUrl(path));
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

// The views share one page, because a test for each takes about three times as long.
test('Tasks, Chats, Admin and Settings have no serious axe violation', async ({
  page,
}) => {
  test.slow();
  const { admin, views } = await createViews();
  await signInToConsole(page, admin, '/settings');

  for (const [path, loadedText] of Object.entries(views)) {
    // Unmounts the previous view, whose text could match `loadedText`.
    await navigateInPage(page, '/missing');
    await expect(page.getByRole('main')).toContainText('Page not found');
    await expect(page.getByRole('dialog')).toBeHidden();
    await navigateInPage(page, path);
    await expect(page.locator('body')).toContainText(loadedText);
    expect
      .soft(await findSeriousViolationsByTheme(page), path)
      .toEqual(NO_VIOLATIONS);
  }
});
