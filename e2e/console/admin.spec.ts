import {
  activateAccount,
  createCompany,
  generateLogin,
  generatePhoneNumber,
  runOperatorCommand,
} from '../support/accounts';
import { enableAnimations } from '../support/browser-features';
import {
  chooseRowAction,
  getRail,
  signInToConsole,
} from '../support/console-app';
import { addEmployeeWithFix } from '../support/employee-factories';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import { openPhoneApp } from '../support/phone-app';
import { reportPositions } from '../support/tracker-factories';
import {
  clickButton,
  fillField,
  submitActivationForm,
  submitDialog,
} from '../support/user-actions';

const readInvitationCode = page =>
  page.getByLabel('Invitation code').innerText();

async function fillAddForm(page, optionName, fields) {
  await page.getByRole('button', { name: 'Add a unit' }).first().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: optionName })
    .click();
  for (const [label, text] of Object.entries(fields)) {
    await fillField(page, label, text);
  }
}

test('acceptance check 4: an empty company shows "No units yet" and an Add button', async ({
  page,
}) => {
  await signInToConsole(page, (await createCompany()).admin);
  await expect(page.getByText('No units yet')).toBeVisible();

  await page.getByRole('link', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('dialog', { name: 'Add a unit' })).toBeVisible();
});

test("a new company goes from the operator's command to a located employee, tracker and basic phone", async ({
  page,
  createPhonePage,
}) => {
  const deviceId = crypto.randomUUID();
  const phoneNumber = generatePhoneNumber();
  const { activationCode } = await runOperatorCommand(
    'create-company',
    '--name=Veldmark Heating',
    `--admin-login=${generateLogin()}`,
    '--time-zone=Europe/Berlin',
  );
  await page.goto(getConsoleUrl('/activate'));
  await submitActivationForm(page, activationCode);
  await getRail(page).getByRole('link', { name: 'Admin' }).click();
  await page.getByRole('link', { name: 'Units' }).click();

  await fillAddForm(page, 'Invite a person', {
    Name: 'Nora Klein',
    Login: generateLogin(),
  });
  await clickButton(page, 'Create invitation');
  const employeeCode = await readInvitationCode(page);
  await submitDialog(page, 'Done');
  await fillAddForm(page, 'Add a tracker', {
    Name: 'Van 04',
    'Device ID': deviceId,
  });
  await submitDialog(page, 'Add tracker');
  await fillAddForm(page, 'Add a basic phone', {
    Name: 'Otto Brandt',
    'Phone number': phoneNumber,
  });
  await submitDialog(page, 'Add and ask for consent');

  const phonePage = await createPhonePage();
  await openPhoneApp(phonePage);
  await clickButton(phonePage, 'I have an invitation code');
  await submitActivationForm(phonePage, employeeCode);
  await clickButton(phonePage, 'Start shift');
  await clickButton(phonePage, 'Agree and start shift');
  await reportPositions({ deviceId }, [{}]);
  await getRail(page).getByRole('link', { name: 'Map' }).click();
  await page.getByRole('option', { name: 'Otto Brandt' }).click();
  await clickButton(page, 'Locate now');

  await expect(page.getByRole('option')).toHaveText([
    /Nora Klein.*(Stopped|Moving)/,
    /Otto Brandt.*Stopped/,
    /Van 04.*Stopped/,
  ]);
});

test('deactivates an account', async ({ page }) => {
  const company = await createCompany();
  await company.addEmployee('Jonas Weber');
  await signInToConsole(page, company.admin, '/admin/users');

  await chooseRowAction(page, 'Jonas Weber', 'Deactivate account');
  await submitDialog(page, 'Deactivate account');

  await expect(page.getByRole('row', { name: 'Jonas Weber' })).toContainText(
    'Deactivated',
  );
});

test('shows a working code after a password reset', async ({ page }) => {
  const company = await createCompany();
  const { user } = await company.addEmployee('Jonas Weber');
  await signInToConsole(page, company.admin, '/admin/users');

  await chooseRowAction(page, 'Jonas Weber', 'Reset password');
  await submitDialog(page, 'Reset password');

  const account = await activateAccount(await readInvitationCode(page));
  expect(account.user.id).toBe(user.id);
});

test("returns the focus to a row's menu when its dialog closes", async ({
  page,
}) => {
  await enableAnimations(page);
  await signInToConsole(page, (await createCompany()).admin, '/admin/users');
  const menuButton = page.getByRole('button', {
    name: 'Actions for Ines Vogel',
  });
  await menuButton.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Rename' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('assigns a driver to a vehicle', async ({ page }) => {
  const company = await createCompany();
  await company.addEmployee('Jonas Weber');
  await company.addTracker('Van 04');
  await signInToConsole(page, company.admin, '/admin/drivers');

  await clickButton(page, 'Assign a driver');
  await clickButton(page.getByRole('dialog'), 'Driver');
  await page.getByRole('option', { name: 'Jonas Weber' }).click();
  await submitDialog(page, 'Done');

  await expect(page.getByRole('row', { name: 'Van 04' })).toContainText(
    'Jonas Weber',
  );
});

test('saves a retention period only after showing what it deletes', async ({
  page,
}) => {
  const company = await createCompany();
  await addEmployeeWithFix(company, { ageDays: 40 });
  const fetchRetentionDays = async () =>
    (await company.admin.api.get('/company/settings')).retentionDays;
  await signInToConsole(page, company.admin, '/admin/company');

  await page.getByRole('combobox', { name: 'Keep history' }).click();
  await page.getByRole('option', { name: '30 days' }).click();
  await expect(page.getByRole('dialog')).toContainText('1Positions to delete');
  expect(await fetchRetentionDays()).toBeNull();
  await submitDialog(page, 'Delete older history');

  expect(await fetchRetentionDays()).toBe(30);
});

test("restores a table's search and order after a reload", async ({ page }) => {
  const company = await createCompany();
  await Promise.all(['Van 2', 'Van 10', 'Truck 1'].map(company.addTracker));
  await signInToConsole(page, company.admin, '/admin/units');
  await clickButton(page, 'Name');
  await page.getByRole('searchbox').fill('van');
  await page.waitForURL(/search=van/);

  await page.reload();

  await expect(page.getByRole('row')).toHaveText([/^Name/, /Van 10/, /Van 2/]);
});
