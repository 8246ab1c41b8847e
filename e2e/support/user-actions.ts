import { readFile } from 'node:fs/promises';
import { PASSWORD } from './accounts';

export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const fillField = (scope, label, text) =>
  scope.getByLabel(label, { exact: true }).fill(text);

/** Clicks a button of the open dialog and waits until the dialog closes. */
export async function submitDialog(page, buttonName) {
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await button.waitFor({ state: 'detached' });
}

/** Clicks `control` and returns the name and text of the file that it downloads. */
export async function downloadFile(control) {
  const downloadPromise = control.page().waitForEvent('download');
  await control.click();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function submitSignInForm(page, { login, password }) {
  await fillField(page, 'Login', login);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

export async function submitActivationForm(page, activationCode) {
  await page
    .getByRole('textbox', { name: 'Invitation code' })
    .fill(activationCode);
  await page.getByLabel('New password').fill(PASSWORD);
  await clickButton(page, 'Activate and sign in');
}
