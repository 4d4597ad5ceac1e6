import type { DocumentStore, ReadableFile, WritableFile } from '@/services/documentStore';

import { createFailureInjector, type FailureControls } from './failureInjector';

const TEMPORARY_DIRECTORY = 'file:///cache/exports/';

type Operation = keyof DocumentStore | 'appendBytes' | 'readBytes';

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

interface TemporaryFile {
  chunks: Uint8Array[];
  isClosed: boolean;
}

/** `failAlways('appendBytes')` simulates a full disk. */
export interface FakeDocumentStore extends DocumentStore, FailureControls<Operation> {
  savedFiles: ExportedFile[];
  /** Sets the file that the user picks. With null, the initial value, the user cancels. */
  setPickedFile(file: PickedFile | null): void;
  /** Sets whether the user picks a directory or cancels. */
  setSaveResult(result: 'saved' | 'cancelled'): void;
  getTemporaryFileNames(): string[];
  /** Returns the number of picked files that were not closed. */
  getOpenFileCount(): number;
  /** Returns the content of `file`. Throws unless it exists and is closed. */
  exportFile(file: WritableFile, mimeType: string): ExportedFile;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeDocumentStore(): FakeDocumentStore {
  const failures = createFailureInjector<Operation>();
  const temporaryFiles = new Map<string, TemporaryFile>();
  const openFiles = new Set<ReadableFile>();
  const savedFiles: ExportedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let saveResult: 'saved' | 'cancelled' = 'saved';

  function createWritableFile(name: string): WritableFile {
    const temporaryFile: TemporaryFile = { chunks: [], isClosed: false };
    temporaryFiles.set(name, temporaryFile);
    return {
      name,
      uri: `${TEMPORARY_DIRECTORY}${name}`,
      async appendBytes(bytes) {
        failures.throwIfInjected('appendBytes');
        if (temporaryFile.isClosed) {
          throw new Error(`appendBytes was called on the closed file "${name}"`);
        }
        temporaryFile.chunks.push(bytes.slice());
      },
      async close() {
        temporaryFile.isClosed = true;
      },
    };
  }

  function openFile({ name, bytes }: PickedFile): ReadableFile {
    const file: ReadableFile = {
      name,
      byteLength: bytes.length,
      async readBytes(offset, length) {
        failures.throwIfInjected('readBytes');
        if (!openFiles.has(file)) {
          throw new Error(`readBytes was called on the closed file "${name}"`);
        }
        return bytes.slice(offset, offset + length);
      },
      async close() {
        openFiles.delete(file);
      },
    };
    openFiles.add(file);
    return file;
  }

  function exportFile({ name }: WritableFile, mimeType: string): ExportedFile {
    const temporaryFile = temporaryFiles.get(name);
    if (!temporaryFile?.isClosed) {
      throw new Error(`Temporary file "${name}" is missing or was not closed`);
    }
    return { name, mimeType, bytes: concatenateChunks(temporaryFile.chunks) };
  }

  return {
    async createTemporaryFile(fileName) {
      failures.throwIfInjected('createTemporaryFile', fileName);
      return createWritableFile(fileName);
    },
    async saveToDirectory(file, mimeType) {
      failures.throwIfInjected('saveToDirectory');
      if (saveResult === 'saved') {
        savedFiles.push(exportFile(file, mimeType));
      }
      return saveResult;
    },
    async pickFile() {
      failures.throwIfInjected('pickFile');
      return pickedFile === null ? null : openFile(pickedFile);
    },
    async deleteTemporaryFiles() {
      failures.throwIfInjected('deleteTemporaryFiles');
      temporaryFiles.clear();
    },

    ...failures.controls,
    savedFiles,
    setPickedFile(file) {
      pickedFile = file;
    },
    setSaveResult(result) {
      saveResult = result;
    },
    getTemporaryFileNames: () => [...temporaryFiles.keys()],
    getOpenFileCount: () => openFiles.size,
    exportFile,
  };
}
