import { setImmediate } from 'node:timers/promises';

import type { Dataset } from '@/domain/dataset';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { startApp } from '@/store/startApp';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '@dev/fakes/createFakeServices';
import type { PermissionAnswer } from '@dev/fakes/fakePermission';

export interface TestStoreOptions extends FakeServicesOptions {
  /** Written to storage before the launch. Without it, storage is empty as on a fresh install. */
  dataset?: Dataset;
  /** The system's status at launch. Defaults to `granted`, so that reminders are scheduled. */
  notificationPermission?: PermissionAnswer | 'undetermined';
}

export interface TestStore {
  store: AppStore;
  services: FakeServices;
  /** Resolves when the storage queue and the reminder queue are both empty. */
  waitUntilIdle: () => Promise<void>;
  /** Stops this store once it is idle, and launches a new one on the same services. */
  restartApp: () => Promise<TestStore>;
}

/** Launches the real store on new fakes, and resolves once the load and the first sync are done. */
export async function createTestStore({
  dataset,
  notificationPermission = 'granted',
  ...servicesOptions
}: TestStoreOptions = {}): Promise<TestStore> {
  const services = createFakeServices(servicesOptions);
  services.scheduler.setPermissionStatus(notificationPermission);
  if (dataset !== undefined) {
    await createDatasetRepository(services.keyValueStore).saveDataset(dataset);
    services.keyValueStore.writeLog.length = 0;
  }
  return launchTestStore(services);
}

/** Launches the real store on existing `services`, such as ones with an injected failure. */
export async function launchTestStore(services: FakeServices): Promise<TestStore> {
  const store = createAppStore(services);
  const stopApp = store.dispatch(startApp());

  async function waitUntilIdle(): Promise<void> {
    await store.dispatch((_dispatch, _getState, { storageQueue, reminderQueue }) =>
      Promise.all([storageQueue, reminderQueue].map((queue) => queue.enqueueTask(async () => {}))),
    );
    // A task can enqueue another. The fakes settle in microtasks, which all run before this resolves.
    await setImmediate();
  }

  async function restartApp(): Promise<TestStore> {
    await waitUntilIdle();
    stopApp();
    return launchTestStore(services);
  }

  await waitUntilIdle();
  return { store, services, waitUntilIdle, restartApp };
}
