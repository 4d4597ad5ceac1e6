import type { Dataset } from '@/domain/dataset';
import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { createExtremeDataset } from '@dev/data/extremeDataset';
import { generateDataset } from '@dev/data/generateDataset';
import { createSampleDataset } from '@dev/data/sampleDataset';

import { emulateFontScale } from './emulation/emulateFontScale';
import { parsePreviewParameters, type PreviewParameters } from './previewParameters';
import { readPreviewState, writePreviewState } from './previewState';
import { createPreviewServices, type PreviewServices } from './services/createPreviewServices';
import { type PictureName, renderPicture } from './services/pictures';

type StoredDataKind = 'sample' | 'extreme' | 'empty';

/** Creates the services that `queryString` describes and seeds their storage. */
export async function initializePreview(queryString: string): Promise<PreviewServices> {
  const parameters = parsePreviewParameters(queryString);
  if (parameters.fontScale !== 1) {
    emulateFontScale(parameters.fontScale);
  }
  const services =
    typeof parameters.data === 'number'
      ? await initializeInMemory(parameters, parameters.data)
      : await initializeFromStorage(parameters, parameters.data);
  globalThis.fakeServices = services;
  return services;
}

/** Reloads the preview as a fresh install, with the clock and the permissions reset too. */
export function resetPreview(dataKind: StoredDataKind): void {
  localStorage.clear();
  const url = new URL(location.href);
  url.searchParams.set('data', dataKind);
  location.replace(url);
}

async function initializeInMemory(
  parameters: PreviewParameters,
  itemCount: number,
): Promise<PreviewServices> {
  const { peopleCount, seed, currency } = parameters;
  const services = await createPreviewServices(parameters, { isPersistent: false });
  const now = services.clock.getNow();
  const startTime = performance.now();
  await seedDataset(services, generateDataset({ itemCount, peopleCount, seed, currency, now }));
  // The launch benchmark subtracts this duration.
  performance.measure('preview-seeding', { start: startTime });
  return services;
}

/** Seeds on the first visit, and again only when the URL requests another kind of data. */
async function initializeFromStorage(
  parameters: PreviewParameters,
  requestedKind: StoredDataKind | undefined,
): Promise<PreviewServices> {
  const seededKind = readPreviewState<StoredDataKind | null>('seededDataKind', null);
  const dataKind = requestedKind ?? seededKind ?? 'sample';
  if (dataKind === seededKind) {
    return createPreviewServices(parameters, { isPersistent: true });
  }

  localStorage.clear();
  const services = await createPreviewServices(parameters, { isPersistent: true });
  await services.photoStore.deleteAllPhotos();
  if (dataKind !== 'empty') {
    const sample = await createSampleWithPhotos(services, parameters.currency);
    await seedDataset(services, dataKind === 'extreme' ? createExtremeDataset(sample) : sample);
  }
  writePreviewState('seededDataKind', dataKind);
  return services;
}

async function createSampleWithPhotos(
  services: PreviewServices,
  currency: string,
): Promise<Dataset> {
  const [drill, controllers, tent] = await Promise.all([
    storePicture(services, 'drill'),
    storePicture(services, 'controllers'),
    storePicture(services, 'tent'),
  ]);
  const photoUris = { drill, controllers, tent };
  return createSampleDataset(services.clock.getNow(), currency, photoUris);
}

async function storePicture({ photoStore }: PreviewServices, name: PictureName): Promise<string> {
  const jpeg = await renderPicture(name);
  return photoStore.writeBytes(new Uint8Array(await jpeg.arrayBuffer()));
}

async function seedDataset(services: PreviewServices, dataset: Dataset): Promise<void> {
  await createDatasetRepository(services.keyValueStore).saveDataset(dataset);
  // The dataset has reminders, so its owner would have answered the prompt already.
  await services.scheduler.requestPermission();
}
