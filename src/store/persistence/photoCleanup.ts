import { listPhotoUris, type Item } from '@/domain/item';
import type { PhotoStore } from '@/services/photoStore';

/** Deletes the photo files that no stored item refers to. */
export interface PhotoCleanup {
  /** Records the photos of `items`, so that they are deleted once a write drops them. */
  trackPhotos(items: Item[]): void;
  /** Returns the tracked photos that `items` does not refer to. */
  listDroppedPhotos(items: Item[]): string[];
  /** A file that cannot be deleted stays tracked, so the next write or launch retries it. */
  deletePhotos(photoUris: string[]): Promise<void>;
  /** Deletes the files left by a process that was killed between writing a photo and its item. */
  deleteOrphanedPhotos(storedItems: Item[]): Promise<void>;
}

export function createPhotoCleanup(photoStore: PhotoStore): PhotoCleanup {
  const trackedPhotoUris = new Set<string>();

  async function deletePhotos(photoUris: string[]): Promise<void> {
    await Promise.allSettled(
      photoUris.map(async (photoUri) => {
        await photoStore.deletePhoto(photoUri);
        trackedPhotoUris.delete(photoUri);
      }),
    );
  }

  return {
    trackPhotos(items) {
      for (const photoUri of listPhotoUris(items)) {
        trackedPhotoUris.add(photoUri);
      }
    },

    listDroppedPhotos: (items) => filterUnreferenced([...trackedPhotoUris], items),

    deletePhotos,

    async deleteOrphanedPhotos(storedItems) {
      // Storage that the system has reset looks empty, and its photos are then all that is left.
      if (storedItems.length > 0) {
        await deletePhotos(filterUnreferenced(await photoStore.listPhotos(), storedItems));
      }
    },
  };
}

function filterUnreferenced(photoUris: string[], items: Item[]): string[] {
  const referencedPhotoUris = new Set(listPhotoUris(items));
  return photoUris.filter((photoUri) => !referencedPhotoUris.has(photoUri));
}
