import { expect, test as base } from '@playwright/test';
import { createPage, saveScreenshot, waitUntilIdle } from './capture';
import { interceptReads, restoreReads } from './response-states';

const TRANSLATED_LANGUAGES = ['es', 'ru'];

/** The text or label of an element to click, or a function of the page. */
type Step = string | RegExp | ((page) => Promise<unknown>);

type DataState = 'offline' | 'long' | 'empty' | 'error' | 'loading';

interface Scene {
  name: string;
  /** The console page to load. A phone scene starts on the tabs. */
  path?: string;
  steps?: Step[];
  /** Run once the responses are intercepted, on a screen that would keep showing its previous data. */
  refetchSteps?: Step[];
  /** Run before each screenshot, once its layout and language apply. */
  captureSteps?: Step[];
  /** Matches the API paths whose lists are cleared for the empty state. */
  emptyPath?: RegExp;
  /** True when the scene has no loading, error, offline or long-content state of its own. */
  isStatic?: boolean;
  /** For a scene that has only some of the states. */
  states?: DataState[];
  /** True when a change of language leaves the scene's text as it is. */
  isEnglishOnly?: boolean;
  /** True when the steps cause one page error on purpose. */
  hasPageError?: boolean;
  /** Replaces the client's layouts. */
  layouts?: object[];
}

function listDataStates({ states, isStatic, emptyPath }: Scene): DataState[] {
  if (states || isStatic) {
    return states ?? [];
  }
  return emptyPath
    ? ['offline', 'long', 'empty', 'error', 'loading']
    : ['offline', 'long', 'error', 'loading'];
}

const test = base.extend({
  /** Returns the worker's page for a client and a login. It signs in only once. */
  getPage: [
    async ({ browser }, use) => {
      let current;
      await use(async (client, login) => {
        if (current?.client !== client || current.login !== login) {
          await current?.page.close();
          const page = await createPage(browser, client.pageOptions);
          await client.start(
            page,
            login && { login, password: process.env.E2E_DEMO_PASSWORD },
          );
          current = { client, login, page };
        }
        return current.page;
      });
    },
    { scope: 'worker' },
  ],
});

async function clickElement(page, name) {
  // A phone keeps the screens below the current one in the page.
  await page
    .getByText(name, { exact: true })
    .or(page.getByLabel(name, { exact: true }))
    .and(page.locator(':visible:not([aria-hidden="true"] *)'))
    .first()
    .click();
}

async function runSteps(page, steps: Step[] = []) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : clickElement(page, step));
  }
}

function defineScene(client, login, scene: Scene) {
  const layouts = scene.layouts ?? client.layouts;
  const dataStates = listDataStates(scene);
  let page;
  const pageErrors = [];
  const recordPageError = error => pageErrors.push(error);

  async function captureLayouts(stateName, stateLayouts = layouts) {
    for (const layout of stateLayouts) {
      await client.applyLayout(page, layout);
      await runSteps(page, scene.captureSteps);
      await saveScreenshot(
        page,
        `${client.name}/${scene.name}.${stateName}.${layout.name}`,
      );
      await client.checkLayout?.(page);
    }
  }

  test.beforeAll(async ({ getPage }) => {
    page = await getPage(client, login);
    page.on('pageerror', recordPageError);
    await client.applyLayout(page, layouts[0]);
    await client.open(page, scene.path);
    await runSteps(page, scene.steps);
    if (scene.hasPageError) {
      await expect.poll(() => pageErrors).toHaveLength(1);
      pageErrors.pop();
    }
  });
  test.beforeEach(() => client.applyLayout(page, layouts[0]));
  test.afterEach(() => expect(pageErrors.splice(0)).toEqual([]));
  test.afterAll(async () => {
    page.off('pageerror', recordPageError);
    await restoreReads(page);
    await client.cleanUp?.(page);
  });

  test('normal', async () => {
    await captureLayouts('normal');
    if (dataStates.includes('loading')) {
      await captureLayouts('normal', client.extraLayouts ?? []);
    }
  });

  if (dataStates.includes('offline')) {
    test('offline', async () => {
      await waitUntilIdle(page);
      await client.setOnline(page, false);
      await captureLayouts('offline');
      await client.setOnline(page, true);
    });
  }

  for (const language of scene.isEnglishOnly ? [] : TRANSLATED_LANGUAGES) {
    test(language, async () => {
      await client.reloadData(page, language);
      await captureLayouts(language, client.translatedLayouts);
    });
  }

  for (const stateName of dataStates.filter(name => name !== 'offline')) {
    test(stateName, async () => {
      await interceptReads(page, stateName, scene);
      await client.reloadData(page, 'en', stateName);
      await runSteps(page, scene.refetchSteps);
      await captureLayouts(stateName);
      await restoreReads(page);
    });
  }
}

/** Defines one test per scene and state. With a null `login`, the scenes are signed out. */
export function defineScenes(client, login, scenes: Scene[]) {
  for (const scene of scenes) {
    test.describe(scene.name, () => defineScene(client, login, scene));
  }
}
