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

function chooseFile(page, { login, deviceId }) {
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

test('imports a corrected file, and its downloaded code activates the account', async ({
  page,
}) => {
  const company = await createCompany();
  const login = generateLogin();
  await signInToConsole(page, company.admin, '/admin/import');

  await chooseFile(page, { login, deviceId: '3,56E+14' });
  await expect(page.getByRole('cell')).toHaveText([
    '4',
    'Device ID',
    '3,56E+14',
    /rounded this number/,
  ]);
  expect(await findSeriousViolations(page)).toEqual([]);

  await chooseFile(page, { login, deviceId: randomUUID() });
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  const csvFile = await downloadFile(
    page.getByRole('button', { name: 'Download CSV' }),
  );
  const [activationCode] = csvFile.text.match(ACTIVATION_CODE_PATTERN);

  expect(await activateAccount(activationCode)).toMatchObject({ login });
  await page.getByRole('link', { name: 'View units' }).click();
  await expect(page.getByRole('row')).toContainText(['Luca Moretti', 'Van 12']);
});
