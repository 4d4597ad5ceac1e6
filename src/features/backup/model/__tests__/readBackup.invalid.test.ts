import { strToU8, zipSync } from 'fflate';

import { buildDataset, buildItem, buildPerson } from '@test/builders';

import { RestoreError } from '../restoreError';

import { buildArchive, buildJson, flipBit, readArchive, writeArchive } from './archives';

/** Field offsets in the local and the central header. */
const FLAGS_FIELD = { local: 6, central: 8, byteCount: 2 };
const METHOD_FIELD = { local: 8, central: 10, byteCount: 2 };
const BYTE_LENGTH_FIELD = { local: 22, central: 24, byteCount: 4 };

/** Returns an archive whose only entry, backup.json, declares `value` in both of its headers. */
function buildArchiveWithField(field: typeof FLAGS_FIELD, value: number): Uint8Array {
  const archive = Buffer.from(buildArchive());
  archive.writeUIntLE(value, field.local, field.byteCount);
  archive.writeUIntLE(value, archive.lastIndexOf('PK\x01\x02') + field.central, field.byteCount);
  return Uint8Array.from(archive);
}

/** Resolves to the error code, or to the title of the first item when the archive is accepted. */
async function getOutcome(archive: Uint8Array): Promise<string | undefined> {
  try {
    return (await readArchive(archive)).items[0]?.title;
  } catch (error) {
    if (error instanceof RestoreError) {
      return error.code;
    }
    throw error;
  }
}

test.each([
  ['a text file', 'notBackup', strToU8('Direction,Category,Title\r\nLent,Tools,Drill')],
  ['an unpacked backup.json', 'notBackup', buildJson()],
  ['an empty ZIP', 'notBackup', zipSync({})],
  ["another app's ZIP", 'notBackup', zipSync({ 'notes.txt': strToU8('notes') })],
  ["another app's backup.json", 'notBackup', zipSync({ 'backup.json': strToU8('{"version":7}') })],
  ['an empty file', 'damaged', new Uint8Array()],
  ['truncated JSON', 'damaged', zipSync({ 'backup.json': buildJson().slice(0, 100) })],
  ['content longer than declared', 'damaged', buildArchiveWithField(BYTE_LENGTH_FIELD, 10)],
  [
    'content shorter than declared',
    'damaged',
    buildArchiveWithField(BYTE_LENGTH_FIELD, 100_000_000),
  ],
  [
    'JSON declared over 100 MB',
    'jsonTooLarge',
    buildArchiveWithField(BYTE_LENGTH_FIELD, 100_000_001),
  ],
  ['an encrypted entry', 'unsupportedZip', buildArchiveWithField(FLAGS_FIELD, 1)],
  ['a bzip2 entry', 'unsupportedZip', buildArchiveWithField(METHOD_FIELD, 12)],
  [
    'two backups in one ZIP',
    'multipleBackups',
    zipSync({ 'a/backup.json': buildJson(), 'b/backup.json': buildJson() }),
  ],
  ['a newer version', 'newerVersion', buildArchive({ formatVersion: 2, items: 'another shape' })],
  [
    'an invalid date',
    'invalidRecord',
    buildArchive({ items: [buildItem({ dueOn: '2027-02-30' })] }),
  ],
  ['a person without a name', 'invalidRecord', buildArchive({ people: [{ id: 'person-1' }] })],
  ['missing settings', 'invalidRecord', buildArchive({ settings: undefined })],
  ['missing items', 'invalidRecord', buildArchive({ items: undefined })],
  ['a duplicate item id', 'duplicateId', buildArchive({ items: [buildItem(), buildItem()] })],
  [
    'a duplicate person id',
    'duplicateId',
    buildArchive({ people: [buildPerson(), buildPerson()] }),
  ],
])('readBackup refuses %s as %s', async (_description, expectedCode, archive) => {
  expect(await getOutcome(archive)).toBe(expectedCode);
});

test('readBackup refuses 20,001 items before it validates them', async () => {
  const archive = buildArchive({ items: Array.from({ length: 20_001 }, () => null) });

  expect(await getOutcome(archive)).toBe('tooManyItems');
});

test('readBackup refuses a photo over 10 MB', async () => {
  const archive = buildArchive(
    { items: [buildItem({ photoUri: 'photos/large.jpg' })] },
    { 'photos/large.jpg': [new Uint8Array(10_000_001), { level: 0 }] },
  );

  expect(await getOutcome(archive)).toBe('photoTooLarge');
});

test('readBackup refuses a backup that is truncated at any length as damaged', async () => {
  const archive = await writeArchive(
    buildDataset({ items: [buildItem({ photoUri: 'photos/drill.jpg' })] }),
    { 'photos/drill.jpg': buildArchive() },
  );

  const outcomes = await Promise.all(
    Array.from(archive, (_, length) => getOutcome(archive.slice(0, length))),
  );

  expect(new Set(outcomes)).toEqual(new Set(['damaged']));
});

test('a flipped bit in any byte is either reported as damage or leaves the records intact', async () => {
  const archive = await writeArchive(buildDataset({ items: [buildItem({ title: 'Drill' })] }));

  const outcomes = await Promise.all(
    Array.from(archive, (_, offset) => getOutcome(flipBit(archive, offset))),
  );

  expect(new Set(outcomes)).toEqual(new Set(['damaged', 'Drill']));
});
