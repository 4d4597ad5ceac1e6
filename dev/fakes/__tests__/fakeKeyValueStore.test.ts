import { createFakeKeyValueStore } from '../fakeKeyValueStore';

test('getItem rejects a value over 2 MB in UTF-8', async () => {
  const store = createFakeKeyValueStore();
  await store.setItem('key', '貸'.repeat(700_000));

  await expect(store.getItem('key')).rejects.toThrow('Row too big');
});

test.each([
  ['🎉', '🎉'],
  ['a\uD83C', 'a\uFFFD'],
  ['\uDF89b', '\uFFFDb'],
])('setItem stores %j as %j', async (value, expected) => {
  const store = createFakeKeyValueStore();

  await store.setItem('key', value);

  expect(await store.getItem('key')).toBe(expected);
});

test('an unreadable value rejects once and then reads as null', async () => {
  const store = createFakeKeyValueStore();
  await store.setItem('key', 'value');
  store.makeUnreadable('key');

  const results = await Promise.allSettled([store.getItem('key'), store.getItem('key')]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: null }]);
});

test('stopAfterWrites discards the writes past writeCount', async () => {
  const store = createFakeKeyValueStore();
  store.stopAfterWrites(1);

  await Promise.allSettled([store.setItem('first', '1'), store.removeItem('first')]);

  expect(await store.getAllKeys()).toEqual(['first']);
});

test('a failure for one key does not affect another key', async () => {
  const store = createFakeKeyValueStore();
  store.failAlways('setItem', 'first');

  await Promise.allSettled([store.setItem('first', '1'), store.setItem('second', '2')]);

  expect(await store.getAllKeys()).toEqual(['second']);
});
