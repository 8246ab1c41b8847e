import { createCompany, generateLogin } from '../support/accounts';
import {
  addEmployeeWithFix,
  listRecentFixes,
} from '../support/employee-factories';
import { expect, test } from '../support/fixtures';
import { openPhoneApp, signInOnPhone } from '../support/phone-app';
import { clickButton, submitActivationForm } from '../support/user-actions';

test('acceptance check 4: an empty company shows "No units yet" and Add', async ({
  page,
}) => {
  const company = await createCompany();

  await signInOnPhone(page, company.admin);

  await expect(page.getByText('No units yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add', exact: true }),
  ).toBeVisible();
});

test('an invited employee activates with the code from Admin', async ({
  page,
  createPhonePage,
}) => {
  const company = await createCompany();
  await signInOnPhone(page, company.admin);
  await clickButton(page, 'Add');
  await clickButton(page, /^Invite a person/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Nora Klein');
  await page.getByRole('textbox', { name: 'Login' }).fill(generateLogin());
  await clickButton(page, 'Create invitation');
  const activationCode = await page
    .getByText(/^[A-Z\d]{4,}(-[A-Z\d]{4,})+$/)
    .innerText();

  const employeePage = await createPhonePage();
  await openPhoneApp(employeePage);
  await clickButton(employeePage, 'I have an invitation code');
  await submitActivationForm(employeePage, activationCode);

  await expect(
    employeePage.getByRole('tab', { name: 'My Day', selected: true }),
  ).toBeVisible();
});

test("acceptance check 11: a completed deletion request removes the employee's fixes", async ({
  page,
  createPhonePage,
}) => {
  const company = await createCompany();
  const employee = await addEmployeeWithFix(company);

  const employeePage = await createPhonePage();
  await signInOnPhone(employeePage, employee);
  await employeePage.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(employeePage, /^Delete my data/);
  await clickButton(employeePage, 'Request deletion');
  await clickButton(employeePage, 'Send request');

  await signInOnPhone(page, company.admin);
  await clickButton(page, 'Settings');
  await clickButton(page, /^Admin/);
  await clickButton(page, /^Deletion requests/);
  const pendingItem = page.getByRole('group', { name: 'Jonas Weber' });
  await expect(pendingItem).toContainText('30 days left');
  expect(await listRecentFixes(company.admin, employee)).toHaveLength(1);

  await clickButton(pendingItem, 'Delete data');
  await clickButton(page, 'Delete permanently');

  await expect(employeePage.getByText('Your data was deleted')).toBeVisible();
  expect(await listRecentFixes(company.admin, employee)).toHaveLength(0);
});
