import { expect } from '@playwright/test';

import { findLayoutFaults } from './support/layout/findLayoutFaults';
import { test } from './support/test';

const ELLIPSIS = 'width: 20px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

const HTML_BY_EXPECTED_FAULT = {
  'split word: Ladder': '<p style="width: 20px; overflow-wrap: break-word">Ladder</p>',
  'clipped word: Ladder': '<p style="height: 8px; overflow: hidden">Ladder</p>',
  'clipped word: $20.00': `<p style="${ELLIPSIS}">$20.00</p>`,
  'overlap: Ladder': '<div style="height: 4px">Ladder</div><div>Drill</div>',
  'clipped control: Save':
    '<div style="overflow: hidden"><p role="button" style="width: 200%">Save</p></div>',
  'overlap: Save':
    '<div role="button">Save</div><div role="button" style="margin-top: -8px">Cancel</div>',
  'clipped number: Amount':
    '<input aria-label="Amount" inputmode="decimal" value="1000000" style="width: 20px">',
  'small touch target: Save': '<p role="button" style="height: 43px">Save</p>',
};

const VALID_HTML_BY_DESCRIPTION = {
  'text that a scroll view can reveal': '<p style="height: 8px; overflow: auto">Ladder</p>',
  'an ellipsis in text that is not an amount': `<p style="${ELLIPSIS}">Ladder</p>`,
};

for (const [expectedFault, html] of Object.entries(HTML_BY_EXPECTED_FAULT)) {
  test(`findLayoutFaults reports "${expectedFault}"`, async ({ page }) => {
    await page.setContent(`<main id="root">${html}</main>`);

    expect(await findLayoutFaults(page)).toContain(expectedFault);
  });
}

for (const [description, html] of Object.entries(VALID_HTML_BY_DESCRIPTION)) {
  test(`findLayoutFaults accepts ${description}`, async ({ page }) => {
    await page.setContent(`<main id="root">${html}</main>`);

    expect(await findLayoutFaults(page)).toEqual([]);
  });
}
