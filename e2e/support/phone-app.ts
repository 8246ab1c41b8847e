import { expect, getPreviewUrl } from './fixtures';

/** Opens the phone app without the preview's frame. Reloading the page restarts the app. */
export async function openPhoneApp(page) {
  await page.goto(new URL('/preview/app.html', getPreviewUrl()).href);
}

export async function submitSignInForm(page, { login, password }) {
  await page.getByLabel('Login', { exact: true }).fill(login);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app and waits for the home screen of `account`. */
export async function signInOnPhone(page, account) {
  await openPhoneApp(page);
  await submitSignInForm(page, account);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** While the phone is offline, its requests fail and its socket is closed. */
export async function setPhoneOnline(page, isOnline) {
  await page.evaluate(
    value => window.previewServices.connectivity.setOnline(value),
    isOnline,
  );
}
