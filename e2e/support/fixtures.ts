import { test as base, expect } from '@playwright/test';
import { PHONE_PAGE_OPTIONS } from './browser-options';

export { expect };

export const getPreviewUrl = () => process.env.E2E_PREVIEW_URL;

export const getConsoleUrl = (path = '/') =>
  `${process.env.E2E_API_URL}/console${path}`;

export const test = base.extend({
  /** Fails the test when a page throws an uncaught error. */
  pageErrors: async ({ browserName }, use) => {
    const pageErrors = [];
    await use(pageErrors);
    expect(pageErrors, `uncaught errors in ${browserName}`).toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    context.on('weberror', webError => pageErrors.push(webError.error()));
    await use(context);
  },

  /** Opens a blank phone-sized page with its own storage, for a second device. */
  createPhonePage: async ({ browser, pageErrors }, use) => {
    const pages = [];
    await use(async () => {
      const page = await browser.newPage(PHONE_PAGE_OPTIONS);
      page.on('pageerror', error => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});
