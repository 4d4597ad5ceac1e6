import { expect } from '@playwright/test';

import { getItemRows, openPreview } from './support/preview';
import { test } from './support/test';

test('a downloaded backup restores its records on an empty install', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back up' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to a folder' }).click();
  const backupPath = await (await download).path();

  // An item count selects the in-memory store, which ignores the sample in the browser's storage.
  await openPreview(page, { data: 0 });
  await page.getByRole('tab', { name: 'Settings' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore' }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getItemRows(page, 'Cordless drill')).toBeVisible();
});
