import { expect, type Page } from '@playwright/test';

import { getItemRows, openPreview } from './support/preview';
import { test } from './support/test';

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await clickButton(page, 'Add item');
});

test('a usual loan takes four taps: Add item, person, due date, Save', async ({ page }) => {
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();

  await page.keyboard.type('Ladder');
  await page.getByRole('radio', { name: 'James' }).click();
  await page.getByRole('radio', { name: '1 week' }).click();
  await clickButton(page, 'Save');

  await expect(getItemRows(page, 'Ladder')).toContainText(/James Carter.*Jan 14/);
});

test('a photo from the camera appears in the saved row', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('Bicycle');
  await page.getByRole('radio', { name: 'Maria' }).click();

  await clickButton(page, 'Add photo');
  await clickButton(page, 'Take photo');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Use photo');
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await clickButton(page, 'Save');

  await expect(getItemRows(page, 'Bicycle').locator('img')).toBeVisible();
});

test.describe('in the area between the status bar and an open keyboard', () => {
  test.use({ viewport: { width: 390, height: 461 } });

  test('every control of the four taps is visible without scrolling', async ({ page }) => {
    const controls = [
      page.getByRole('textbox', { name: 'Title' }),
      page.getByRole('radio', { name: 'James' }),
      page.getByRole('radio', { name: '1 week' }),
      page.getByRole('button', { name: 'Save' }),
    ];

    for (const control of controls) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
  });
});
