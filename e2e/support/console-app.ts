import AxeBuilder from '@axe-core/playwright';
import { getConsoleUrl } from './fixtures';
import { clickButton, submitSignInForm } from './user-actions';

export const getRail = page =>
  page.getByRole('navigation', { name: 'Sections' });

/** Requests `path`, signs in on the form that it redirects to, and waits for the console. */
export async function signInToConsole(page, account, path = '/') {
  await page.goto(getConsoleUrl(path));
  await submitSignInForm(page, account);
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

/** Returns one line per element that has a serious or critical axe violation. */
export async function findSeriousViolations(page) {
  // Axe would measure the contrast of a popover that is still fading in.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
