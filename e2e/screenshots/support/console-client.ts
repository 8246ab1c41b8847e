import { CONSOLE_PAGE_OPTIONS } from '../../support/browser-options';
import { signInToConsole } from '../../support/console-app';
import { getConsoleUrl } from '../../support/fixtures';

const LAYOUTS = [
  {
    name: 'dark-1440',
    colorScheme: 'dark',
    viewport: { width: 1440, height: 900 },
  },
  {
    name: 'light-820',
    colorScheme: 'light',
    viewport: { width: 820, height: 900 },
  },
];

/** The next page load applies `language`. The system theme lets a layout switch it in place. */
function savePreferences(page, language) {
  return page.evaluate(
    preferences =>
      localStorage.setItem(
        'crewlight.preferences',
        JSON.stringify(preferences),
      ),
    { theme: 'system', language },
  );
}

export const consoleClient = {
  name: 'console',
  pageOptions: CONSOLE_PAGE_OPTIONS,
  layouts: LAYOUTS,
  translatedLayouts: LAYOUTS,

  setOnline: (page, isOnline) => page.context().setOffline(!isOnline),

  async start(page, account) {
    await (account
      ? signInToConsole(page, account, '/settings')
      : page.goto(getConsoleUrl('/sign-in')));
  },

  async open(page, path) {
    await savePreferences(page, 'en');
    await page.goto(getConsoleUrl(path));
  },

  async applyLayout(page, { colorScheme, viewport }) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
  },

  /** Every view has a URL, so a reload returns to it. */
  async reloadData(page, language) {
    await savePreferences(page, language);
    await page.reload();
  },
};
