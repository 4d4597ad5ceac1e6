import { buildDataset, buildItem } from '@test/builders';
import type { TestStore } from '@test/createTestStore';

import { CancellationError } from '../progress';

import { buildArchive } from './archives';
import { createInstall, getDataset, getItemPhotos, restoreArchive } from './installs';

const LATER = '2027-01-03T08:00:00.000Z';
const LOCAL_PHOTO = Uint8Array.of(1, 1, 1);
const BACKUP_PHOTO = Uint8Array.of(2, 2, 2);
const LOCAL_DATASET = buildDataset({ items: [buildItem({ photoUri: 'photos/local.jpg' })] });
const LOCAL_PHOTOS = { 'photos/local.jpg': LOCAL_PHOTO };
const BACKUP_ITEM = buildItem({ photoUri: 'photos/backup.jpg' });
const BACKUP_PHOTOS = { 'photos/backup.jpg': BACKUP_PHOTO };

function getPhotoFiles({ services }: TestStore): Uint8Array[] {
  return [...services.photoStore.documentFiles.values()];
}

test("a photo is stored under a generated name, never its entry's name", async () => {
  const install = await createInstall();
  const archive = buildArchive(
    { items: [buildItem({ photoUri: '../outside.jpg' })] },
    { '../outside.jpg': BACKUP_PHOTO },
  );

  await restoreArchive(install, archive);

  expect(getDataset(install).items[0]?.photoUri).toBe(
    'photos/00000000-0000-4000-8000-000000000001.jpg',
  );
});

test('an item whose photo is missing from the backup is restored without it', async () => {
  const install = await createInstall();

  await restoreArchive(install, buildArchive({ items: [BACKUP_ITEM] }));

  expect(getDataset(install).items).toEqual([buildItem({ photoUri: null })]);
});

test('restoring twice stores each photo once', async () => {
  const install = await createInstall();
  const archive = buildArchive({ items: [BACKUP_ITEM] }, BACKUP_PHOTOS);

  await restoreArchive(install, archive);
  await restoreArchive(install, archive);

  expect(getPhotoFiles(install)).toEqual([BACKUP_PHOTO]);
});

describe('a later item in the backup', () => {
  const items = [{ ...BACKUP_ITEM, updatedAt: LATER }];

  test('replaces the local photo file', async () => {
    const install = await createInstall(LOCAL_DATASET, LOCAL_PHOTOS);

    await restoreArchive(install, buildArchive({ items }, BACKUP_PHOTOS));

    expect(getPhotoFiles(install)).toEqual([BACKUP_PHOTO]);
  });

  test('keeps the local photo when its own is missing', async () => {
    const install = await createInstall(LOCAL_DATASET, LOCAL_PHOTOS);

    await restoreArchive(install, buildArchive({ items }));

    expect(getItemPhotos(install)).toEqual([LOCAL_PHOTO]);
  });
});

describe('a local item without a photo file', () => {
  const archive = buildArchive({ items: [BACKUP_ITEM] }, BACKUP_PHOTOS);

  test.each([
    ['the system restored it without files', BACKUP_ITEM],
    ['it was edited after the file was lost', { ...BACKUP_ITEM, updatedAt: LATER }],
    ['it came from an incomplete backup', { ...BACKUP_ITEM, photoUri: null }],
  ])('regains its photo when %s', async (_description, localItem) => {
    const install = await createInstall(buildDataset({ items: [localItem] }));

    await restoreArchive(install, archive);

    expect(getItemPhotos(install)).toEqual([BACKUP_PHOTO]);
  });

  test('stays without one when the user removed it later', async () => {
    const install = await createInstall(
      buildDataset({ items: [buildItem({ photoUri: null, updatedAt: LATER })] }),
    );

    await restoreArchive(install, archive);

    expect(getItemPhotos(install)).toEqual([null]);
  });
});

describe.each([
  {
    cause: 'a cancellation',
    expectedError: 'cancelled',
    interruptRestore: (): void => {
      throw new CancellationError('cancelled');
    },
  },
  {
    cause: 'a full disk',
    expectedError: 'ENOSPC',
    interruptRestore: ({ services }: TestStore): void => services.photoStore.setDiskFull(true),
  },
])('$cause after the first photo', ({ expectedError, interruptRestore }) => {
  const archive = buildArchive(
    { items: ['a', 'b'].map((id) => ({ ...BACKUP_ITEM, id })) },
    BACKUP_PHOTOS,
  );

  function restoreWithInterruption(install: TestStore): Promise<unknown> {
    return restoreArchive(install, archive, (fraction) => {
      if (fraction > 0.5) {
        interruptRestore(install);
      }
      return Promise.resolve();
    });
  }

  test('leaves the records unchanged', async () => {
    const install = await createInstall(LOCAL_DATASET, LOCAL_PHOTOS);

    await expect(restoreWithInterruption(install)).rejects.toThrow(expectedError);

    expect(getDataset(install)).toEqual(LOCAL_DATASET);
  });

  test('leaves the photo files unchanged', async () => {
    const install = await createInstall(LOCAL_DATASET, LOCAL_PHOTOS);

    await expect(restoreWithInterruption(install)).rejects.toThrow(expectedError);

    expect(getPhotoFiles(install)).toEqual([LOCAL_PHOTO]);
  });

  test('remains the reported error when deleting that photo fails', async () => {
    const install = await createInstall(LOCAL_DATASET, LOCAL_PHOTOS);
    install.services.photoStore.failAlways('deletePhoto');

    await expect(restoreWithInterruption(install)).rejects.toThrow(expectedError);
  });
});
