import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { FakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { buildDataset, buildItem, buildItemWithReminder } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';

import { itemDeleted, settingsUpdated } from '../../datasetSlice';
import { selectItems, selectLoadFailure, selectLoadStatus, selectPeople } from '../../selectors';
import { loadData } from '../persistenceThunks';

const dataset = buildDataset({
  items: [buildItemWithReminder('2027-01-10T09:00', { photoUri: 'photos/drill.jpg' })],
});

/** Saves `dataset`, applies `damageStorage` and launches the app again. */
async function launchWithDamage(
  damageStorage: (storage: FakeKeyValueStore) => void,
): Promise<TestStore> {
  const { services, restartApp } = await createTestStore({ dataset });
  damageStorage(services.keyValueStore);
  services.keyValueStore.writeLog.length = 0;
  services.photoStore.documentFiles.set('photos/drill.jpg', Uint8Array.of(1));
  return restartApp();
}

test('empty storage loads as an empty dataset', async () => {
  const { store } = await createTestStore();

  expect(store.getState()).toMatchObject({
    dataset: { items: [], people: [], settings: DEFAULT_SETTINGS },
    persistence: { loadStatus: 'loaded' },
  });
});

test('a launch that changes nothing writes nothing', async () => {
  const { services, restartApp } = await createTestStore({ dataset });
  services.keyValueStore.writeLog.length = 0;

  await restartApp();

  expect(services.keyValueStore.writeLog).toEqual([]);
});

test('2,500 items with 500-character CJK and emoji notes reload unchanged', async () => {
  const items = Array.from({ length: 2500 }, (_value, index) =>
    buildItem({ id: String(index).padStart(4, '0'), note: '語🌻'.repeat(250) }),
  );

  const { store } = await createTestStore({ dataset: buildDataset({ items }) });

  expect(selectItems(store.getState())).toEqual(items);
});

test('items load in due-date order', async () => {
  const items = [buildItem({ id: 'undated' }), buildItem({ id: 'dated', dueOn: '2027-05-10' })];

  const { store } = await createTestStore({ dataset: buildDataset({ items }) });

  expect(selectItems(store.getState())).toMatchObject([{ id: 'dated' }, { id: 'undated' }]);
});

test('an item whose person is missing loads under "Unknown person"', async () => {
  const { store } = await launchWithDamage((storage) => storage.entries.delete('backby.people'));

  expect(selectPeople(store.getState())).toMatchObject([
    { id: 'person-1', displayName: 'Unknown person' },
  ]);
});

test('loadData keeps unsaved changes once the data is loaded', async () => {
  const { store, services } = await createTestStore({ dataset });
  services.keyValueStore.failAlways('setItem');
  store.dispatch(itemDeleted('item-1'));

  await store.dispatch(loadData());

  expect(selectItems(store.getState())).toEqual([]);
});

describe.each<[string, string, (storage: FakeKeyValueStore) => void]>([
  ['a read rejects', 'unreadable', (storage) => storage.failAlways('getItem', 'backby.people')],
  [
    'the JSON is truncated',
    'unreadable',
    ({ entries }) => entries.set('backby.items', '{"formatVersion":1,"data":[{"id"'),
  ],
  [
    'a record has the wrong shape',
    'unreadable',
    ({ entries }) => entries.set('backby.items', '{"formatVersion":1,"data":[{"id":1}]}'),
  ],
  ['the items key is missing', 'unreadable', ({ entries }) => entries.delete('backby.items')],
  [
    'a chunk is missing',
    'unreadable',
    ({ entries }) => entries.set('backby.items', '{"chunkKeys":["backby.items.chunk.0.0"]}'),
  ],
  [
    'the format is newer',
    'newerFormat',
    ({ entries }) => entries.set('backby.items', '{"formatVersion":2,"records":[]}'),
  ],
])('when %s', (_description, expectedFailure, damageStorage) => {
  test(`the load fails as ${expectedFailure}`, async () => {
    const { store } = await launchWithDamage(damageStorage);

    expect(selectLoadFailure(store.getState())).toBe(expectedFailure);
  });

  test('a change is not written', async () => {
    const { store, services, waitUntilIdle } = await launchWithDamage(damageStorage);

    store.dispatch(settingsUpdated({ appearance: 'dark' }));
    await waitUntilIdle();

    expect(services.keyValueStore.writeLog).toEqual([]);
  });

  test('no reminder is cancelled, even on a return to the foreground', async () => {
    const { services, waitUntilIdle } = await launchWithDamage(damageStorage);

    services.appLifecycle.emitForeground();
    await waitUntilIdle();

    expect(services.scheduler.getScheduled()).toHaveLength(1);
  });

  test('no photo is deleted', async () => {
    const { services } = await launchWithDamage(damageStorage);

    expect(await services.photoStore.listPhotos()).toEqual(['photos/drill.jpg']);
  });
});

describe('a second loadData', () => {
  test('loads the data after a transient read failure', async () => {
    const { store } = await launchWithDamage((storage) => storage.failNext('getItem'));

    await store.dispatch(loadData());

    expect(store.getState()).toMatchObject({
      dataset: { items: [{ id: 'item-1' }] },
      persistence: { loadStatus: 'loaded', loadFailure: null },
    });
  });

  test.each(['backby.items', 'backby.people', 'backby.settings'])(
    'still fails when %s rejected once and now reads as null',
    async (key) => {
      const { store } = await launchWithDamage((storage) => storage.makeUnreadable(key));

      await store.dispatch(loadData());

      expect(selectLoadStatus(store.getState())).toBe('failed');
    },
  );
});
