import type { Item } from '@/domain/item';
import type { ItemDraft } from '@/domain/itemDraft';
import type { PhotoStore } from '@/services/photoStore';

/** Never rejects: the system evicts a cache file that could not be deleted. */
export async function discardCacheFile(photoStore: PhotoStore, cacheUri: string): Promise<void> {
  await Promise.allSettled([photoStore.deleteFromCache(cacheUri)]);
}

/** Resolves to the `cacheUri` of the compressed photo. The source is deleted on failure too. */
export async function importPhoto(photoStore: PhotoStore, sourceUri: string): Promise<string> {
  try {
    return await photoStore.compressToCache(sourceUri);
  } finally {
    await discardCacheFile(photoStore, sourceUri);
  }
}

/** Resolves to the `photoUri` of a file that only the saved item refers to, or to null. */
export async function storeDraftPhoto(
  photoStore: PhotoStore,
  { photoUri, photoCacheUri }: ItemDraft,
  storedItem: Item | undefined,
): Promise<string | null> {
  if (photoCacheUri !== null) {
    return photoStore.saveFromCache(photoCacheUri);
  }
  if (photoUri === null || photoUri === storedItem?.photoUri) {
    return photoUri;
  }
  return duplicatePhoto(photoStore, photoUri);
}

async function duplicatePhoto(photoStore: PhotoStore, photoUri: string): Promise<string | null> {
  const cacheUri = await photoStore.copyToCache(photoUri);
  if (cacheUri === null) {
    return null;
  }
  try {
    return await photoStore.saveFromCache(cacheUri);
  } finally {
    await discardCacheFile(photoStore, cacheUri);
  }
}
