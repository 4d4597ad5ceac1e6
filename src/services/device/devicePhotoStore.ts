import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { compressPhoto } from '@/services/photoCompression';
import type { PhotoStore } from '@/services/photoStore';

import { deleteIfExists, writeUniqueFile } from './fileOperations';

const PHOTO_DIRECTORY_NAME = 'photos';
const PHOTO_EXTENSION = '.jpg';
const PHOTO_URI_PATTERN = /^photos\/[\w-]+\.jpg$/;
/** No file has this name, because every stored photo is named by a UUID. */
const MISSING_PHOTO_URI = 'photos/missing.jpg';
/** The cache directories of this store, expo-camera, expo-image-picker and the manipulator. */
const CACHE_DIRECTORY_NAMES = [PHOTO_DIRECTORY_NAME, 'Camera', 'ImagePicker', 'ImageManipulator'];

export const devicePhotoStore: PhotoStore = {
  compressToCache(sourceUri) {
    return compressPhoto(sourceUri, {
      getByteLength: (uri) => new File(uri).size,
      deleteFile: (uri) => deleteIfExists(new File(uri)),
    });
  },

  async copyToCache(photoUri) {
    const source = getPhotoFile(photoUri);
    if (!source.exists) {
      return null;
    }
    const cacheDirectory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
    const copy = await writeUniqueFile(cacheDirectory, PHOTO_EXTENSION, (destination) =>
      source.copy(destination),
    );
    return copy.uri;
  },

  saveFromCache: (cacheUri) => storePhoto((destination) => new File(cacheUri).copy(destination)),

  async deleteFromCache(cacheUri) {
    if (isInCacheDirectory(cacheUri)) {
      deleteIfExists(new File(cacheUri));
    }
  },

  async readBytes(photoUri) {
    const file = getPhotoFile(photoUri);
    return file.exists ? file.bytes() : null;
  },

  writeBytes: (bytes) => storePhoto((destination) => writeAllBytes(destination, bytes)),

  async listPhotos() {
    const directory = getPhotoDirectory();
    const entries = directory.exists ? directory.list() : [];
    return entries.map(toPhotoUri).filter((photoUri) => PHOTO_URI_PATTERN.test(photoUri));
  },

  deletePhoto: async (photoUri) => deleteIfExists(getPhotoFile(photoUri)),

  async deleteAllPhotos() {
    deleteIfExists(getPhotoDirectory());
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  resolveUri: (photoUri) => getPhotoFile(photoUri).uri,
};

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

/** A malformed `photoUri`, such as `photos/../x`, behaves as a missing photo. */
function getPhotoFile(photoUri: string): File {
  return new File(Paths.document, PHOTO_URI_PATTERN.test(photoUri) ? photoUri : MISSING_PHOTO_URI);
}

function toPhotoUri(entry: File | Directory): string {
  return `${PHOTO_DIRECTORY_NAME}/${entry.name}`;
}

function isInCacheDirectory(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri) && !decodeURIComponent(uri).includes('/../');
}

async function storePhoto(writeFile: (destination: File) => void | Promise<void>): Promise<string> {
  return toPhotoUri(await writeUniqueFile(getPhotoDirectory(), PHOTO_EXTENSION, writeFile));
}

/** On Android, `File.write` ignores a short write, which a full disk can cause. */
function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.byteLength) {
    throw new Error(`Wrote ${file.size} of ${bytes.byteLength} bytes to "${file.name}"`);
  }
}
