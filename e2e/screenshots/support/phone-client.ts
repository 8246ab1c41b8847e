import { disableWebGl } from '../../support/browser-features';
import { PHONE_PAGE_OPTIONS } from '../../support/browser-options';
import { openPhoneApp, setPhoneOnline } from '../../support/phone-app';
import { submitSignInForm } from '../../support/user-actions';
import { waitUntilIdle } from './capture';

const SMALL_VIEWPORT = { width: 360, height: 740 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const SMALL_LAYOUT = {
  name: 'dark-360',
  theme: 'dark',
  viewport: SMALL_VIEWPORT,
  textScale: 1,
};

export const LARGE_TEXT_LAYOUT = {
  ...SMALL_LAYOUT,
  name: 'dark-360-large-text',
  textScale: 1.3,
};

/** Together they show each state in both themes, at both widths and at both text sizes. */
const LAYOUTS = [
  LARGE_TEXT_LAYOUT,
  { name: 'light-430', theme: 'light', viewport: LARGE_VIEWPORT, textScale: 1 },
];

export function dispatchAction(page, type, payload?) {
  return page.evaluate(
    action => void window.previewRuntime.store.dispatch(action),
    { type, payload },
  );
}

async function setOnline(page, isOnline) {
  await setPhoneOnline(page, isOnline);
  await page.waitForFunction(
    isExpected =>
      (window.previewRuntime.store.getState().connection.socketState ===
        'connected') ===
      isExpected,
    isOnline,
  );
}

const changePreferences = (page, changes) =>
  dispatchAction(page, 'preferences/preferencesChanged', changes);

export const clearApiCache = page => dispatchAction(page, 'api/resetApiState');

/** Chats are stored outside the API cache. A new session clears them, and a reconnection requests them. */
export async function reloadMessaging(page) {
  await setOnline(page, false);
  await page.evaluate(() => {
    const { store } = window.previewRuntime;
    const session = store.getState().session.current;
    store.dispatch({ type: 'session/sessionEnded', payload: null });
    store.dispatch({ type: 'session/sessionStarted', payload: session });
  });
  await setOnline(page, true);
}

/** While `window.overriddenSnapshot` is set, the screens read it in place of the sharing engine's. */
function enableSnapshotOverride(page) {
  return page.evaluate(() => {
    const { sharing } = window.previewRuntime;
    const { getSnapshot } = sharing;
    sharing.getSnapshot = () => window.overriddenSnapshot ?? getSnapshot();
  });
}

export const phoneClient = {
  name: 'phone',
  pageOptions: PHONE_PAGE_OPTIONS,
  layouts: LAYOUTS,
  extraLayouts: [SMALL_LAYOUT],
  translatedLayouts: [SMALL_LAYOUT],
  setOnline,

  async start(page, account) {
    await openPhoneApp(page);
    await enableSnapshotOverride(page);
    if (account) {
      await submitSignInForm(page, account);
      await page.getByRole('tablist').waitFor();
    }
  },

  /** Navigates back to the tabs, which costs far less than a restart. */
  async open(page) {
    await changePreferences(page, { language: 'en' });
    await clearApiCache(page);
    const exitButtons = page.getByRole('button', {
      name: /^(Back|Clear|Close|Discard|Not now|Restart)$/,
    });
    await waitUntilIdle(page);
    while ((await exitButtons.count()) > 0) {
      await exitButtons.last().click();
      await waitUntilIdle(page);
    }
  },

  async applyLayout(page, { theme, viewport, textScale }) {
    await page.setViewportSize(viewport);
    await changePreferences(page, { theme });
    await page.evaluate(scale => window.setPreviewTextScale(scale), textScale);
  },

  /** Stays on the current screen. A translation keeps the data, and with it any open sheet. */
  async reloadData(page, language, stateName?) {
    await changePreferences(page, { language });
    if (stateName) {
      await clearApiCache(page);
    }
  },

  async cleanUp(page) {
    await page.evaluate(() => {
      window.overriddenSnapshot = null;
      return window.previewRuntime.sharing.finishShiftAndUpload();
    });
  },
};

/** Has no WebGL. The Map tab shows its list fallback, and the other screens render faster. */
export const phoneClientWithoutMap = {
  ...phoneClient,
  async start(page, account) {
    await disableWebGl(page);
    await phoneClient.start(page, account);
  },
};
