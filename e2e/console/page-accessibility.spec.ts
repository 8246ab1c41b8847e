import { createCompany } from '../support/accounts';
import {
  chooseAccountMenuItem,
  findSeriousViolations,
  signInToConsole,
} from '../support/console-app';
import { expect, getConsoleUrl, test } from '../support/fixtures';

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

for (const theme of ['dark', 'light']) {
  test(`Tasks, Chats, Admin and Settings have no serious axe violation in the ${theme} theme`, async ({
    page,
  }) => {
    test.slow();
    const { admin, views } = await createViews();
    await signInToConsole(page, admin, '/tasks');
    if (theme === 'light') {
      await chooseAccountMenuItem(page, 'Use light theme');
    }

    for (const [path, loadedText] of Object.entries(views)) {
      await page.goto(getConsoleUrl(path));
      await expect(page.locator('body')).toContainText(loadedText);
      expect.soft(await findSeriousViolations(page), path).toEqual([]);
    }
  });
}
