import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';
import { createFailureInjector, type FailureControls } from '@dev/fakes/failureInjector';

import { isPreviewStateKey } from '../previewState';

export type PreviewKeyValueStore = KeyValueStore & FailureControls<keyof KeyValueStore>;

/** AsyncStorage, which a browser backs with `localStorage`, plus injectable failures. */
export function createPreviewKeyValueStore(): PreviewKeyValueStore {
  const failures = createFailureInjector<keyof KeyValueStore>();

  return {
    ...failures.controls,
    async getItem(key) {
      failures.throwIfInjected('getItem', key);
      return AsyncStorage.getItem(key);
    },
    async setItem(key, value) {
      failures.throwIfInjected('setItem', key);
      await AsyncStorage.setItem(key, value);
    },
    async removeItem(key) {
      failures.throwIfInjected('removeItem', key);
      await AsyncStorage.removeItem(key);
    },
    async getAllKeys() {
      failures.throwIfInjected('getAllKeys');
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => !isPreviewStateKey(key));
    },
  };
}
