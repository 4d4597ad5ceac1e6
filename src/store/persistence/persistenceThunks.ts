import { addPlaceholderPeople } from '@/domain/dataset';
import { i18n } from '@/shared/i18n/i18n';

import { datasetLoaded } from '../datasetSlice';
import { selectDataset, selectHasSaveFailed, selectLoadStatus } from '../selectors';
import type { AppThunk } from '../storeTypes';

import { loadFailed, saveFailed, saveSucceeded } from './persistenceSlice';
import { NewerFormatError } from './storageErrors';

/** Does nothing once the data is loaded, so a repeated call cannot discard unsaved changes. */
export function loadData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, storageQueue }) =>
    storageQueue.enqueueTask(async () => {
      if (selectLoadStatus(getState()) === 'loaded') {
        return;
      }
      try {
        const dataset = await repository.loadDataset();
        dispatch(datasetLoaded(addPlaceholderPeople(dataset, i18n.t('common.unknownPerson'))));
      } catch (error) {
        dispatch(loadFailed(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'));
      }
    });
}

/** Writes the state as it is when the task starts. Nothing is written after a failed load. */
export function saveData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, storageQueue, photoCleanup }) =>
    storageQueue.enqueueTask(async () => {
      if (selectLoadStatus(getState()) !== 'loaded') {
        return;
      }
      const dataset = selectDataset(getState());
      const droppedPhotoUris = photoCleanup.listDroppedPhotos(dataset.items);
      try {
        await repository.saveDataset(dataset);
      } catch {
        dispatch(saveFailed());
        return;
      }
      dispatch(saveSucceeded());
      await photoCleanup.deletePhotos(droppedPhotoUris);
    });
}

/** Resolves, after every queued write, to whether the last one succeeded. */
export function waitForSave(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { storageQueue }) =>
    storageQueue.enqueueTask(() => Promise.resolve(!selectHasSaveFailed(getState())));
}
