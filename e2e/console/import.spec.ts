import { randomUUID } from 'node:crypto';
import { findSeriousViolations } from '../support/accessibility';
import {
  activateAccount,
  createCompany,
  generateLogin,
} from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { downloadFile } from '../support/user-actions';

const ACTIVATION_CODE_PATTERN = /\w{4}-\w{4}-\w{4}/;
/** How a spreadsheet program writes a 15-digit number. */
const ROUNDED_DEVICE_ID = '3,56E+14';

let login;

test.beforeEach(async ({ page }) => {
  login = generateLogin();
  await signInToConsole(page, (await createCompany()).admin, '/admin/import');
});

function chooseFile(page, deviceId) {
  const lines = [
    '\ufeffSpring intake;;;',
    'Name;Login;Device ID;Team',
    `Luca Moretti;${login};;North`,
    `Van 12;;${deviceId};North`,
  ];
  return page.locator('input[type=file]').setInputFiles({
    name: 'intake.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** Returns the downloaded file of activation codes. */
async function importValidFile(page) {
  await chooseFile(page, randomUUID());
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  return downloadFile(page.getByRole('button', { name: 'Download CSV' }));
}

test('lists an invalid cell with its row, column and reason', async ({
  page,
}) => {
  await chooseFile(page, ROUNDED_DEVICE_ID);

  await expect(page.getByRole('cell')).toHaveText([
    '4',
    'Device ID',
    ROUNDED_DEVICE_ID,
    /rounded this number/,
  ]);
});

test('the error list has no serious axe violation', async ({ page }) => {
  await chooseFile(page, ROUNDED_DEVICE_ID);
  await page.getByText('rounded this number').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('adds the units of a corrected file', async ({ page }) => {
  await chooseFile(page, ROUNDED_DEVICE_ID);
  await page.getByText('rounded this number').waitFor();

  await importValidFile(page);
  await page.getByRole('link', { name: 'View units' }).click();

  await expect(page.getByRole('row')).toContainText(['Luca Moretti', 'Van 12']);
});

test('downloads a code that activates the imported account', async ({
  page,
}) => {
  const codeFile = await importValidFile(page);

  const [activationCode] = codeFile.text.match(ACTIVATION_CODE_PATTERN);
  expect(await activateAccount(activationCode)).toMatchObject({ login });
});
