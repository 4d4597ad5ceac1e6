import { expect } from '@playwright/test';

import { advanceToNextReminder, openPreview } from './support/preview';
import { test } from './support/test';

test('a delivered reminder opens its item', async ({ page }) => {
  await openPreview(page);
  await advanceToNextReminder(page);

  await page
    .getByRole('button', {
      name: 'Folding chairs (2 of 5) is due back from James Carter in 1 day.',
    })
    .click();

  await expect(page.getByRole('heading', { name: 'Folding chairs' })).toBeVisible();
});
