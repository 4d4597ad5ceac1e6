import * as database from 'idb-keyval';

import { compressPhoto } from '@/services/photoCompression';
import type { PhotoStore } from '@/services/photoStore';

import { previewIdGenerator } from './previewIdGenerator';

/** An image fails to load from this URI without a network request. */
const MISSING_FILE_URI = 'data:,';

export interface PreviewPhotoStore extends PhotoStore {
  /** Adds a temporary file, as the camera and the picker do, and returns its `cacheUri`. */
  addCacheFile(blob: Blob): string;
}

async function fetchBlob(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}

/**
 * Every file is an object URL, so that `resolveUri` is synchronous. With `isPersistent`, stored
 * photos are also written to IndexedDB.
 */
export async function createPreviewPhotoStore(isPersistent: boolean): Promise<PreviewPhotoStore> {
  const storedEntries = isPersistent ? await database.entries<string, Blob>() : [];
  const objectUrlsByPhotoUri = new Map(
    storedEntries.map(([photoUri, blob]) => [photoUri, URL.createObjectURL(blob)]),
  );
  const cacheUris = new Set<string>();

  function addCacheFile(blob: Blob): string {
    const cacheUri = URL.createObjectURL(blob);
    cacheUris.add(cacheUri);
    return cacheUri;
  }

  async function deleteFromCache(cacheUri: string): Promise<void> {
    if (cacheUris.delete(cacheUri)) {
      URL.revokeObjectURL(cacheUri);
    }
  }

  async function addPhoto(blob: Blob): Promise<string> {
    const photoUri = `photos/${previewIdGenerator.createId()}.jpg`;
    if (isPersistent) {
      await database.set(photoUri, blob);
    }
    objectUrlsByPhotoUri.set(photoUri, URL.createObjectURL(blob));
    return photoUri;
  }

  async function readPhoto(photoUri: string): Promise<Blob | null> {
    return objectUrlsByPhotoUri.has(photoUri) ? fetchBlob(resolveUri(photoUri)) : null;
  }

  async function deletePhoto(photoUri: string): Promise<void> {
    if (isPersistent) {
      await database.del(photoUri);
    }
    URL.revokeObjectURL(resolveUri(photoUri));
    objectUrlsByPhotoUri.delete(photoUri);
  }

  function resolveUri(photoUri: string): string {
    return objectUrlsByPhotoUri.get(photoUri) ?? MISSING_FILE_URI;
  }

  return {
    async compressToCache(sourceUri) {
      const cacheUri = await compressPhoto(sourceUri, {
        getByteLength: async (uri) => (await fetchBlob(uri)).size,
        deleteFile: (uri) => URL.revokeObjectURL(uri),
      });
      cacheUris.add(cacheUri);
      return cacheUri;
    },
    async copyToCache(photoUri) {
      const blob = await readPhoto(photoUri);
      return blob === null ? null : addCacheFile(blob);
    },
    saveFromCache: async (cacheUri) => addPhoto(await fetchBlob(cacheUri)),
    deleteFromCache,
    async readBytes(photoUri) {
      const blob = await readPhoto(photoUri);
      return blob === null ? null : new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (bytes) => addPhoto(new Blob([bytes.slice()], { type: 'image/jpeg' })),
    listPhotos: async () => [...objectUrlsByPhotoUri.keys()],
    deletePhoto,
    async deleteAllPhotos() {
      await Promise.all([...objectUrlsByPhotoUri.keys()].map(deletePhoto));
      await Promise.all([...cacheUris].map(deleteFromCache));
    },
    resolveUri,
    addCacheFile,
  };
}
