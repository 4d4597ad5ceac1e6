import { expect, type Locator, type Page } from '@playwright/test';

import { openPreview } from './support/preview';
import { test } from './support/test';

// A screen holds about 12 rows, and the list keeps a few more for scrolling.
const MAX_MOUNTED_ROW_COUNT = 40;
const SCROLL_DISTANCE = 20_000;

async function openPeople(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'People' }).click();
}

async function openPersonPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'Choose person' }).click();
}

function getMountedRows(page: Page): Locator {
  return page.getByTestId('person-row');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { data: 1000, peopleCount: 500, contactCount: 5000 });
});

for (const [screenName, openScreen] of [
  ['People', openPeople],
  ['the Person picker', openPersonPicker],
] as const) {
  test(`${screenName} mounts only the visible rows of 500 people and 5,000 contacts`, async ({
    page,
  }) => {
    await openScreen(page);
    const rows = getMountedRows(page);
    await rows.first().hover();
    const firstRowText = await rows.first().textContent();

    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect.poll(() => rows.first().textContent()).not.toBe(firstRowText);

    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}
