import { createCompany, PASSWORD } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import {
  chooseAccountMenuItem,
  expectTheme,
  signInToConsole,
} from '../support/console-app';
import { addEmployeeWithFix } from '../support/employee-factories';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  downloadFile,
  fillField,
  submitDialog,
} from '../support/user-actions';

let company, employee;

test.beforeEach(async () => {
  company = await createCompany();
  employee = await addEmployeeWithFix(company);
});

test('shows an employee who viewed their location', async ({ page }) => {
  await company.admin.api.get(`/units/${employee.user.unitId}`);

  await signInToConsole(page, employee, '/settings/access-log');

  await expect(page.getByRole('row', { name: 'Ines Vogel' })).toContainText(
    'Viewed your position',
  );
});

test("downloads an employee's data", async ({ page }) => {
  await signInToConsole(page, employee, '/settings/my-data');

  const file = await downloadFile(
    page.getByRole('button', { name: 'Download', exact: true }),
  );

  expect(file.text).toContain(employee.login);
});

test('switches to the light theme from the account menu', async ({ page }) => {
  await signInToConsole(page, employee, '/settings');

  await chooseAccountMenuItem(page, 'Use light theme');

  await expectTheme(page, 'light');
});

test('changes the password', async ({ page }) => {
  const password = 'staple battery horse';
  await signInToConsole(page, employee, '/settings');
  await clickButton(page, 'Change password');

  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', password);
  await submitDialog(page, 'Save password');

  const { user } = await createApiClient().post('/auth/login', {
    login: employee.login,
    password,
  });
  expect(user.id).toBe(employee.user.id);
});

test('removes the expiry of the session cookie once Remember me is turned off', async ({
  page,
  context,
}) => {
  await signInToConsole(page, employee, '/settings');
  const rememberSwitch = page.getByRole('switch', { name: 'Remember me' });
  await expect(rememberSwitch).toBeChecked();

  await rememberSwitch.press('Space');

  await expect(rememberSwitch).not.toBeChecked();
  expect(await context.cookies()).toContainEqual(
    expect.objectContaining({ name: 'crewlight_session', expires: -1 }),
  );
});
