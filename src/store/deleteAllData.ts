import { datasetCleared } from './datasetSlice';
import { saveSucceeded } from './persistence/persistenceSlice';
import { loadData } from './persistence/persistenceThunks';
import type { AppThunk } from './storeTypes';

/**
 * Removes every record, file and notification, and resolves to whether all of it succeeded. Each
 * step runs even when another fails, and the thunk can be dispatched again.
 */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, repository, storageQueue, reminderQueue }) => {
    // The state is cleared first and the removals are queued last, so that a write or a sync in
    // progress cannot restore anything.
    dispatch(datasetCleared());
    const results = await Promise.allSettled([
      storageQueue.enqueueTask(async () => {
        await repository.deleteDataset();
        dispatch(saveSucceeded());
      }),
      reminderQueue.enqueueTask(() => services.scheduler.cancelAll()),
      services.photoStore.deleteAllPhotos(),
      services.documentStore.deleteTemporaryFiles(),
    ]);
    const hasSucceeded = results.every((result) => result.status === 'fulfilled');
    if (hasSucceeded) {
      // Leaves the failed-load state, if the deletion started there.
      await dispatch(loadData());
    }
    return hasSucceeded;
  };
}
