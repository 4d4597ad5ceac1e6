import { strToU8, zipSync } from 'fflate';

import { buildDataset, buildItem } from '@test/builders';

import { readBackup } from '../readBackup';

import {
  buildArchive,
  buildJson,
  createReadableFile,
  flipBit,
  readArchive,
  writeArchive,
} from './archives';

const ITEM = buildItem({ photoUri: 'photos/drill.jpg' });
const JSON_BYTES = buildJson({ items: [ITEM] });
const PHOTO = strToU8('photo content');
const METADATA = strToU8('AppleDouble');

describe.each([
  ['the original layout', { 'backup.json': JSON_BYTES, 'photos/drill.jpg': PHOTO }],
  ['photos before backup.json', { 'photos/drill.jpg': PHOTO, 'backup.json': JSON_BYTES }],
  [
    'a wrapping directory',
    { 'Sauvegarde été': { 'backup.json': JSON_BYTES, photos: { 'drill.jpg': PHOTO } } },
  ],
  [
    'macOS metadata entries',
    {
      __MACOSX: { backup: { '._backup.json': METADATA, photos: { '._drill.jpg': METADATA } } },
      backup: { '.DS_Store': METADATA, 'backup.json': JSON_BYTES, photos: { 'drill.jpg': PHOTO } },
    },
  ],
  [
    'backslash separators',
    { 'backup\\backup.json': JSON_BYTES, 'backup\\photos\\drill.jpg': PHOTO },
  ],
  [
    'a byte order mark in backup.json',
    { 'backup.json': Uint8Array.of(0xef, 0xbb, 0xbf, ...JSON_BYTES), 'photos/drill.jpg': PHOTO },
  ],
])('an archive with %s', (_description, entries) => {
  test('yields the items', async () => {
    const backup = await readArchive(zipSync(entries));

    expect(backup.items).toEqual([ITEM]);
  });

  test('yields the photo', async () => {
    const backup = await readArchive(zipSync(entries));

    expect(backup.photoEntries.get('photos/drill.jpg')?.byteLength).toBe(13);
  });
});

test('readBackup decodes characters that span two chunks', async () => {
  const items = [buildItem({ note: '借🔧'.repeat(60_000) })];

  const backup = await readArchive(zipSync({ 'backup.json': buildJson({ items }) }, { level: 0 }));

  expect(backup.items).toEqual(items);
});

test('readBackup accepts a photo that contains ZIP signatures', async () => {
  const archive = await writeArchive(buildDataset({ items: [ITEM] }), {
    'photos/drill.jpg': await writeArchive(buildDataset()),
  });

  const backup = await readArchive(archive);

  expect(backup).toMatchObject({ items: [ITEM], damagedPhotoUris: new Set() });
});

test('readBackup lists a photo with a flipped bit as damaged', async () => {
  const archive = await writeArchive(buildDataset({ items: [ITEM] }), {
    'photos/drill.jpg': PHOTO,
  });

  const backup = await readArchive(flipBit(archive, Buffer.from(archive).indexOf('photo content')));

  expect([...backup.damagedPhotoUris]).toEqual(['photos/drill.jpg']);
});

test('readBackup reports progress in small steps at the item limit', async () => {
  const items = Array.from({ length: 20_000 }, (_, index) => buildItem({ id: `item-${index}` }));
  let previousFraction = 0;
  let largestStep = 0;

  await readBackup(createReadableFile(buildArchive({ items })), (fraction) => {
    largestStep = Math.max(largestStep, fraction - previousFraction);
    previousFraction = fraction;
    return Promise.resolve();
  });

  expect(Math.max(largestStep, 1 - previousFraction)).toBeLessThan(0.1);
});
