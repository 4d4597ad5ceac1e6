import type { AppThunk } from '../storeTypes';

import { STORAGE_KEY_PREFIX } from './datasetRepository';

const FILE_NAME = 'backby-raw-data.json';

/** Shares the stored text of every key, without parsing it, for recovery after a failed load. */
export function shareRawData(): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    { services: { documentStore, keyValueStore, shareService } },
  ) => {
    const keys = (await keyValueStore.getAllKeys()).filter((key) =>
      key.startsWith(STORAGE_KEY_PREFIX),
    );
    const entries = await Promise.all(
      keys.map((key) =>
        keyValueStore.getItem(key).then(
          (value) => ({ key, value }),
          (error: unknown) => ({ key, error: String(error) }),
        ),
      ),
    );
    const file = await documentStore.createTemporaryFile(FILE_NAME);
    try {
      await file.appendBytes(new TextEncoder().encode(JSON.stringify(entries)));
    } finally {
      await file.close();
    }
    await shareService.shareFile(file, 'application/json');
  };
}
