import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';

import type { Dataset } from '@/domain/dataset';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { loadData, waitForSave } from '@/store/persistence/persistenceThunks';
import { syncReminders } from '@/store/reminders/syncReminders';
import { selectDataset } from '@/store/selectors';

import type { ReportProgress } from '../progress';
import { applyRestore, prepareRestore } from '../restoreThunks';
import { createReadableFile, ignoreProgress } from './archives';

/** The app on one device, without its screens. */
export interface Install {
  services: FakeServices;
  store: AppStore;
}

export async function createInstall(
  dataset?: Dataset,
  photos: Record<string, Uint8Array> = {},
): Promise<Install> {
  const services = createFakeServices();
  for (const [photoUri, bytes] of Object.entries(photos)) {
    services.photoStore.documentFiles.set(photoUri, bytes);
  }
  if (dataset !== undefined) {
    await createDatasetRepository(services.keyValueStore).saveDataset(dataset);
  }
  const store = createAppStore(services);
  await store.dispatch(loadData());
  await waitForListeners(store);
  return { services, store };
}

async function waitForListeners(store: AppStore): Promise<void> {
  await store.dispatch(syncReminders());
  await store.dispatch(waitForSave());
}

/** `reportProgress` is passed only to the step that writes. */
export async function restoreArchive(
  { store }: Install,
  archive: Uint8Array,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<void> {
  const file = createReadableFile(archive);
  const plan = await store.dispatch(prepareRestore(file, ignoreProgress));
  await store.dispatch(applyRestore(file, plan, reportProgress));
  await waitForListeners(store);
}

export function getDataset({ store }: Install): Dataset {
  return selectDataset(store.getState());
}

export function loadStoredDataset({ services }: Install): Promise<Dataset> {
  return createDatasetRepository(services.keyValueStore).loadDataset();
}

/** Returns the photo bytes of each item, or null where it has no photo file. */
export function getItemPhotos(install: Install): (Uint8Array | null)[] {
  const { documentFiles } = install.services.photoStore;
  return getDataset(install).items.map((item) => documentFiles.get(item.photoUri ?? '') ?? null);
}
