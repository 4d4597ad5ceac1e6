import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import { FORMAT_VERSION } from '@/domain/dataset';
import type { KeyValueStore } from '@/services/keyValueStore';

import { NewerFormatError, StorageReadError, StorageWriteError } from './storageErrors';

// `formatVersion` is the only field that a newer format is known to have.
const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  data: z.unknown().optional(),
});

/** The versioned JSON value of one storage key. */
export interface StoredValue<Data> {
  /** Resolves to null when the key does not exist. */
  readData(): Promise<Data | null>;
  /** Skips the write when `data` is the object that the key is known to hold. */
  writeData(data: Data): Promise<void>;
  removeData(): Promise<void>;
}

export function createStoredValue<Data>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Data>,
): StoredValue<Data> {
  // Null while the content is unknown, which includes the state after a failed write.
  let knownData: Data | null = null;
  let hasReadFailed = false;

  async function readText(): Promise<string | null> {
    const text = await store.getItem(key).catch((cause: unknown) => {
      hasReadFailed = true;
      throw new StorageReadError(`getItem failed for key "${key}"`, { cause });
    });
    // On iOS an unreadable value rejects once and then reads as null.
    if (text === null && hasReadFailed) {
      throw new StorageReadError(`getItem returned null for key "${key}" after a failed read`);
    }
    return text;
  }

  function parseText(text: string): Data {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Key "${key}" has formatVersion ${formatVersion}; the maximum is ${FORMAT_VERSION}`,
      );
    }
    return schema.parse(data);
  }

  return {
    async readData() {
      const text = await readText();
      knownData = text === null ? null : parseText(text);
      return knownData;
    },

    async writeData(data) {
      if (data === knownData) {
        return;
      }
      knownData = null;
      await store.setItem(key, serializeEnvelope(data)).catch((cause: unknown) => {
        throw new StorageWriteError(`setItem failed for key "${key}"`, { cause });
      });
      knownData = data;
    },

    async removeData() {
      knownData = null;
      await store.removeItem(key);
      hasReadFailed = false;
    },
  };
}

// Records are immutable, so a write serializes only those that changed since the previous one.
const serializeRecord = weakMapMemoize((record: unknown) => JSON.stringify(record));

function serializeEnvelope(data: unknown): string {
  const dataJson = Array.isArray(data)
    ? `[${data.map((record) => serializeRecord(record)).join(',')}]`
    : serializeRecord(data);
  return `{"formatVersion":${FORMAT_VERSION},"data":${dataJson}}`;
}
