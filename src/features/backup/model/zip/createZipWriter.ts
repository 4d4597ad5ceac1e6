import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { WritableFile } from '@/services/documentStore';

export interface ZipEntryWriter {
  write(bytes: Uint8Array): Promise<void>;
  end(finalBytes: Uint8Array): Promise<void>;
}

interface ZipWriter {
  /** The previous entry must have ended, or fflate buffers this one in memory. */
  addEntry(name: string, method: 'deflate' | 'store'): ZipEntryWriter;
  end(): Promise<void>;
}

/** Streams an archive to `file`. Each call resolves once its output is written. */
export function createZipWriter(file: WritableFile, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await file.appendBytes(chunk);
    }
  }

  return {
    addEntry(name, method) {
      const entry = method === 'deflate' ? new ZipDeflate(name) : new ZipPassThrough(name);
      entry.mtime = modifiedAt;
      zip.add(entry);
      return {
        async write(bytes) {
          entry.push(bytes);
          await flushChunks();
        },
        async end(finalBytes) {
          entry.push(finalBytes, true);
          await flushChunks();
        },
      };
    },
    async end() {
      zip.end();
      await flushChunks();
    },
  };
}
