/** A temporary file that is written sequentially. */
export interface WritableFile {
  uri: string;
  name: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Must be called before the file is saved, shared or deleted. */
  close(): Promise<void>;
}

/** A file that the user picked, open for random access. */
export interface ReadableFile {
  /** Empty when Android identifies the file only by an opaque document id. */
  name: string;
  byteLength: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the file and deletes any temporary copy. The user's own file is never deleted. */
  close(): Promise<void>;
}

/** Files that leave or enter the app: backups and exports. */
export interface DocumentStore {
  /** Replaces an existing temporary file with the same `fileName`. */
  createTemporaryFile(fileName: string): Promise<WritableFile>;
  /** Copies `file` to a directory that the user picks, without overwriting a file there. */
  saveToDirectory(file: WritableFile, mimeType: string): Promise<'saved' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
