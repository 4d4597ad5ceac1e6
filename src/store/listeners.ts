import { isAnyOf, type TypedStartListening } from '@reduxjs/toolkit';

import { datasetCleared, datasetLoaded, notificationIdsUpdated } from './datasetSlice';
import { saveData } from './persistence/persistenceThunks';
import { refreshReminderTimes } from './reminders/reminderThunks';
import { syncReminders } from './reminders/syncReminders';
import { selectItems } from './selectors';
import type { AppDispatch, RootState, StoreDependencies } from './storeTypes';

const isDatasetReplacement = isAnyOf(datasetLoaded, datasetCleared);

export function registerListeners(
  startListening: TypedStartListening<RootState, AppDispatch, StoreDependencies>,
): void {
  startListening({
    actionCreator: datasetLoaded,
    effect: async (action, { dispatch, extra }) => {
      dispatch(refreshReminderTimes());
      void dispatch(syncReminders());
      // A failed cleanup loses nothing, and the next launch repeats it.
      await Promise.allSettled([
        extra.photoCleanup.deleteOrphanedPhotos(action.payload.items),
        extra.services.documentStore.deleteTemporaryFiles(),
      ]);
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.dataset !== previousState.dataset && !isDatasetReplacement(action),
    effect: (action, { dispatch, extra, getOriginalState }) => {
      if (!notificationIdsUpdated.match(action)) {
        extra.photoCleanup.trackPhotos(selectItems(getOriginalState()));
        void dispatch(syncReminders());
      }
      void dispatch(saveData());
    },
  });
}
