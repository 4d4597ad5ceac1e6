import { expect, type Locator, type Page } from '@playwright/test';

import { getItemRows, openPreview } from './support/preview';
import { test } from './support/test';

function getControlPanel(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Preview controls' });
}

function getPermissionOption(page: Page, permissionName: string, statusName: string): Locator {
  return page
    .getByRole('radiogroup', { name: permissionName })
    .getByRole('radio', { name: statusName });
}

async function openItemForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).click();
}

test('a phone-sized window has no control panel', async ({ page }) => {
  await openPreview(page);

  await expect(getControlPanel(page)).toHaveCount(0);
});

test('a reload does not seed the sample data again', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => fakeServices.photoStore.deleteAllPhotos());

  await openPreview(page);

  expect(await page.evaluate(() => fakeServices.photoStore.listPhotos())).toEqual([]);
});

test('a generated dataset leaves the stored photos unchanged', async ({ page }) => {
  await openPreview(page);
  await openPreview(page, { data: 100 });

  await openPreview(page);

  expect(await page.evaluate(() => fakeServices.photoStore.listPhotos())).toHaveLength(3);
});

test('a covered list does not mount all of its rows', async ({ page }) => {
  await openPreview(page, { data: 1000 });

  await openItemForm(page);

  expect(await page.getByTestId('item-row').count()).toBeLessThan(50);
});

test('navigation does not change the document title', async ({ page }) => {
  await openPreview(page);

  await openItemForm(page);

  await expect(page).toHaveTitle('Backby');
});

test('a mouse drag scrolls a row of chips', async ({ page }) => {
  await openPreview(page);
  await openItemForm(page);

  await page.getByText('1 week', { exact: true }).dragTo(page.getByText('Pick', { exact: true }));

  await expect(page.getByText('1 month', { exact: true })).toBeInViewport();
});

test('shared text appears in the share sheet', async ({ page }) => {
  await openPreview(page);

  await page.evaluate(() => fakeServices.shareService.shareText('Hi Maria'));

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('Hi Maria');
});

test('the system settings sheet changes a permission', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => fakeServices.systemSettings.openAppSettings());

  await getPermissionOption(page, 'Camera', 'Deny').check();

  expect(await page.evaluate(() => fakeServices.camera.getPermissionStatus())).toBe('denied');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app has the size of a phone screen', async ({ page }) => {
    await openPreview(page);

    expect(await page.getByRole('main').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('a sheet has the width of the phone screen', async ({ page }) => {
    await openPreview(page);

    await page.getByRole('button', { name: 'Status filter' }).click();

    expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ width: 390 });
  });

  test('"Advance to the next reminder" delivers it as a banner', async ({ page }) => {
    await openPreview(page);

    await page.getByRole('button', { name: 'Advance to the next reminder' }).click();

    await expect(page.getByRole('region', { name: 'Delivered notifications' })).toContainText(
      'Folding chairs',
    );
  });

  test('"Advance a day" persists across a reload', async ({ page }) => {
    await openPreview(page);
    await page.getByRole('button', { name: 'Advance a day' }).click();

    await page.reload();

    await expect(getControlPanel(page)).toContainText('Fri, Jan 8');
  });

  test('a permission persists across a reload', async ({ page }) => {
    await openPreview(page);
    await getPermissionOption(page, 'Notifications', 'Deny').check();

    await page.reload();

    await expect(getPermissionOption(page, 'Notifications', 'Deny')).toBeChecked();
  });

  test('"Fail writes" makes a write reject', async ({ page }) => {
    await openPreview(page, { data: 'empty' });

    await page.getByRole('switch', { name: 'Fail writes' }).check();

    await expect(
      page.evaluate(() => fakeServices.keyValueStore.setItem('key', 'value')),
    ).rejects.toThrow('Injected failure in setItem(key)');
  });

  test('"Reset to empty" removes the sample data', async ({ page }) => {
    await openPreview(page);

    await page.getByRole('button', { name: 'Reset to empty' }).click();

    await expect(page.getByText('Nothing tracked yet')).toBeVisible();
  });

  test('"Reset to sample" seeds the sample data', async ({ page }) => {
    await openPreview(page, { data: 'empty' });

    await page.getByRole('button', { name: 'Reset to sample' }).click();

    await expect(getItemRows(page, 'Cordless drill')).toBeVisible();
  });
});
