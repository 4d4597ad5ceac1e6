import { strToU8, type Zippable, zipSync } from 'fflate';

import type { Dataset } from '@/domain/dataset';
import type { ReadableFile } from '@/services/documentStore';
import { createFakeDocumentStore } from '@dev/fakes/fakeDocumentStore';
import { buildDataset, buildItem } from '@test/builders';

import { type Backup, readBackup } from '../readBackup';
import { writeBackup } from '../writeBackup';

const BACKUP_CREATED_AT = '2027-01-05T10:00:00.000Z';

export function ignoreProgress(): Promise<void> {
  return Promise.resolve();
}

/** Returns a valid `backup.json` with one item, unless `overrides` replaces a field. */
export function buildJson(overrides: Record<string, unknown> = {}): Uint8Array {
  const header = { app: 'backby', formatVersion: 1, createdAt: BACKUP_CREATED_AT };
  return strToU8(
    JSON.stringify({ ...header, ...buildDataset({ items: [buildItem()] }), ...overrides }),
  );
}

/** Builds an archive without the app's writer. */
export function buildArchive(
  overrides: Record<string, unknown> = {},
  photos: Zippable = {},
): Uint8Array {
  return zipSync({ 'backup.json': buildJson(overrides), ...photos });
}

/** Builds an archive with the app's writer. */
export async function writeArchive(
  dataset: Dataset,
  photos: Record<string, Uint8Array> = {},
): Promise<Uint8Array> {
  const documentStore = createFakeDocumentStore();
  const file = await documentStore.createTemporaryFile('backup.zip');
  const photoStore = { readBytes: (photoUri: string) => Promise.resolve(photos[photoUri] ?? null) };
  await writeBackup(
    file,
    { dataset, createdAt: new Date(BACKUP_CREATED_AT), photoStore },
    ignoreProgress,
  );
  await file.close();
  return documentStore.exportFile(file, 'application/zip').bytes;
}

export function createReadableFile(bytes: Uint8Array): ReadableFile {
  return {
    name: 'backup.zip',
    byteLength: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

export function readArchive(bytes: Uint8Array): Promise<Backup> {
  return readBackup(createReadableFile(bytes), ignoreProgress);
}

export function flipBit(bytes: Uint8Array, offset: number): Uint8Array {
  return bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}
