import { expect, type Locator, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './support/chromium';
import { getItemRows, openPreview } from './support/preview';
import { test } from './support/test';

test('a typed part repayment reduces the amount on Home', async ({ page }) => {
  await openPreview(page);
  await getItemRows(page, 'Concert').click();
  await page.getByRole('button', { name: 'Part return' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();

  await page.keyboard.type('12,50');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getItemRows(page, 'Concert')).toContainText('$47.50');
});

test.describe('in the photo viewer', () => {
  test.use({ hasTouch: true });

  function getPhoto(page: Page): Locator {
    return page.getByRole('img', { name: 'Photo of Cordless drill' });
  }

  async function getPhotoScale(page: Page): Promise<number> {
    const width = await getPhoto(page).evaluate((photo) => photo.getBoundingClientRect().width);
    return width / PHONE_VIEWPORT.width;
  }

  /** Uses the DevTools protocol, because Playwright's touchscreen has a single touch point. */
  async function pinchOutward(page: Page): Promise<void> {
    const devTools = await page.context().newCDPSession(page);
    const centerX = PHONE_VIEWPORT.width / 2;
    const y = PHONE_VIEWPORT.height / 2;
    for (const [index, offsetX] of [20, 40, 60, 80, 100, 120, 140, 160].entries()) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: centerX - offsetX, y },
          { x: centerX + offsetX, y },
        ],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await getItemRows(page, 'Cordless drill').click();
    await page.getByRole('button', { name: 'View photo' }).click();
    await getPhoto(page).waitFor();
  });

  test('a pinch enlarges the photo', async ({ page }) => {
    await pinchOutward(page);

    await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(1.5);
  });

  test('a double tap enlarges the photo 2.5 times', async ({ page }) => {
    await getPhoto(page).dblclick();

    await expect.poll(() => getPhotoScale(page)).toBe(2.5);
  });
});
