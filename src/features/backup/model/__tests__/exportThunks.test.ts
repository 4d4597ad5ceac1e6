import { strFromU8, unzipSync } from 'fflate';

import { buildDataset, buildItem } from '@test/builders';
import type { TestStore } from '@test/createTestStore';

import { exportBackup, exportCsv, type ExportOptions } from '../exportThunks';
import { CancellationError } from '../progress';

import { ignoreProgress } from './archives';
import { createInstall, getDataset } from './installs';

const DATASET = buildDataset({ items: [buildItem({ photoUri: 'photos/drill.jpg' })] });
const PHOTOS = { 'photos/drill.jpg': Uint8Array.of(1, 2, 3) };
const SAVE: ExportOptions = {
  destination: 'directory',
  hasSharedFile: false,
  reportProgress: ignoreProgress,
};
const SHARE: ExportOptions = { ...SAVE, destination: 'share' };

function unzipSavedFile({ services }: TestStore): Record<string, Uint8Array> {
  return unzipSync(services.documentStore.savedFiles[0]?.bytes ?? new Uint8Array());
}

test.each([
  ['backby-backup-2027-01-07.zip', 'application/zip', exportBackup],
  ['backby-records-2027-01-07.csv', 'text/csv', exportCsv],
])('the export is saved as %s with type %s', async (name, mimeType, exportFile) => {
  const { store, services } = await createInstall(DATASET, PHOTOS);

  await store.dispatch(exportFile(SAVE));

  expect(services.documentStore.savedFiles).toMatchObject([{ name, mimeType }]);
});

describe('the backup', () => {
  test('contains backup.json and each photo', async () => {
    const install = await createInstall(DATASET, PHOTOS);

    await install.store.dispatch(exportBackup(SAVE));

    expect(Object.keys(unzipSavedFile(install))).toEqual(['backup.json', 'photos/drill.jpg']);
  });

  test('has a versioned header and every record', async () => {
    const install = await createInstall(DATASET, PHOTOS);

    await install.store.dispatch(exportBackup(SAVE));

    const json = strFromU8(unzipSavedFile(install)['backup.json'] ?? new Uint8Array());
    expect(JSON.parse(json)).toEqual({
      app: 'backby',
      formatVersion: 1,
      createdAt: '2027-01-07T11:00:00.000Z',
      ...DATASET,
    });
  });

  test('counts a photo whose file is missing', async () => {
    const { store } = await createInstall(DATASET);

    const result = await store.dispatch(exportBackup(SAVE));

    expect(result).toEqual({ status: 'saved', missingPhotoCount: 1 });
  });

  test('is saved without a photo whose file cannot be read', async () => {
    const { store, services } = await createInstall(DATASET, PHOTOS);
    services.photoStore.failAlways('readBytes');

    const result = await store.dispatch(exportBackup(SAVE));

    expect(result).toEqual({ status: 'saved', missingPhotoCount: 1 });
  });

  test.each([
    ['saved', '2027-01-07T11:00:00.000Z'],
    ['cancelled', null],
  ] as const)('that is %s leaves lastBackupAt as %s', async (saveResult, expected) => {
    const install = await createInstall(DATASET, PHOTOS);
    install.services.documentStore.setSaveResult(saveResult);

    await install.store.dispatch(exportBackup(SAVE));

    expect(getDataset(install).settings.lastBackupAt).toBe(expected);
  });
});

describe('the temporary file', () => {
  test('is deleted after it is saved', async () => {
    const { store, services } = await createInstall(DATASET, PHOTOS);

    await store.dispatch(exportBackup(SAVE));

    expect(services.documentStore.getTemporaryFileNames()).toEqual([]);
  });

  test.each(['appendBytes', 'saveToDirectory'] as const)(
    'is deleted when %s fails',
    async (operation) => {
      const { store, services } = await createInstall(DATASET, PHOTOS);
      services.documentStore.failAlways(operation);

      await expect(store.dispatch(exportBackup(SAVE))).rejects.toThrow(operation);

      expect(services.documentStore.getTemporaryFileNames()).toEqual([]);
    },
  );

  test('is deleted after a cancellation', async () => {
    const { store, services } = await createInstall(DATASET, PHOTOS);
    const options = { ...SAVE, reportProgress: () => Promise.reject(new CancellationError()) };

    await expect(store.dispatch(exportBackup(options))).rejects.toThrow(CancellationError);

    expect(services.documentStore.getTemporaryFileNames()).toEqual([]);
  });

  test('is kept after it is shared', async () => {
    const { store, services } = await createInstall(DATASET, PHOTOS);

    await store.dispatch(exportBackup(SHARE));

    expect(services.documentStore.getTemporaryFileNames()).toEqual([
      'backby-backup-2027-01-07.zip',
    ]);
  });
});
