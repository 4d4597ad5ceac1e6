import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { buildItem } from '@test/builders';
import { pressButton, pressTab } from '@test/interactions';
import type { RenderedApp } from '@test/renderApp';

import { buildArchive, flipBit } from '../../model/__tests__/archives';

import { renderSettings } from './renderSettings';

const ITEM_WITH_PHOTO = buildItem({ title: 'Ladder', photoUri: 'photos/ladder.jpg' });
const ARCHIVE = buildArchive(
  { items: [ITEM_WITH_PHOTO] },
  { 'photos/ladder.jpg': [strToU8('photo content'), { level: 0 }] },
);
const TRUNCATED_ARCHIVE = ARCHIVE.slice(0, ARCHIVE.length / 2);

async function pickArchive({ services, user }: RenderedApp, bytes: Uint8Array): Promise<void> {
  services.documentStore.setPickedFile({ name: 'backby-backup-2027-01-05.zip', bytes });
  await pressButton(user, 'Restore');
}

async function pickAndRestore(app: RenderedApp, bytes: Uint8Array): Promise<void> {
  await pickArchive(app, bytes);
  await pressButton(app.user, 'Restore');
}

describe('the preview', () => {
  test("shows the backup's date", async () => {
    await pickArchive(await renderSettings(), ARCHIVE);

    expect(screen.getByText('Backup from Jan 5, 11:00 AM')).toBeOnTheScreen();
  });

  test('counts the new, updated and unchanged records', async () => {
    const app = await renderSettings([buildItem({ id: 'a' })]);

    await pickArchive(app, buildArchive({ items: ['a', 'b', 'c'].map((id) => buildItem({ id })) }));

    expect(screen.getAllByLabelText(/^(New: 2|Updated: 0|Unchanged: 1)$/)).toHaveLength(3);
  });

  test('says when there is nothing to restore', async () => {
    await pickArchive(await renderSettings([buildItem()]), buildArchive({ items: [buildItem()] }));

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  test('restores nothing when it is closed', async () => {
    const app = await renderSettings();
    const storedEntries = new Map(app.services.keyValueStore.entries);
    await pickArchive(app, ARCHIVE);

    await pressButton(app.user, 'Close');

    expect(app.services.keyValueStore.entries).toEqual(storedEntries);
  });
});

describe('a confirmed restore', () => {
  test('shows the record on Home', async () => {
    const app = await renderSettings();

    await pickAndRestore(app, ARCHIVE);
    await pressButton(app.user, 'Done');
    await pressTab(app.user, 'Home');

    expect(screen.getByText('Ladder')).toBeOnTheScreen();
  });

  test('states its counts', async () => {
    await pickAndRestore(await renderSettings(), ARCHIVE);

    expect(screen.getByLabelText('Backup restored')).toContainElement(
      screen.getByLabelText('New: 1'),
    );
  });

  test.each([
    ['missing from', buildArchive({ items: [ITEM_WITH_PHOTO] })],
    ['damaged in', flipBit(ARCHIVE, Buffer.from(ARCHIVE).indexOf('photo content'))],
  ])('reports a photo that is %s the backup', async (reason, archive) => {
    await pickAndRestore(await renderSettings(), archive);

    expect(
      screen.getByText(`1 record comes without its photo, which is ${reason} the backup.`),
    ).toBeOnTheScreen();
  });

  test('reports a disk that is too full for the photos', async () => {
    const app = await renderSettings();
    app.services.photoStore.setDiskFull(true);

    await pickAndRestore(app, ARCHIVE);

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
  });

  test('reports records that could not be saved', async () => {
    const app = await renderSettings();
    app.services.keyValueStore.failAlways('setItem');

    await pickAndRestore(app, ARCHIVE);

    expect(screen.getByText('Restored, but not saved yet')).toBeOnTheScreen();
  });
});

test.each([
  ['half a file', 'This backup is damaged', TRUNCATED_ARCHIVE],
  ["another app's ZIP", "This isn't a Backby backup", zipSync({ 'notes.txt': strToU8('notes') })],
  ['a newer version', 'Update Backby first', buildArchive({ formatVersion: 2 })],
  [
    'a backup over the item limit',
    'This backup has more than the 20,000 records that Backby can hold. Nothing was changed.',
    buildArchive({ items: Array.from({ length: 20_001 }, () => null) }),
  ],
])('%s is refused with "%s"', async (_description, expectedText, archive) => {
  await pickArchive(await renderSettings(), archive);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Restore', ARCHIVE],
  ['Close', ARCHIVE],
  ['OK', TRUNCATED_ARCHIVE],
])('the picked file is closed after %s', async (buttonName, archive) => {
  const app = await renderSettings();
  await pickArchive(app, archive);

  await pressButton(app.user, buttonName);

  expect(app.services.documentStore.getOpenFileCount()).toBe(0);
});

test('cancelling the file picker returns to Settings', async () => {
  const { user } = await renderSettings();

  await pressButton(user, 'Restore');

  expect(screen.getByRole('button', { name: 'Back up' })).toBeOnTheScreen();
});
