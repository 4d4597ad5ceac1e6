import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails when the page logs an error or throws. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') pageErrors.push(message.text());
      });

      await runTest(pageErrors);

      expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});
