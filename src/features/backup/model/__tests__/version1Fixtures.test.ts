import { readFileSync } from 'node:fs';

import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import type { TestStore } from '@test/createTestStore';
import expectedDataset from '@test/fixtures/v1/dataset.json';
import chunkedStorage from '@test/fixtures/v1/storage-chunked.json';
import plainStorage from '@test/fixtures/v1/storage-plain.json';

import { createInstall, getDataset, getItemPhotos, restoreArchive } from './installs';

function readFixture(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(`test/fixtures/v1/${fileName}`));
}

async function restoreFixture(fileName: string): Promise<TestStore> {
  const install = await createInstall();
  await restoreArchive(install, readFixture(fileName));
  return install;
}

test.each([
  ['plain', plainStorage],
  ['chunked', chunkedStorage],
])('%s version 1 storage loads', async (_description, storage) => {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(storage)) {
    keyValueStore.entries.set(key, value);
  }

  const dataset = await createDatasetRepository(keyValueStore).loadDataset();

  expect(dataset).toEqual(expectedDataset);
});

describe.each(['backup.zip', 'backup-rezipped-zip64.zip'])('version 1 %s', (fileName) => {
  test('restores the outstanding, partly repaid and returned items', async () => {
    const deviceFields = { photoUri: undefined, notificationId: undefined };

    const { items } = getDataset(await restoreFixture(fileName));

    expect(items.map((item) => ({ ...item, ...deviceFields }))).toEqual(
      expectedDataset.items.map((item) => ({ ...item, ...deviceFields })),
    );
  });

  test('restores the people', async () => {
    expect(getDataset(await restoreFixture(fileName)).people).toEqual(expectedDataset.people);
  });

  test('restores the settings', async () => {
    expect(getDataset(await restoreFixture(fileName)).settings).toEqual(expectedDataset.settings);
  });

  test('restores the photo', async () => {
    expect(getItemPhotos(await restoreFixture(fileName))).toEqual([
      readFixture('photo.jpg'),
      null,
      null,
    ]);
  });
});
