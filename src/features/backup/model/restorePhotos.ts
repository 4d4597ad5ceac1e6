import type { Item } from '@/domain/item';
import type { ReadableFile } from '@/services/documentStore';
import type { PhotoStore } from '@/services/photoStore';

import type { PlannedItem } from './planRestore';
import { forEachWithProgress, type ReportProgress } from './progress';
import { readZipEntry } from './zip/readZipEntry';

/**
 * Copies the planned photos from `file` to `photoStore`, one at a time, and resolves to the items
 * with their new `photoUri`. On a failure or a cancellation it deletes the files that it wrote.
 */
export async function restorePhotos(
  file: ReadableFile,
  plannedItems: readonly PlannedItem[],
  photoStore: Pick<PhotoStore, 'writeBytes' | 'deletePhoto'>,
  reportProgress: ReportProgress,
): Promise<Item[]> {
  const photoUrisByItemId = new Map<string, string>();
  const photos = plannedItems.flatMap(({ item, photo }) =>
    typeof photo === 'object' ? { itemId: item.id, entry: photo } : [],
  );

  try {
    await forEachWithProgress(
      photos,
      reportProgress,
      async ({ itemId, entry }, reportPhotoProgress) => {
        const bytes = new Uint8Array(entry.byteLength);
        await readZipEntry(file, entry, reportPhotoProgress, (chunk, offset) =>
          bytes.set(chunk, offset),
        );
        photoUrisByItemId.set(itemId, await photoStore.writeBytes(bytes));
      },
    );
  } catch (error) {
    // A failed deletion must not replace `error` or skip the other files.
    await Promise.allSettled(
      Array.from(photoUrisByItemId.values(), (photoUri) => photoStore.deletePhoto(photoUri)),
    );
    throw error;
  }

  return plannedItems.map(({ item }) => ({
    ...item,
    photoUri: photoUrisByItemId.get(item.id) ?? item.photoUri,
  }));
}
