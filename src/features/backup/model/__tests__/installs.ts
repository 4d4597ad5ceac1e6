import type { Dataset } from '@/domain/dataset';
import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { selectDataset } from '@/store/selectors';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { launchTestStore, type TestStore } from '@test/createTestStore';

import type { ReportProgress } from '../progress';
import { applyRestore, pickBackup } from '../restoreThunks';

import { ignoreProgress } from './archives';

/** Launches the store on a device that holds `dataset` and the files in `photos`. */
export async function createInstall(
  dataset?: Dataset,
  photos: Record<string, Uint8Array> = {},
): Promise<TestStore> {
  const services = createFakeServices();
  for (const [photoUri, bytes] of Object.entries(photos)) {
    services.photoStore.documentFiles.set(photoUri, bytes);
  }
  if (dataset !== undefined) {
    await createDatasetRepository(services.keyValueStore).saveDataset(dataset);
  }
  return launchTestStore(services);
}

/** `reportProgress` is passed only to the step that writes. */
export async function restoreArchive(
  { services, store, waitUntilIdle }: TestStore,
  archive: Uint8Array,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<void> {
  services.documentStore.setPickedFile({ name: 'backup.zip', bytes: archive });
  const picked = await store.dispatch(pickBackup(ignoreProgress));
  if (picked === null) {
    throw new Error('pickBackup resolved to null although a file was picked');
  }
  await store.dispatch(applyRestore(picked.file, picked.plan, reportProgress));
  await waitUntilIdle();
}

export function getDataset({ store }: TestStore): Dataset {
  return selectDataset(store.getState());
}

export function loadStoredDataset({ services }: TestStore): Promise<Dataset> {
  return createDatasetRepository(services.keyValueStore).loadDataset();
}

/** Returns the photo bytes of each item, or null where it has no photo file. */
export function getItemPhotos(install: TestStore): (Uint8Array | null)[] {
  const { documentFiles } = install.services.photoStore;
  return getDataset(install).items.map((item) => documentFiles.get(item.photoUri ?? '') ?? null);
}
