import { strToU8 } from 'fflate';

import { type Dataset, FORMAT_VERSION } from '@/domain/dataset';
import { listPhotoUris } from '@/domain/item';
import type { WritableFile } from '@/services/documentStore';
import type { PhotoStore } from '@/services/photoStore';

import { BACKUP_APP_ID, JSON_ENTRY_NAME } from './backupFormat';
import { forEachBatch, forEachWithProgress, type ReportProgress, scaleProgress } from './progress';
import { createZipWriter, type ZipEntryWriter } from './zip/createZipWriter';

/** The approximate number of items that take as long to write as one photo. */
const PHOTO_PROGRESS_WEIGHT = 20;

interface BackupSource {
  dataset: Dataset;
  createdAt: Date;
  photoStore: Pick<PhotoStore, 'readBytes'>;
}

/** Streams a backup to `file`, with at most one photo in memory. */
export async function writeBackup(
  file: WritableFile,
  { dataset, createdAt, photoStore }: BackupSource,
  reportProgress: ReportProgress,
): Promise<{ missingPhotoCount: number }> {
  const photoUris = listPhotoUris(dataset.items);
  const totalWeight = dataset.items.length + photoUris.length * PHOTO_PROGRESS_WEIGHT;
  const jsonFraction = dataset.items.length / Math.max(totalWeight, 1);
  const zipWriter = createZipWriter(file, createdAt);

  const jsonEntry = zipWriter.addEntry(JSON_ENTRY_NAME, 'deflate');
  await writeJson(jsonEntry, dataset, createdAt, scaleProgress(reportProgress, 0, jsonFraction));

  const reportPhotoProgress = scaleProgress(reportProgress, jsonFraction, 1);
  let missingPhotoCount = 0;
  await forEachWithProgress(photoUris, reportPhotoProgress, async (photoUri) => {
    // An unreadable file counts as missing, because it would otherwise fail every backup.
    const bytes = await photoStore.readBytes(photoUri).catch(() => null);
    if (bytes === null) {
      missingPhotoCount += 1;
    } else {
      // A JPEG is already compressed.
      await zipWriter.addEntry(photoUri, 'store').end(bytes);
    }
  });

  await zipWriter.end();
  return { missingPhotoCount };
}

/** Serializes `items` in batches: at the item limit, one string would take tens of megabytes. */
async function writeJson(
  entry: ZipEntryWriter,
  { items, people, settings }: Dataset,
  createdAt: Date,
  reportProgress: ReportProgress,
): Promise<void> {
  const header = { app: BACKUP_APP_ID, formatVersion: FORMAT_VERSION, createdAt, settings, people };
  const unclosedHeader = JSON.stringify(header).slice(0, -1);
  await entry.write(strToU8(`${unclosedHeader},"items":[`));

  let separator = '\n';
  await forEachBatch(items, reportProgress, async (batch) => {
    await entry.write(strToU8(separator + batch.map((item) => JSON.stringify(item)).join(',\n')));
    separator = ',\n';
  });

  await entry.end(strToU8('\n]}\n'));
}
