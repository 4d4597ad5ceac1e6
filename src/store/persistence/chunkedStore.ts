import { z } from 'zod';

import type { KeyValueStore } from '@/services/keyValueStore';

import { StorageReadError } from './storageErrors';

/** At most 750 KB in UTF-8, which is below the read limit of every Android device. */
const MAX_CHUNK_LENGTH = 250_000;
const MANIFEST_PREFIX = '{"chunkKeys":';

const manifestSchema = z.object({ chunkKeys: z.array(z.string()) });

/**
 * Wraps `store` so that a long value is stored as chunks, with a manifest under its own key.
 * Writing that key is the commit point: an interrupted write leaves the old or the new value.
 */
export function createChunkedStore(store: KeyValueStore): KeyValueStore {
  async function listChunkKeys(key: string): Promise<string[]> {
    const allKeys = await store.getAllKeys();
    return allKeys.filter((storedKey) => storedKey.startsWith(`${key}.chunk.`));
  }

  async function readChunk(chunkKey: string): Promise<string> {
    const chunk = await store.getItem(chunkKey);
    if (chunk === null) {
      throw new StorageReadError(`Chunk "${chunkKey}" is missing`);
    }
    return chunk;
  }

  async function writeChunks(keyPrefix: string, value: string): Promise<string[]> {
    const chunkKeys: string[] = [];
    try {
      for (const [index, chunk] of splitIntoChunks(value).entries()) {
        const chunkKey = `${keyPrefix}${index}`;
        await store.setItem(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      return chunkKeys;
    } catch (error) {
      // On a full disk, the chunks of a failed write would occupy the space that a retry needs.
      await removeKeys(chunkKeys);
      throw error;
    }
  }

  async function removeKeys(keys: string[]): Promise<void> {
    for (const key of keys) {
      await store.removeItem(key);
    }
  }

  return {
    async getItem(key) {
      const value = await store.getItem(key);
      if (value === null || !value.startsWith(MANIFEST_PREFIX)) {
        return value;
      }
      const { chunkKeys } = manifestSchema.parse(JSON.parse(value));
      const chunks = await Promise.all(chunkKeys.map(readChunk));
      return chunks.join('');
    },

    async setItem(key, value) {
      const oldChunkKeys = await listChunkKeys(key);
      if (value.length > MAX_CHUNK_LENGTH) {
        const chunkKeys = await writeChunks(findUnusedKeyPrefix(key, oldChunkKeys), value);
        // If this fails, both generations must stay: iOS can still persist the manifest later.
        await store.setItem(key, JSON.stringify({ chunkKeys }));
      } else {
        await store.setItem(key, value);
      }
      await removeKeys(oldChunkKeys);
    },

    async removeItem(key) {
      await removeKeys([key, ...(await listChunkKeys(key))]);
    },

    getAllKeys: () => store.getAllKeys(),
  };
}

function findUnusedKeyPrefix(key: string, usedChunkKeys: string[]): string {
  for (let generation = 0; ; generation += 1) {
    const keyPrefix = `${key}.chunk.${generation}.`;
    if (!usedChunkKeys.some((chunkKey) => chunkKey.startsWith(keyPrefix))) {
      return keyPrefix;
    }
  }
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Native storage encodes each chunk as UTF-8, which cannot represent half a surrogate pair.
    if (isHighSurrogate(value.charCodeAt(endIndex - 1))) {
      endIndex -= 1;
    }
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}
