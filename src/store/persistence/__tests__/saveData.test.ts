import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildItem, buildPerson } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';
import { suspendNextCall } from '@test/suspendNextCall';

import { recordsUpserted, settingsUpdated } from '../../datasetSlice';
import { selectHasSaveFailed, selectItems } from '../../selectors';
import { saveData, waitForSave } from '../persistenceThunks';

const dataset = buildDataset({ items: [buildItem({ title: 'Drill' })] });

function renameItem(title: string): ReturnType<typeof recordsUpserted> {
  return recordsUpserted({ items: [buildItem({ title })] });
}

function listWrittenKeys(services: FakeServices): string[] {
  return services.keyValueStore.writeLog.map((write) => write.key);
}

async function getTitleAfterRestart(app: TestStore): Promise<string | undefined> {
  const { store } = await app.restartApp();
  return selectItems(store.getState())[0]?.title;
}

test('the first write creates all three keys, items first', async () => {
  const { store, services, waitUntilIdle } = await createTestStore();

  store.dispatch(settingsUpdated({ appearance: 'dark' }));
  await waitUntilIdle();

  expect([...new Set(listWrittenKeys(services))]).toEqual([
    'backby.items',
    'backby.people',
    'backby.settings',
  ]);
});

test('a key holds its data beside the format version', async () => {
  const { services } = await createTestStore({ dataset: buildDataset({ items: [] }) });

  expect(services.keyValueStore.entries.get('backby.items')).toBe('{"formatVersion":1,"data":[]}');
});

test.each([
  ['backby.items', renameItem('Saw')],
  ['backby.people', recordsUpserted({ people: [buildPerson({ displayName: 'Sam' })] })],
  ['backby.settings', settingsUpdated({ appearance: 'dark' })],
])('a change to %s writes only that key', async (key, action) => {
  const { store, services, waitUntilIdle } = await createTestStore({ dataset });

  store.dispatch(action);
  await waitUntilIdle();

  expect(listWrittenKeys(services)).toEqual([key]);
});

test('consecutive changes share one write', async () => {
  const { store, services, waitUntilIdle } = await createTestStore({ dataset });

  store.dispatch(renameItem('Saw'));
  store.dispatch(renameItem('Tent'));
  await waitUntilIdle();

  expect(listWrittenKeys(services)).toEqual(['backby.items']);
});

test('a slow write cannot overwrite a later change', async () => {
  const app = await createTestStore({ dataset });
  const slowWrite = suspendNextCall(app.services.keyValueStore, 'setItem');
  app.store.dispatch(renameItem('Saw'));
  await slowWrite.waitUntilCalled();

  app.store.dispatch(renameItem('Tent'));
  await slowWrite.resumeCall();

  expect(await getTitleAfterRestart(app)).toBe('Tent');
});

test('waitForSave resolves to true after a successful write', async () => {
  const { store } = await createTestStore({ dataset });

  store.dispatch(renameItem('Saw'));

  expect(await store.dispatch(waitForSave())).toBe(true);
});

test('waitForSave resolves to false after a failed write', async () => {
  const { store, services } = await createTestStore({ dataset });
  services.keyValueStore.failNext('setItem');

  store.dispatch(renameItem('Saw'));

  expect(await store.dispatch(waitForSave())).toBe(false);
});

describe('after a failed write', () => {
  let app: TestStore;

  beforeEach(async () => {
    app = await createTestStore({ dataset });
    app.services.keyValueStore.failNext('setItem');
    app.store.dispatch(renameItem('Saw'));
    await app.waitUntilIdle();
  });

  test('the failure is recorded', () => {
    expect(selectHasSaveFailed(app.store.getState())).toBe(true);
  });

  test('the change stays in memory', () => {
    expect(selectItems(app.store.getState())).toMatchObject([{ title: 'Saw' }]);
  });

  test('a restart loads the last successful write', async () => {
    expect(await getTitleAfterRestart(app)).toBe('Drill');
  });

  test('a change to another key retries it', async () => {
    app.store.dispatch(settingsUpdated({ appearance: 'dark' }));

    expect(await getTitleAfterRestart(app)).toBe('Saw');
  });

  test('a return to the foreground retries it', async () => {
    app.services.appLifecycle.emitForeground();

    expect(await getTitleAfterRestart(app)).toBe('Saw');
  });

  test('saveData retries it', async () => {
    await app.store.dispatch(saveData());

    expect(await getTitleAfterRestart(app)).toBe('Saw');
  });

  test('a successful retry clears the failure', async () => {
    await app.store.dispatch(saveData());

    expect(selectHasSaveFailed(app.store.getState())).toBe(false);
  });
});
