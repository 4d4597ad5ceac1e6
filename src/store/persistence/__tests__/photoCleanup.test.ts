import { FAKE_JPEG_BYTES } from '@dev/fakes/fakePhotoStore';
import { buildDataset, buildItem } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';
import { suspendNextCall } from '@test/suspendNextCall';

import { itemDeleted, recordsUpserted, settingsUpdated } from '../../datasetSlice';
import { markItemsReturned } from '../../itemThunks';
import { saveData } from '../persistenceThunks';

let app: TestStore;

function addPhotoFile(photoUri: string): void {
  app.services.photoStore.documentFiles.set(photoUri, FAKE_JPEG_BYTES);
}

async function listPhotosWhenIdle(): Promise<string[]> {
  await app.waitUntilIdle();
  return app.services.photoStore.listPhotos();
}

beforeEach(async () => {
  const items = [buildItem({ photoUri: 'photos/drill.jpg' })];
  app = await createTestStore({ dataset: buildDataset({ items }) });
  addPhotoFile('photos/drill.jpg');
});

test('deleting an item deletes its photo', async () => {
  app.store.dispatch(itemDeleted('item-1'));

  expect(await listPhotosWhenIdle()).toEqual([]);
});

test('replacing a photo deletes the old file', async () => {
  addPhotoFile('photos/new.jpg');

  app.store.dispatch(recordsUpserted({ items: [buildItem({ photoUri: 'photos/new.jpg' })] }));

  expect(await listPhotosWhenIdle()).toEqual(['photos/new.jpg']);
});

test('a write keeps a new photo whose item is not saved yet', async () => {
  addPhotoFile('photos/new.jpg');

  app.store.dispatch(markItemsReturned(['item-1']));

  expect(await listPhotosWhenIdle()).toEqual(['photos/drill.jpg', 'photos/new.jpg']);
});

test('a photo stays when the write that drops its reference fails', async () => {
  app.services.keyValueStore.failNext('setItem');

  app.store.dispatch(itemDeleted('item-1'));

  expect(await listPhotosWhenIdle()).toEqual(['photos/drill.jpg']);
});

test('a photo is deleted when the retry of that write succeeds', async () => {
  app.services.keyValueStore.failNext('setItem');
  app.store.dispatch(itemDeleted('item-1'));

  await app.store.dispatch(saveData());

  expect(await listPhotosWhenIdle()).toEqual([]);
});

test('a write that started before the deletion does not delete the photo', async () => {
  const earlierWrite = suspendNextCall(app.services.keyValueStore, 'setItem');
  app.store.dispatch(settingsUpdated({ appearance: 'dark' }));
  await earlierWrite.waitUntilCalled();
  app.services.keyValueStore.failAlways('setItem', 'backby.items');

  app.store.dispatch(itemDeleted('item-1'));
  await earlierWrite.resumeCall();

  expect(await listPhotosWhenIdle()).toEqual(['photos/drill.jpg']);
});

test('the next write retries a failed deletion', async () => {
  app.services.photoStore.failNext('deletePhoto');
  app.store.dispatch(itemDeleted('item-1'));
  await app.waitUntilIdle();

  app.store.dispatch(settingsUpdated({ appearance: 'dark' }));

  expect(await listPhotosWhenIdle()).toEqual([]);
});

test('a launch deletes a photo that no item refers to', async () => {
  addPhotoFile('photos/orphan.jpg');

  app = await app.restartApp();

  expect(await listPhotosWhenIdle()).toEqual(['photos/drill.jpg']);
});

test('a launch keeps every photo when the system has reset storage', async () => {
  app.services.keyValueStore.entries.clear();

  app = await app.restartApp();

  expect(await listPhotosWhenIdle()).toEqual(['photos/drill.jpg']);
});
