export class StorageReadError extends Error {
  override name = 'StorageReadError';
}

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

/** The stored `formatVersion` is higher than this release's `FORMAT_VERSION`. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}
