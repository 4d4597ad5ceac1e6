import { screen } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { buildItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import type { RenderedApp } from '@test/renderApp';

import { renderSettings } from './renderSettings';

const ITEM_WITH_PHOTO = buildItem({ photoUri: 'photos/drill.jpg' });

async function saveToDirectory({ user }: RenderedApp, rowName: string): Promise<void> {
  await pressButton(user, rowName);
  await pressButton(user, 'Save to a folder');
}

test('Back up reads "Never" before the first backup', async () => {
  await renderSettings([buildItem()]);

  expect(screen.getByRole('button', { name: 'Back up' })).toHaveAccessibilityValue({
    text: 'Never',
  });
});

test('Back up shows the date of the last backup', async () => {
  const app = await renderSettings([buildItem()]);

  await saveToDirectory(app, 'Back up');

  expect(screen.getByRole('button', { name: 'Back up' })).toHaveAccessibilityValue({
    text: 'Jan 7',
  });
});

test('the sheet counts what the backup will contain', async () => {
  const { user } = await renderSettings([ITEM_WITH_PHOTO, buildItem({ id: 'item-2' })]);

  await pressButton(user, 'Back up');

  expect(screen.getByText('2 records and 1 photo')).toBeOnTheScreen();
});

test('an empty app explains that there is nothing to back up', async () => {
  const { user } = await renderSettings();

  await pressButton(user, 'Back up');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test.each([
  ['Back up', 'Backup saved'],
  ['Export spreadsheet', 'Spreadsheet saved'],
])('%s confirms with "%s"', async (rowName, expectedMessage) => {
  const app = await renderSettings([buildItem()]);

  await saveToDirectory(app, rowName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Share passes the backup to the share sheet', async () => {
  const { services, user } = await renderSettings([buildItem()]);

  await pressButton(user, 'Back up');
  await pressButton(user, 'Share');

  expect(services.shareService.sharedFiles).toMatchObject([
    { name: 'backby-backup-2027-01-07.zip' },
  ]);
});

test('a later export does not delete a shared file', async () => {
  const app = await renderSettings([buildItem()]);
  await pressButton(app.user, 'Back up');
  await pressButton(app.user, 'Share');

  await saveToDirectory(app, 'Export spreadsheet');

  expect(app.services.documentStore.getTemporaryFileNames()).toContain(
    'backby-backup-2027-01-07.zip',
  );
});

test('a backup reports a photo whose file is missing', async () => {
  const app = await renderSettings([ITEM_WITH_PHOTO]);

  await saveToDirectory(app, 'Back up');

  expect(screen.getByText(/1 photo couldn't be read/)).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  const app = await renderSettings([buildItem()]);
  app.services.documentStore.failAlways('appendBytes');

  await saveToDirectory(app, 'Back up');

  expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
});

describe('while a backup is running', () => {
  /** Starts a backup that waits for its only photo until `resumeBackup` is called. */
  async function startPausedBackup(): Promise<RenderedApp & { resumeBackup: () => void }> {
    const app = await renderSettings([ITEM_WITH_PHOTO]);
    const resumeBackup = jest.fn();
    jest
      .spyOn(app.services.photoStore, 'readBytes')
      .mockReturnValue(
        new Promise((resolve) => resumeBackup.mockImplementation(() => resolve(Uint8Array.of(1)))),
      );
    await saveToDirectory(app, 'Back up');
    return { ...app, resumeBackup };
  }

  test('a progress bar is shown', async () => {
    await startPausedBackup();

    expect(screen.getByRole('progressbar', { name: 'Creating backup' })).toBeOnTheScreen();
  });

  test('Cancel stops it before a file is saved', async () => {
    const { services, user, resumeBackup } = await startPausedBackup();

    await pressButton(user, 'Cancel');
    await runAndFlush(resumeBackup);

    expect(services.documentStore.savedFiles).toEqual([]);
  });

  test('Cancel returns to Settings without an error', async () => {
    const { user, resumeBackup } = await startPausedBackup();

    await pressButton(user, 'Cancel');
    await runAndFlush(resumeBackup);

    expect(screen.getByRole('button', { name: 'Back up' })).toBeOnTheScreen();
  });
});
