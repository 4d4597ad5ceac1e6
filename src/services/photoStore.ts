/**
 * Photo files. A `photoUri` is relative to the document directory (`photos/<id>.jpg`) and is what
 * an item stores. A `cacheUri` is the absolute URI of a temporary file.
 */
export interface PhotoStore {
  /**
   * Re-encodes the image at `sourceUri` as a JPEG within the size limits and resolves to its
   * `cacheUri`. Rejects when the image cannot be decoded or written.
   */
  compressToCache(sourceUri: string): Promise<string>;
  /** Resolves to the `cacheUri` of a copy, or to null when the file is missing. */
  copyToCache(photoUri: string): Promise<string | null>;
  /** Copies a cached file to a new name in the document directory and resolves to its `photoUri`. */
  saveFromCache(cacheUri: string): Promise<string>;
  /** A missing file, or a URI outside the cache directory, is ignored. */
  deleteFromCache(cacheUri: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  readBytes(photoUri: string): Promise<Uint8Array | null>;
  /** Writes `bytes` to a new name in the document directory and resolves to its `photoUri`. */
  writeBytes(bytes: Uint8Array): Promise<string>;
  /** Resolves to the `photoUri` of every stored file. */
  listPhotos(): Promise<string[]>;
  /** A missing file is ignored. */
  deletePhoto(photoUri: string): Promise<void>;
  /** Deletes every stored photo, and every cached image: camera, picker and thumbnail caches. */
  deleteAllPhotos(): Promise<void>;
  /** Returns the absolute URI that an image component can load. Does not check that it exists. */
  resolveUri(photoUri: string): string;
}
