import { createCompany, generateLogin, PASSWORD } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openPhoneApp, signInOnPhone } from '../support/phone-app';

const getPastTime = minuteCount =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

const clickButton = (scope, name) =>
  scope.getByRole('button', { name }).click();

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
  await clickButton(page, /^Add$/);
  await clickButton(page, 'Invite a person');
  await page.getByRole('textbox', { name: 'Name' }).fill('Nora Klein');
  await page.getByRole('textbox', { name: 'Login' }).fill(generateLogin());
  await clickButton(page, 'Create invitation');
  const activationCode = await page
    .getByText(/^[A-Z\d]{4,}(-[A-Z\d]{4,})+$/)
    .innerText();

  const employeePage = await createPhonePage();
  await openPhoneApp(employeePage);
  await clickButton(employeePage, 'I have an invitation code');
  await employeePage
    .getByRole('textbox', { name: 'Invitation code' })
    .fill(activationCode);
  await employeePage.getByLabel('New password').fill(PASSWORD);
  await clickButton(employeePage, 'Activate and sign in');

  await expect(
    employeePage.getByRole('tab', { name: 'My Day', selected: true }),
  ).toBeVisible();
});

test("acceptance check 11: a completed deletion request removes the employee's fixes", async ({
  page,
  createPhonePage,
}) => {
  const company = await createCompany();
  const employee = await company.addEmployee('Jonas Weber');
  await employee.api.put(`/shifts/${crypto.randomUUID()}`, {
    startedAt: getPastTime(30),
    endedAt: getPastTime(10),
  });
  await employee.api.post('/fixes', {
    fixes: [
      { lat: 52.05, lon: 7.35, accuracyM: 8, recordedAt: getPastTime(20) },
    ],
  });
  async function listFixes() {
    const range = { from: getPastTime(60), to: getPastTime(0) };
    return (
      await company.admin.api.get(`/units/${employee.user.unitId}/fixes`, range)
    ).fixes;
  }

  const employeePage = await createPhonePage();
  await signInOnPhone(employeePage, employee);
  await employeePage.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(employeePage, 'Delete my data');
  await clickButton(employeePage, 'Request deletion');
  await clickButton(employeePage, 'Send request');

  await signInOnPhone(page, company.admin);
  await clickButton(page, 'Settings');
  await clickButton(page, /^Admin/);
  await clickButton(page, 'Deletion requests');
  const pendingItem = page.getByRole('group', { name: 'Jonas Weber' });
  await expect(pendingItem).toContainText('30 days left');
  expect(await listFixes()).toHaveLength(1);

  await clickButton(pendingItem, 'Delete data');
  await clickButton(page, 'Delete permanently');

  await expect(employeePage.getByText('Your data was deleted')).toBeVisible();
  expect(await listFixes()).toEqual([]);
});
