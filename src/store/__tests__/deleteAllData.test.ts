import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { FAKE_JPEG_BYTES } from '@dev/fakes/fakePhotoStore';
import { buildDataset, buildItemWithReminder, buildPerson, buildSettings } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';
import { suspendNextCall } from '@test/suspendNextCall';

import { recordsUpserted, settingsUpdated } from '../datasetSlice';
import { deleteAllData } from '../deleteAllData';
import {
  selectDataset,
  selectHasSaveFailed,
  selectItems,
  selectLoadStatus,
  selectSettings,
} from '../selectors';

const addItemAction = recordsUpserted({
  items: [buildItemWithReminder('2027-01-20T09:00', { id: 'new' })],
  people: [buildPerson()],
});

let app: TestStore;

/** Returns the names of the kinds of data that exist on the device. */
async function listRemainingData(): Promise<string[]> {
  await app.waitUntilIdle();
  const { keyValueStore, photoStore, documentStore, scheduler } = app.services;
  const keys = await keyValueStore.getAllKeys();
  const counts = {
    'storage keys': keys.filter((key) => !key.includes('.chunk.')).length,
    chunks: keys.filter((key) => key.includes('.chunk.')).length,
    photos: photoStore.documentFiles.size,
    'cached photos': photoStore.cacheFiles.size,
    'temporary files': documentStore.getTemporaryFileNames().length,
    'scheduled notifications': scheduler.getScheduled().length,
    'delivered notifications': scheduler.getDelivered().length,
  };
  return Object.entries(counts).flatMap(([name, count]) => (count > 0 ? [name] : []));
}

beforeEach(async () => {
  const items = [
    buildItemWithReminder('2027-01-08T09:00', { id: 'delivered', photoUri: 'photos/drill.jpg' }),
    buildItemWithReminder('2027-01-10T09:00', { id: 'scheduled', note: 'x'.repeat(250_000) }),
  ];
  app = await createTestStore({
    dataset: buildDataset({ items, settings: buildSettings({ appearance: 'dark' }) }),
  });
  app.services.clock.setNow(new Date('2027-01-08T12:00'));
  app.services.photoStore.documentFiles.set('photos/drill.jpg', FAKE_JPEG_BYTES);
  app.services.photoStore.addCacheFile(FAKE_JPEG_BYTES);
  await app.services.documentStore.createTemporaryFile('backup.zip');
  await app.waitUntilIdle();
});

describe('deleteAllData', () => {
  test('resolves to true', async () => {
    expect(await app.store.dispatch(deleteAllData())).toBe(true);
  });

  test.each([
    'storage keys',
    'chunks',
    'photos',
    'cached photos',
    'temporary files',
    'scheduled notifications',
    'delivered notifications',
  ])('removes the %s', async (name) => {
    expect(await listRemainingData()).toContain(name);

    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).not.toContain(name);
  });

  test.each([
    ['items', []],
    ['people', []],
    ['settings', DEFAULT_SETTINGS],
  ] as const)('resets the %s in memory', async (name, expected) => {
    await app.store.dispatch(deleteAllData());

    expect(selectDataset(app.store.getState())[name]).toEqual(expected);
  });

  test('keeps notificationPermissionRequested', async () => {
    app.store.dispatch(settingsUpdated({ notificationPermissionRequested: true }));

    await app.store.dispatch(deleteAllData());

    expect(selectSettings(app.store.getState()).notificationPermissionRequested).toBe(true);
  });

  test('removes everything when a full disk rejects every write', async () => {
    app.services.keyValueStore.failAlways('setItem');

    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).toEqual([]);
  });

  test('clears an earlier save failure', async () => {
    app.services.keyValueStore.failAlways('setItem');
    app.store.dispatch(addItemAction);

    await app.store.dispatch(deleteAllData());

    expect(selectHasSaveFailed(app.store.getState())).toBe(false);
  });

  test('leaves a store that saves the next item', async () => {
    await app.store.dispatch(deleteAllData());

    app.store.dispatch(addItemAction);
    const { store } = await app.restartApp();

    expect(selectItems(store.getState())).toMatchObject([{ id: 'new' }]);
  });
});

describe('deleted data is not restored by', () => {
  test('a queued write', async () => {
    app.store.dispatch(addItemAction);

    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).toEqual([]);
  });

  test.each([
    ['write', () => suspendNextCall(app.services.keyValueStore, 'setItem')],
    ['reminder sync', () => suspendNextCall(app.services.scheduler, 'schedule')],
  ])('a %s in progress', async (_operation, suspendOperation) => {
    const slowCall = suspendOperation();
    app.store.dispatch(addItemAction);
    await slowCall.waitUntilCalled();

    await Promise.all([app.store.dispatch(deleteAllData()), slowCall.resumeCall()]);

    expect(await listRemainingData()).toEqual([]);
  });

  test('a return to the foreground', async () => {
    await app.store.dispatch(deleteAllData());

    app.services.appLifecycle.emitForeground();

    expect(await listRemainingData()).toEqual([]);
  });

  test('a restart', async () => {
    await app.store.dispatch(deleteAllData());

    app = await app.restartApp();

    expect(await listRemainingData()).toEqual([]);
  });
});

describe.each<[string, (services: FakeServices) => void, string[]]>([
  [
    'removeItem',
    ({ keyValueStore }) => keyValueStore.failNext('removeItem', 'backby.people'),
    ['storage keys'],
  ],
  [
    'cancelAll',
    ({ scheduler }) => scheduler.failNext('cancelAll'),
    ['scheduled notifications', 'delivered notifications'],
  ],
  [
    'deleteAllPhotos',
    ({ photoStore }) => photoStore.failNext('deleteAllPhotos'),
    ['photos', 'cached photos'],
  ],
  [
    'deleteTemporaryFiles',
    ({ documentStore }) => documentStore.failNext('deleteTemporaryFiles'),
    ['temporary files'],
  ],
])('when %s fails once, deleteAllData', (_methodName, injectFailure, expectedRemainingData) => {
  beforeEach(() => injectFailure(app.services));

  test('resolves to false', async () => {
    expect(await app.store.dispatch(deleteAllData())).toBe(false);
  });

  test('still runs the other steps', async () => {
    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).toEqual(expectedRemainingData);
  });

  test('removes the rest on a retry', async () => {
    await app.store.dispatch(deleteAllData());

    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).toEqual([]);
  });
});

describe.each<[string, (services: FakeServices) => void]>([
  ['unreadable', ({ keyValueStore }) => keyValueStore.makeUnreadable('backby.items')],
  ['truncated', ({ keyValueStore }) => keyValueStore.entries.set('backby.items', '{"chunkKeys":[')],
  [
    'newer',
    ({ keyValueStore }) => keyValueStore.entries.set('backby.people', '{"formatVersion":2}'),
  ],
])('after a failed load of %s data, deleteAllData', (_description, damageStorage) => {
  beforeEach(async () => {
    damageStorage(app.services);
    app = await app.restartApp();
  });

  test('removes everything', async () => {
    await app.store.dispatch(deleteAllData());

    expect(await listRemainingData()).toEqual([]);
  });

  test('changes the load status from failed to loaded', async () => {
    expect(selectLoadStatus(app.store.getState())).toBe('failed');

    await app.store.dispatch(deleteAllData());

    expect(selectLoadStatus(app.store.getState())).toBe('loaded');
  });
});
