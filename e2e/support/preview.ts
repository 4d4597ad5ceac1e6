import type { Locator, Page } from '@playwright/test';

import type { PreviewParametersInput } from '@dev/preview/previewParameters';

/** Thursday 7 January 2027, 12:00 in the time zone of playwright.config.ts. */
const START_TIME = new Date('2027-01-07T12:00:00+01:00');
const SWIPE_STEP_COUNT = 12;

/** Opens the preview with its clock at `START_TIME` and waits for Home. */
export async function openPreview(
  page: Page,
  parameters: PreviewParametersInput = {},
): Promise<void> {
  const query = new URLSearchParams({ now: START_TIME.toISOString() });
  Object.entries(parameters).forEach(([name, value]) => query.set(name, String(value)));
  await page.goto(`/?${query}`);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

/** Matches the rows of the visible screen only: covered screens stay mounted. */
export function getItemRows(page: Page, text?: string): Locator {
  return page.getByTestId('item-row').filter({ visible: true, hasText: text });
}

export async function swipeRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  // `hover` waits until the row is in view, stationary and not covered.
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error(`swipeRow requires a visible row: ${row}`);
  }
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  const offsetX = box.width * (direction === 'right' ? 0.35 : -0.35);
  const { mouse } = row.page();
  await mouse.move(centerX - offsetX, centerY);
  await mouse.down();
  await mouse.move(centerX + offsetX, centerY, { steps: SWIPE_STEP_COUNT });
  await mouse.up();
}

/** Waits until a reminder is scheduled, then advances the clock to it. */
export async function advanceToNextReminder(page: Page): Promise<void> {
  const fireAt = await page.waitForFunction(() => fakeServices.scheduler.getScheduled()[0]?.fireAt);
  await fireAt.evaluate((now) => now && fakeServices.clock.setNow(now));
}
