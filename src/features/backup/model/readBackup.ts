import { listPhotoUris } from '@/domain/item';
import type { ReadableFile } from '@/services/documentStore';

import { JSON_ENTRY_NAME, MAX_JSON_BYTE_LENGTH, MAX_PHOTO_BYTE_LENGTH } from './backupFormat';
import { type BackupRecords, parseBackupJson } from './parseBackupJson';
import { forEachWithProgress, type ReportProgress, scaleProgress } from './progress';
import { RestoreError } from './restoreError';
import { listZipEntries, type ZipEntry } from './zip/listZipEntries';
import { readZipEntry, verifyLocalHeader } from './zip/readZipEntry';

/** A validated backup. The bytes of its photos stay in the file. */
export interface Backup extends BackupRecords {
  /** Keyed by the `photoUri` that the backup's items use. */
  photoEntries: ReadonlyMap<string, ZipEntry>;
  damagedPhotoUris: ReadonlySet<string>;
}

/** Validates every record and photo in `file` without writing anything. Rejects with `RestoreError`. */
export async function readBackup(
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const entries = await listZipEntries(file, () => reportProgress(0));
  const jsonEntry = await findJsonEntry(file, entries);
  const jsonFraction = jsonEntry.byteLength / (jsonEntry.byteLength + file.byteLength);
  const records = await readRecords(
    file,
    jsonEntry,
    scaleProgress(reportProgress, 0, jsonFraction),
  );

  const rootDirectory = jsonEntry.name.slice(0, -JSON_ENTRY_NAME.length);
  const photoEntries = findPhotoEntries(entries, rootDirectory, listPhotoUris(records.items));
  const damagedPhotoUris = await findDamagedPhotos(
    file,
    photoEntries,
    scaleProgress(reportProgress, jsonFraction, 1),
  );

  return { ...records, photoEntries, damagedPhotoUris };
}

/** Accepts any depth: a backup that was unpacked and zipped again is inside a directory. */
async function findJsonEntry(file: ReadableFile, entries: ZipEntry[]): Promise<ZipEntry> {
  const matches = entries.filter((entry) => `/${entry.name}`.endsWith(`/${JSON_ENTRY_NAME}`));
  if (matches.length > 1) {
    throw new RestoreError('multipleBackups', `found ${matches.length} ${JSON_ENTRY_NAME} entries`);
  }
  if (matches[0] !== undefined) {
    return matches[0];
  }
  // The app writes backup.json first, so a corrupt name shows as a mismatch in the first header.
  if (entries[0] !== undefined) {
    await verifyLocalHeader(file, entries[0]);
  }
  throw new RestoreError('notBackup', `archive has no ${JSON_ENTRY_NAME} entry`);
}

async function readRecords(
  file: ReadableFile,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<BackupRecords> {
  if (entry.byteLength > MAX_JSON_BYTE_LENGTH) {
    throw new RestoreError(
      'jsonTooLarge',
      `byteLength ${entry.byteLength} exceeds ${MAX_JSON_BYTE_LENGTH}`,
    );
  }
  const decoder = new TextDecoder();
  const textChunks: string[] = [];
  await readZipEntry(file, entry, scaleProgress(reportProgress, 0, 0.5), (chunk) => {
    textChunks.push(decoder.decode(chunk, { stream: true }));
  });
  return parseBackupJson(textChunks.join(''), scaleProgress(reportProgress, 0.5, 1));
}

function findPhotoEntries(
  entries: ZipEntry[],
  rootDirectory: string,
  photoUris: string[],
): Map<string, ZipEntry> {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  for (const photoUri of photoUris) {
    const entry = entriesByName.get(rootDirectory + photoUri);
    if (entry === undefined) {
      continue;
    }
    if (entry.byteLength > MAX_PHOTO_BYTE_LENGTH) {
      throw new RestoreError(
        'photoTooLarge',
        `byteLength ${entry.byteLength} exceeds ${MAX_PHOTO_BYTE_LENGTH}`,
      );
    }
    photoEntries.set(photoUri, entry);
  }
  return photoEntries;
}

/** A damaged photo does not fail the backup, which can be the only copy of the records. */
async function findDamagedPhotos(
  file: ReadableFile,
  photoEntries: ReadonlyMap<string, ZipEntry>,
  reportProgress: ReportProgress,
): Promise<Set<string>> {
  const damagedPhotoUris = new Set<string>();
  await forEachWithProgress(
    [...photoEntries],
    reportProgress,
    async ([photoUri, entry], reportPhotoProgress) => {
      try {
        await readZipEntry(file, entry, reportPhotoProgress);
      } catch (error) {
        if (!(error instanceof RestoreError && error.code === 'damaged')) {
          throw error;
        }
        damagedPhotoUris.add(photoUri);
      }
    },
  );
  return damagedPhotoUris;
}
