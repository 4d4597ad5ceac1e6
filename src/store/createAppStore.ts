import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { datasetSlice } from './datasetSlice';
import { createEnvironmentReducer, readEnvironment } from './environmentSlice';
import { homeFilterSlice } from './homeFilterSlice';
import { registerListeners } from './listeners';
import { pendingPersonSlice } from './pendingPersonSlice';
import { createDatasetRepository } from './persistence/datasetRepository';
import { persistenceSlice } from './persistence/persistenceSlice';
import { createPhotoCleanup } from './persistence/photoCleanup';
import { remindersSlice } from './reminders/remindersSlice';
import { createScheduleReconciler } from './reminders/scheduleReconciler';
import type { AppDispatch, RootState, StoreDependencies } from './storeTypes';
import { createTaskQueue } from './taskQueue';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    services,
    repository: createDatasetRepository(services.keyValueStore),
    storageQueue: createTaskQueue(),
    photoCleanup: createPhotoCleanup(services.photoStore),
    scheduleReconciler: createScheduleReconciler(services.scheduler),
    reminderQueue: createTaskQueue(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: (error) => services.crashReporter.reportError(error),
  });
  registerListeners(listeners.startListening);

  return configureStore({
    reducer: {
      dataset: datasetSlice.reducer,
      environment: createEnvironmentReducer(readEnvironment(services)),
      homeFilter: homeFilterSlice.reducer,
      pendingPerson: pendingPersonSlice.reducer,
      persistence: persistenceSlice.reducer,
      reminders: remindersSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
