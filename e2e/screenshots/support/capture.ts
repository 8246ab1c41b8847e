import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from '../../support/vite-builds';
import { drawMaps, suspendMapDrawing } from './map-drawing';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const IDLE_DURATION_MS = 150;
/** MapLibre parses tiles in workers, and the page cannot observe when they finish. */
const MAP_IDLE_DURATION_MS = 900;
/** Removing a map terminates its worker, whose requests then never report an end. */
const MAP_WORKER_URL = /\/geo\/tiles\/|maplibre-gl-worker/;
const MAP_WORKER_TIMEOUT_MS = 15_000;

/** Per page: the requests in flight, and when one last started or ended. */
const networkStates = new WeakMap();

/** Live positions would refill an emptied unit list and keep the map rendering. */
function dropUnitUpdates(socket) {
  socket.connectToServer().onMessage(message => {
    if (!message.includes('"unit:update"')) {
      socket.send(message);
    }
  });
}

export async function createPage(browser, pageOptions) {
  const page = await browser.newPage({
    ...pageOptions,
    reducedMotion: 'reduce',
    timezoneId: process.env.TZ,
  });
  await suspendMapDrawing(page);
  await page.routeWebSocket(/socket\.io/, dropUnitUpdates);
  const network = { pendingRequests: new Set(), changedAtMs: 0 };
  networkStates.set(page, network);
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      network.pendingRequests.clear();
    }
    network.pendingRequests.add(request);
    if (MAP_WORKER_URL.test(request.url())) {
      setTimeout(
        () => network.pendingRequests.delete(request),
        MAP_WORKER_TIMEOUT_MS,
      ).unref();
    }
  });
  page.on('requestfinished', request => untrackRequest(page, request));
  page.on('requestfailed', request => untrackRequest(page, request));
  return page;
}

/** After this call, `waitUntilIdle` no longer waits for `request`. */
export function untrackRequest(page, request) {
  const network = networkStates.get(page);
  network.pendingRequests.delete(request);
  network.changedAtMs = Date.now();
}

export async function waitUntilIdle(page) {
  const network = networkStates.get(page);
  let startedAtMs;
  do {
    startedAtMs = Date.now();
    const hasMap = (await page.locator('canvas:visible').count()) > 0;
    await sleep(hasMap ? MAP_IDLE_DURATION_MS : IDLE_DURATION_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  } while (
    network.pendingRequests.size > 0 ||
    network.changedAtMs > startedAtMs
  );
}

/** Saves screenshots/`name`.png. */
export async function saveScreenshot(page, name) {
  await page.mouse.move(0, 0);
  await waitUntilIdle(page);
  await drawMaps(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}
