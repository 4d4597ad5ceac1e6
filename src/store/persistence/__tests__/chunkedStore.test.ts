import { createFakeKeyValueStore, type FakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';

import { createChunkedStore } from '../chunkedStore';

const LONG_VALUE = 'a'.repeat(250_001);

let keyValueStore: FakeKeyValueStore;
let chunkedStore: ReturnType<typeof createChunkedStore>;

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
  chunkedStore = createChunkedStore(keyValueStore);
});

test('a value of 250,000 characters is stored under its own key', async () => {
  await chunkedStore.setItem('key', 'a'.repeat(250_000));

  expect(await keyValueStore.getAllKeys()).toEqual(['key']);
});

test('a longer value is stored as a manifest that names its chunks', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);

  expect(await keyValueStore.getItem('key')).toBe(
    '{"chunkKeys":["key.chunk.0.0","key.chunk.0.1"]}',
  );
});

test.each([249_998, 249_999, 250_000])(
  'a surrogate pair at index %i is read back intact',
  async (index) => {
    await chunkedStore.setItem('key', `${'a'.repeat(index)}🌻b`);

    expect((await chunkedStore.getItem('key'))?.slice(index)).toBe('🌻b');
  },
);

test('an overwrite writes new chunks, then the manifest, then removes the old chunks', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);
  keyValueStore.writeLog.length = 0;

  await chunkedStore.setItem('key', LONG_VALUE);

  expect(keyValueStore.writeLog).toEqual([
    { operation: 'setItem', key: 'key.chunk.1.0' },
    { operation: 'setItem', key: 'key.chunk.1.1' },
    { operation: 'setItem', key: 'key' },
    { operation: 'removeItem', key: 'key.chunk.0.0' },
    { operation: 'removeItem', key: 'key.chunk.0.1' },
  ]);
});

test('a short value removes the chunks of the long value that it replaces', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);

  await chunkedStore.setItem('key', 'short');

  expect(await keyValueStore.getAllKeys()).toEqual(['key']);
});

test('a write removes the chunks that a killed process left', async () => {
  keyValueStore.entries.set('key.chunk.3.0', 'orphan');

  await chunkedStore.setItem('key', 'short');

  expect(await keyValueStore.getAllKeys()).toEqual(['key']);
});

test('a failed chunk write removes the chunks before it', async () => {
  keyValueStore.failNext('setItem', 'key.chunk.0.1');

  await expect(chunkedStore.setItem('key', LONG_VALUE)).rejects.toThrow('Injected failure');

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('getItem rejects when a chunk is missing', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);
  keyValueStore.entries.delete('key.chunk.0.1');

  await expect(chunkedStore.getItem('key')).rejects.toThrow('Chunk "key.chunk.0.1" is missing');
});

test('removeItem removes the key and its chunks', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);

  await chunkedStore.removeItem('key');

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('removeItem keeps another key with the same prefix', async () => {
  await chunkedStore.setItem('key', LONG_VALUE);
  await chunkedStore.setItem('key2', 'short');

  await chunkedStore.removeItem('key');

  expect(await keyValueStore.getAllKeys()).toEqual(['key2']);
});
