import { createCompany, runOperatorCommand } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  openPhoneApp,
  setPhoneOnline,
  signInOnPhone,
} from '../support/phone-app';
import { submitSignInForm } from '../support/user-actions';

test('acceptance check 1: a suspended company is refused', async ({ page }) => {
  const company = await createCompany();
  await runOperatorCommand('suspend-company', '--id', company.id);
  await openPhoneApp(page);

  await submitSignInForm(page, company.admin);

  await expect(page.getByRole('alert')).toHaveText(
    'Service is not active for your company.',
  );
});

test('acceptance check 2: Remember me reopens on the Map', async ({ page }) => {
  const company = await createCompany();
  await signInOnPhone(page, await company.addManager());

  await page.reload();

  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  // A unit added now can only arrive over a connection that has signed in again.
  await company.addTracker('Van 04');
  await expect(page.getByText('Not on map (1)')).toBeVisible();
});

test('acceptance check 3: sign-out without Remember me leaves blank fields', async ({
  page,
}) => {
  const company = await createCompany();
  await signInOnPhone(page, company.admin);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Remember me' }).uncheck();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Login', { exact: true })).toHaveValue('');
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('');
});

test('a password reset signs an offline phone out when it reconnects', async ({
  page,
}) => {
  const company = await createCompany();
  const employee = await company.addEmployee();
  await signInOnPhone(page, employee);
  await setPhoneOnline(page, false);
  await company.admin.api.post(`/users/${employee.user.id}/password-resets`);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Who viewed my location' }).click();
  await expect(page.getByText('Could not load this').last()).toBeVisible();

  await setPhoneOnline(page, true);

  await expect(
    page.getByText('You were signed out. Sign in again.'),
  ).toBeVisible();
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('');
});
