import type { Page } from '@playwright/test';

import type { Scene } from './scene';
import { clickButton, clickControl, waitForRole } from './steps';

async function injectWriteFailure(page: Page): Promise<void> {
  await page.evaluate(() => fakeServices.keyValueStore.failAlways('setItem'));
}

async function reloadWithCorruptItems(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('backby.items', 'invalid JSON'));
  await page.reload();
}

async function injectDatePickerRenderError(page: Page): Promise<void> {
  await page.evaluate(() => {
    // React and the crash reporter log the error, which would fail the test.
    console.error = () => undefined;
    fakeServices.datePicker = {
      presentation: 'inline',
      InlinePicker() {
        throw new Error('Injected failure in InlinePicker');
      },
    };
  });
}

export const FAILURE_SCENES: Scene[] = [
  {
    name: 'save-failure',
    steps: [
      injectWriteFailure,
      clickControl('tab', 'Settings'),
      clickControl('switch', 'Remind again when overdue'),
      waitForRole('button', 'Retry'),
    ],
  },
  {
    name: 'load-failure',
    steps: [reloadWithCorruptItems, waitForRole('heading', "Couldn't open your records")],
  },
  {
    name: 'crash',
    steps: [
      injectDatePickerRenderError,
      clickControl('tab', 'Settings'),
      clickButton('Time of day'),
      waitForRole('heading', 'Something went wrong'),
    ],
  },
];
