import type { Scene, Step } from './scene';
import { clickButton, clickControl, waitForRole } from './steps';

const openSettings = clickControl('tab', 'Settings');

function pickRestoreFile(fixtureName: string): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Restore' }).click();
    await (await fileChooser).setFiles(`test/fixtures/v1/${fixtureName}`);
  };
}

const openRestorePreview = [
  openSettings,
  pickRestoreFile('backup.zip'),
  waitForRole('dialog', 'Restore this backup?'),
];

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', steps: [openSettings, waitForRole('heading', 'Settings')] },
  {
    name: 'settings-notifications-denied',
    parameters: { notifications: 'denied' },
    steps: [openSettings, waitForRole('heading', 'Settings')],
  },
  {
    name: 'settings-delete-all-dialog',
    steps: [openSettings, clickButton('Delete all data'), waitForRole('dialog')],
  },
  { name: 'backup-sheet', steps: [openSettings, clickButton('Back up'), waitForRole('dialog')] },
  { name: 'restore-preview-sheet', steps: openRestorePreview },
  {
    name: 'restore-result-sheet',
    steps: [
      ...openRestorePreview,
      clickButton('Restore'),
      waitForRole('dialog', 'Backup restored'),
    ],
  },
  {
    name: 'restore-error-dialog',
    steps: [
      openSettings,
      pickRestoreFile('photo.jpg'),
      waitForRole('dialog', "This isn't a Backby backup"),
    ],
  },
];
