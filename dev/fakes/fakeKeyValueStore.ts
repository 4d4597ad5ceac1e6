import type { KeyValueStore } from '@/services/keyValueStore';

import { createFailureInjector, type FailureControls } from './failureInjector';

/** The size of Android's SQLite cursor window. */
const MAX_READ_BYTE_LENGTH = 2 * 1024 * 1024;

type WriteOperation = 'setItem' | 'removeItem';

export interface FakeKeyValueStore extends KeyValueStore, FailureControls<keyof KeyValueStore> {
  /** The stored values. Changing the map bypasses the injected failures and `writeLog`. */
  entries: Map<string, string>;
  /** The writes that succeeded, in order. */
  writeLog: { operation: WriteOperation; key: string }[];
  /** Simulates an unreadable value on iOS: the next read rejects and later ones resolve to null. */
  makeUnreadable(key: string): void;
  /** Simulates a killed process: after `writeCount` more writes, all reject until `clearFailures`. */
  stopAfterWrites(writeCount: number): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const failures = createFailureInjector<keyof KeyValueStore>();
  const entries = new Map<string, string>();
  const writeLog: FakeKeyValueStore['writeLog'] = [];
  let remainingWriteCount = Infinity;

  function recordWrite(operation: WriteOperation, key: string): void {
    failures.throwIfInjected(operation, key);
    if (remainingWriteCount === 0) {
      throw new Error(`${operation} for key "${key}" exceeds the limit set by stopAfterWrites`);
    }
    remainingWriteCount -= 1;
    writeLog.push({ operation, key });
  }

  return {
    async getItem(key) {
      failures.throwIfInjected('getItem', key);
      const value = entries.get(key) ?? null;
      if (value !== null && new TextEncoder().encode(value).length > MAX_READ_BYTE_LENGTH) {
        throw new Error(`Row too big to fit into CursorWindow for key "${key}"`);
      }
      return value;
    },
    async setItem(key, value) {
      recordWrite('setItem', key);
      // Native storage is UTF-8, which cannot encode half of a surrogate pair.
      entries.set(key, value.toWellFormed());
    },
    async removeItem(key) {
      recordWrite('removeItem', key);
      entries.delete(key);
    },
    async getAllKeys() {
      failures.throwIfInjected('getAllKeys');
      return [...entries.keys()];
    },

    ...failures.controls,
    entries,
    writeLog,
    makeUnreadable(key) {
      entries.delete(key);
      failures.controls.failNext('getItem', key);
    },
    stopAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    clearFailures() {
      failures.controls.clearFailures();
      remainingWriteCount = Infinity;
    },
  };
}
