import { expect } from '@playwright/test';

import { getItemRows, openPreview, swipeRow } from './support/preview';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
});

test('a right swipe marks the item returned', async ({ page }) => {
  await swipeRow(getItemRows(page, 'Piranesi'), 'right');

  await expect(page.getByText('Piranesi marked returned')).toBeVisible();
  await expect(getItemRows(page, 'Piranesi')).toHaveCount(0);
});

test('Undo restores a returned item', async ({ page }) => {
  await swipeRow(getItemRows(page, 'Piranesi'), 'right');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getItemRows(page, 'Piranesi')).toContainText('1 day overdue');
});

test('a left swipe deletes the item after a confirmation', async ({ page }) => {
  await swipeRow(getItemRows(page, 'Piranesi'), 'left');

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Deleted Piranesi')).toBeVisible();
  await expect(getItemRows(page, 'Piranesi')).toHaveCount(0);
});

test('a swipe does not open the item', async ({ page }) => {
  await swipeRow(getItemRows(page, 'Piranesi'), 'left');

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Backby' })).toBeVisible();
});

test('a row opens on a tap after a swipe', async ({ page }) => {
  await swipeRow(getItemRows(page, 'Piranesi'), 'left');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await getItemRows(page, 'Piranesi').click();

  await expect(page.getByRole('heading', { name: 'Piranesi', exact: true })).toBeVisible();
});

test('a reload keeps a new record', async ({ page }) => {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Ladder');
  await page.getByRole('radio', { name: 'James' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await getItemRows(page, 'Ladder').waitFor();

  await page.reload();

  await expect(getItemRows(page, 'Ladder')).toContainText(/James Carter.*Jan 8/);
});
