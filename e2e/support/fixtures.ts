import { test as base, expect } from '@playwright/test';
import { PHONE_PAGE_OPTIONS } from './browser-options';

export { expect };

/** Chromium logs these itself, also when the app handles their cause. */
const EXPECTED_MESSAGES = [
  // Tests abort requests, cause refusals and go offline. A 5xx status still fails the test.
  /^Failed to load resource: (net::ERR_FAILED|.* status of 4\d\d )/,
  /^WebSocket (connection to .* failed|is already in CLOSING or CLOSED state)/,
  // Without a GPU, the compositor reads each WebGL frame back.
  /GPU stall due to ReadPixels/,
];

export const getPreviewUrl = () => process.env.E2E_PREVIEW_URL;

export const getConsoleUrl = (path = '/') =>
  `${process.env.E2E_API_URL}/console${path}`;

export const test = base.extend({
  /** Makes the test fail when a page of the given context throws, or logs an error or a warning. */
  watchContext: async ({ browserName }, use) => {
    const messages = [];
    await use(context => {
      context.on('weberror', webError => messages.push(webError.error()));
      context.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !EXPECTED_MESSAGES.some(pattern => pattern.test(message.text()))
        ) {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });
    });
    expect(messages, `errors and warnings in ${browserName}`).toEqual([]);
  },

  context: async ({ context, watchContext }, use) => {
    watchContext(context);
    await use(context);
  },

  /** Opens a blank page with its own storage, for a second device. */
  createPage: async ({ browser, watchContext }, use) => {
    const pages = [];
    await use(async options => {
      const page = await browser.newPage(options);
      watchContext(page.context());
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },

  createPhonePage: ({ createPage }, use) =>
    use(() => createPage(PHONE_PAGE_OPTIONS)),
});
