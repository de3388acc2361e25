import { expect, test as baseTest } from '@playwright/test';

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    // Without a connection to Metro, saving a file cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    await runTest(page);

    expect(errors, 'browser console errors').toEqual([]);
  },
});
