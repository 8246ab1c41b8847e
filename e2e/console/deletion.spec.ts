import { createCompany, generatePhoneNumber } from '../support/accounts';
import { chooseRowAction, signInToConsole } from '../support/console-app';
import {
  addEmployeeWithFix,
  listRecentFixes,
} from '../support/employee-factories';
import { expect, test } from '../support/fixtures';
import { clickButton, submitDialog } from '../support/user-actions';

test("acceptance check 11: completing an employee's deletion request removes their fixes", async ({
  page,
  createPage,
}) => {
  const company = await createCompany();
  const employee = await addEmployeeWithFix(company);
  const employeePage = await createPage();
  await signInToConsole(page, company.admin, '/admin/deletion-requests');
  await signInToConsole(employeePage, employee, '/settings/my-data');

  await clickButton(employeePage, 'Request deletion');
  await submitDialog(employeePage, 'Send request');
  const row = page.getByRole('row', { name: 'Jonas Weber' });
  await expect(row).toContainText(/Pending.*30 days left/);
  expect(await listRecentFixes(company.admin, employee)).toHaveLength(1);

  await clickButton(row, 'Delete data');
  await submitDialog(page, 'Delete permanently');

  expect(await listRecentFixes(company.admin, employee)).toHaveLength(0);
  await expect(employeePage.getByText('Your data was deleted')).toBeVisible();
});

test('files a deletion request for a removed basic phone', async ({ page }) => {
  const { admin } = await createCompany();
  await admin.api.post('/units', {
    name: 'Otto Brandt',
    kind: 'employee',
    source: 'network',
    phoneNumber: generatePhoneNumber(),
  });
  await signInToConsole(page, admin, '/admin/units');
  await chooseRowAction(page, 'Otto Brandt', 'Remove unit');
  await submitDialog(page, 'Remove unit');

  await page.getByText('Removed', { exact: true }).click();
  await chooseRowAction(page, 'Otto Brandt', 'Request data deletion');
  await submitDialog(page, 'Add to the queue');

  await page.getByRole('link', { name: 'Deletion requests' }).click();
  await expect(page.getByRole('row', { name: 'Otto Brandt' })).toContainText(
    'Pending',
  );
});

test('files a deletion request for an employee who has left', async ({
  page,
}) => {
  const company = await createCompany();
  const { user } = await company.addEmployee('Jonas Weber');
  await company.admin.api.patch(`/users/${user.id}`, { isActive: false });
  await signInToConsole(page, company.admin, '/admin/users');

  await chooseRowAction(page, 'Jonas Weber', 'Request data deletion');
  await submitDialog(page, 'Add to the queue');

  expect(await company.admin.api.get('/deletion-requests')).toMatchObject([
    { userId: user.id, state: 'pending' },
  ]);
});
