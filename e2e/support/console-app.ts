import { expect, getConsoleUrl } from './fixtures';
import { clickButton } from './user-actions';

export const getRail = page =>
  page.getByRole('navigation', { name: 'Sections' });

export const getUnitDetails = page =>
  page.getByRole('region', { name: 'Unit details' });

/** Gets a session cookie without the sign-in form, opens `path` and waits for the console. */
export async function signInToConsole(page, { login, password }, path = '/') {
  const origin = process.env.E2E_API_URL;
  await page.request.post(`${origin}/auth/console-login`, {
    headers: { origin },
    data: { login, password, remember: true },
    failOnStatusCode: true,
  });
  await page.goto(getConsoleUrl(path));
  await getRail(page).waitFor();
  // The root path redirects to the role's first page once that page's chunk has loaded.
  await page.waitForURL(/\/console\/\w/);
}

export async function chooseAccountMenuItem(page, name) {
  await page.getByRole('button', { name: /^Account:/ }).click();
  await page.getByRole('menuitem', { name }).click();
  await page.getByRole('menu').waitFor({ state: 'hidden' });
}

export async function chooseRowAction(page, rowName, actionName) {
  await clickButton(page, `Actions for ${rowName}`);
  await page.getByRole('menuitem', { name: actionName }).click();
}

/** Makes the console follow the browser's color scheme from its next load. */
export function selectSystemTheme(page) {
  return page.addInitScript(() =>
    localStorage.setItem('crewlight.preferences', '{"theme":"system"}'),
  );
}

export const expectTheme = (page, theme) =>
  expect(page.locator('html')).toHaveAttribute(
    'data-mantine-color-scheme',
    theme,
  );
