import { expect } from '@playwright/test';
import { disableWebGl } from '../../support/browser-features';
import { CONSOLE_PAGE_OPTIONS } from '../../support/browser-options';
import { signInToConsole } from '../../support/console-app';
import { getConsoleUrl } from '../../support/fixtures';
import { waitUntilIdle } from './capture';

const createLayout = (theme, width) => ({
  name: `${theme}-${width}`,
  theme,
  viewport: { width, height: 900 },
});

const LAYOUTS = [createLayout('dark', 1440), createLayout('light', 820)];

/** Stands in for the Redux DevTools extension, and publishes the store as `window.consoleStore`. */
function exposeStore() {
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    (...enhancers) =>
    createStore =>
    (...parameters) => {
      const createEnhancedStore = enhancers.reduceRight(
        (next, enhance) => enhance(next),
        createStore,
      );
      const store = createEnhancedStore(...parameters);
      // The later stores belong to Recharts.
      window.consoleStore ??= store;
      return store;
    };
}

function changePreferences(page, changes) {
  return page.evaluate(
    payload =>
      void window.consoleStore.dispatch({
        type: 'preferences/preferencesChanged',
        payload,
      }),
    changes,
  );
}

/** Has the effect of loading `url` at a fraction of the cost: the page mounts again on an empty store. */
function restartConsole(page, url) {
  return page.evaluate(async nextUrl => {
    const { dispatch } = window.consoleStore;
    dispatch({
      type: 'session/sessionEnded',
      payload: { status: 'open', failure: null },
    });
    dispatch({ type: 'api/resetApiState' });
    // An edited form blocks the navigation until it has unmounted.
    await Promise.resolve();
    window.history.replaceState(window.history.state, '', nextUrl);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

export const consoleClient = {
  name: 'console',
  pageOptions: CONSOLE_PAGE_OPTIONS,
  layouts: LAYOUTS,
  translatedLayouts: LAYOUTS,
  extraLayouts: [createLayout('dark', 820), createLayout('light', 1440)],

  async setOnline(page, isOnline) {
    await page.context().setOffline(!isOnline);
    await page
      .getByText('Connection lost')
      .waitFor({ state: isOnline ? 'detached' : 'attached' });
  },

  async start(page, account) {
    await page.addInitScript(exposeStore);
    await (account
      ? signInToConsole(page, account, '/settings')
      : page.goto(getConsoleUrl('/sign-in')));
  },

  async open(page, path) {
    await restartConsole(page, getConsoleUrl(path));
    await changePreferences(page, { language: 'en' });
    await waitUntilIdle(page);
  },

  async applyLayout(page, { theme, viewport }) {
    await page.setViewportSize(viewport);
    await changePreferences(page, { theme });
  },

  /** A picture does not show that a table has more columns than fit. */
  async checkLayout(page) {
    const overflowPx = await page.evaluate(() => {
      const frame = document.querySelector('[role=group]:has(> table)');
      return frame ? frame.scrollWidth - frame.clientWidth : 0;
    });
    expect.soft(overflowPx, "the table's horizontal overflow").toBe(0);
  },

  /** Only a response state needs an empty cache. Every view has a URL, so a restart returns to it. */
  async reloadData(page, language, stateName?) {
    if (stateName) {
      await restartConsole(page, page.url());
    }
    await changePreferences(page, { language });
  },
};

/** Has no WebGL, so that every map shows its fallback. */
export const consoleClientWithoutMap = {
  ...consoleClient,
  async start(page, account) {
    await disableWebGl(page);
    await consoleClient.start(page, account);
  },
};
