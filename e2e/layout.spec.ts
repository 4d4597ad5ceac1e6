import { expect } from '@playwright/test';

import type { PreviewParametersInput } from '@dev/preview/previewParameters';

import { findLayoutFaults } from './support/layout/findLayoutFaults';
import { getScene, SCENES } from './support/scenes/catalog';
import { openScene, type Scene } from './support/scenes/scene';
import { test } from './support/test';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
/** A list mounts only the rows near the viewport. */
const TALL_VIEWPORT = { ...SMALLEST_VIEWPORT, height: 6000 };

const LIST_SCENES = ['home', 'people', 'person', 'picker'].map(getScene);
/** These have icons that 200% text omits, or amounts. For the other scenes, 200% is the worst case. */
const DEFAULT_TEXT_SIZE_SCENES = [
  'form-money',
  'form-edit',
  'item',
  'item-overdue-with-photo',
  'item-money',
  'item-partial-return-sheet',
  'person-settle-dialog',
  'settings-notifications-denied',
  'restore-preview-sheet',
].map(getScene);

function defineLayoutTests(scenes: Scene[], parameters: PreviewParametersInput): void {
  for (const scene of scenes) {
    test(`${scene.name} has no layout fault with extreme data`, async ({ page }) => {
      await openScene(page, scene, { data: 'extreme', ...parameters });

      // A list positions its rows again after it has measured them.
      await expect.poll(() => findLayoutFaults(page)).toEqual([]);
    });
  }
}

test.describe('at 320×568', () => {
  test.use({ viewport: SMALLEST_VIEWPORT });

  test.describe('100% text', () =>
    defineLayoutTests(DEFAULT_TEXT_SIZE_SCENES, { currency: 'CHF' }));
  test.describe('200% text', () => defineLayoutTests(SCENES, { fontScale: 2 }));
});

test.describe('at 320 wide, including the rows below the screen', () => {
  test.use({ viewport: TALL_VIEWPORT });

  test.describe('100% text', () => defineLayoutTests(LIST_SCENES, { currency: 'CHF' }));
  test.describe('200% text', () => defineLayoutTests(LIST_SCENES, { fontScale: 2 }));
});
