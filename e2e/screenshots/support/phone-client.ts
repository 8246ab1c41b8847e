import { PHONE_PAGE_OPTIONS } from '../../support/browser-options';
import { openPhoneApp, setPhoneOnline } from '../../support/phone-app';
import { submitSignInForm } from '../../support/user-actions';
import { waitUntilIdle } from './capture';

const SMALL_VIEWPORT = { width: 360, height: 740 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const LAYOUTS = [
  { name: 'dark-360', theme: 'dark', viewport: SMALL_VIEWPORT, textScale: 1 },
  {
    name: 'light-360-large-text',
    theme: 'light',
    viewport: SMALL_VIEWPORT,
    textScale: 1.3,
  },
  { name: 'light-430', theme: 'light', viewport: LARGE_VIEWPORT, textScale: 1 },
];

function dispatchAction(page, type, payload?) {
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

export const phoneClient = {
  name: 'phone',
  pageOptions: PHONE_PAGE_OPTIONS,
  layouts: LAYOUTS,
  translatedLayouts: LAYOUTS.slice(0, 1),
  setOnline,

  async start(page, account) {
    await openPhoneApp(page);
    if (account) {
      await submitSignInForm(page, account);
      await page.getByRole('tablist').waitFor();
    }
  },

  /** Navigates back to the tabs, which costs far less than a restart. */
  async open(page) {
    await this.reloadData(page, 'en');
    const exitButtons = page.getByRole('button', {
      name: /^(Back|Close|Discard)$/,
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
    await page.evaluate(
      scale =>
        document.documentElement.style.setProperty('--text-scale', scale),
      textScale,
    );
  },

  /** Stays on the current screen, which requests its data again. */
  async reloadData(page, language) {
    await changePreferences(page, { language });
    await dispatchAction(page, 'api/resetApiState');
  },

  async cleanUp(page) {
    await page.evaluate(() =>
      window.previewRuntime.sharing.finishShiftAndUpload(),
    );
  },
};

/** Has no WebGL. The Map tab shows its list fallback, and the other screens render faster. */
export const phoneClientWithoutMap = {
  ...phoneClient,
  async start(page, account) {
    await page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await phoneClient.start(page, account);
  },
};
