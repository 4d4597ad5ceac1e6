import type { PhotoStore } from '@/services/photoStore';

import { createFailureInjector, type FailureControls } from './failureInjector';
import { createFakeIdGenerator } from './fakeIdGenerator';

const CACHE_DIRECTORY = 'file:///cache/';

/** The markers that start and end a JPEG file. */
export const FAKE_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

type Operation = Exclude<keyof PhotoStore, 'resolveUri'>;

/** `failNext('compressToCache')` simulates an image that cannot be decoded. */
export interface FakePhotoStore extends PhotoStore, FailureControls<Operation> {
  /** Keyed by `cacheUri`. */
  cacheFiles: Map<string, Uint8Array>;
  /** Keyed by `photoUri`. */
  documentFiles: Map<string, Uint8Array>;
  /** Adds a temporary file, as the camera and the picker do, and returns its `cacheUri`. */
  addCacheFile(bytes: Uint8Array): string;
  /** Simulates an iOS update. `directoryUri` ends with a slash. */
  moveDocumentDirectory(directoryUri: string): void;
  setDiskFull(isDiskFull: boolean): void;
}

export function createFakePhotoStore(): FakePhotoStore {
  const failures = createFailureInjector<Operation>();
  const idGenerator = createFakeIdGenerator();
  const cacheFiles = new Map<string, Uint8Array>();
  const documentFiles = new Map<string, Uint8Array>();
  let documentDirectory = 'file:///documents/';
  let hasFreeSpace = true;

  function assertFreeSpace(): void {
    if (!hasFreeSpace) {
      throw new Error('ENOSPC: no space left on device');
    }
  }

  function addCacheFile(bytes: Uint8Array): string {
    const cacheUri = `${CACHE_DIRECTORY}${idGenerator.createId()}.jpg`;
    cacheFiles.set(cacheUri, bytes.slice());
    return cacheUri;
  }

  function addDocumentFile(bytes: Uint8Array): string {
    assertFreeSpace();
    const photoUri = `photos/${idGenerator.createId()}.jpg`;
    documentFiles.set(photoUri, bytes.slice());
    return photoUri;
  }

  function readCacheFile(cacheUri: string): Uint8Array {
    const bytes = cacheFiles.get(cacheUri);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no file at cacheUri "${cacheUri}"`);
    }
    return bytes;
  }

  return {
    async compressToCache(sourceUri) {
      failures.throwIfInjected('compressToCache', sourceUri);
      assertFreeSpace();
      return addCacheFile(readCacheFile(sourceUri));
    },
    async copyToCache(photoUri) {
      failures.throwIfInjected('copyToCache', photoUri);
      assertFreeSpace();
      const bytes = documentFiles.get(photoUri);
      return bytes === undefined ? null : addCacheFile(bytes);
    },
    async saveFromCache(cacheUri) {
      failures.throwIfInjected('saveFromCache', cacheUri);
      return addDocumentFile(readCacheFile(cacheUri));
    },
    async deleteFromCache(cacheUri) {
      failures.throwIfInjected('deleteFromCache', cacheUri);
      cacheFiles.delete(cacheUri);
    },
    async readBytes(photoUri) {
      failures.throwIfInjected('readBytes', photoUri);
      return documentFiles.get(photoUri)?.slice() ?? null;
    },
    async writeBytes(bytes) {
      failures.throwIfInjected('writeBytes');
      return addDocumentFile(bytes);
    },
    async listPhotos() {
      failures.throwIfInjected('listPhotos');
      return [...documentFiles.keys()];
    },
    async deletePhoto(photoUri) {
      failures.throwIfInjected('deletePhoto', photoUri);
      documentFiles.delete(photoUri);
    },
    async deleteAllPhotos() {
      failures.throwIfInjected('deleteAllPhotos');
      documentFiles.clear();
      cacheFiles.clear();
    },
    resolveUri: (photoUri) => `${documentDirectory}${photoUri}`,

    ...failures.controls,
    cacheFiles,
    documentFiles,
    addCacheFile,
    moveDocumentDirectory(directoryUri) {
      documentDirectory = directoryUri;
    },
    setDiskFull(isDiskFull) {
      hasFreeSpace = !isDiskFull;
    },
  };
}
