import { expect, getPreviewUrl } from './fixtures';
import { submitSignInForm } from './user-actions';

/** Opens the phone app without the preview's frame. Reloading the page restarts the app. */
export async function openPhoneApp(page) {
  await page.goto(new URL('/preview/app.html', getPreviewUrl()).href);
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
