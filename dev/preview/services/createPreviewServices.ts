import type { Camera } from '@/services/camera';
import type { PhotoPicker } from '@/services/photoPicker';
import type { Services } from '@/services/services';
import { generateContacts } from '@dev/data/generateContacts';
import { SAMPLE_CONTACTS } from '@dev/data/sampleContacts';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '@dev/fakes/fakeAppLifecycle';
import { createFakeContactSource, type FakeContactSource } from '@dev/fakes/fakeContactSource';
import type { FakeDocumentStore } from '@dev/fakes/fakeDocumentStore';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeLocaleSource, type FakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import type { FakePermission } from '@dev/fakes/fakePermission';
import { createFakeScheduler, type FakeScheduler } from '@dev/fakes/fakeScheduler';
import { createFakeShareService, type FakeShareService } from '@dev/fakes/fakeShareService';
import { createFakeSystemSettings, type FakeSystemSettings } from '@dev/fakes/fakeSystemSettings';

import packageJson from '../../../package.json';
import { PreviewDatePicker } from '../components/PreviewDatePicker';
import type { PreviewParameters } from '../previewParameters';
import { readPreviewState, writePreviewState } from '../previewState';

import { createPreviewCamera } from './previewCamera';
import { createPreviewClock, type PreviewClock } from './previewClock';
import { createPreviewDocumentStore } from './previewDocumentStore';
import { previewIdGenerator } from './previewIdGenerator';
import { createPreviewKeyValueStore, type PreviewKeyValueStore } from './previewKeyValueStore';
import { createPreviewPhotoPicker } from './previewPhotoPicker';
import { createPreviewPhotoStore, type PreviewPhotoStore } from './previewPhotoStore';
import { createPreviewSystemUi } from './previewSystemUi';

export interface PreviewServices extends Services {
  appLifecycle: FakeAppLifecycle;
  camera: Camera & FakePermission;
  clock: PreviewClock;
  contactSource: FakeContactSource;
  documentStore: FakeDocumentStore;
  keyValueStore: PreviewKeyValueStore;
  localeSource: FakeLocaleSource;
  photoPicker: PhotoPicker & FakePermission;
  photoStore: PreviewPhotoStore;
  scheduler: FakeScheduler;
  shareService: FakeShareService;
  systemSettings: FakeSystemSettings;
}

declare global {
  /** The running preview's services, for browser tests, benchmarks and the console. */
  var fakeServices: PreviewServices;
}

/** Keeps the status across reloads, as a phone keeps it across launches. */
function persistPermission<Answer extends string>(
  permission: FakePermission<Answer>,
  stateName: string,
): void {
  permission.setPermissionStatus(readPreviewState(stateName, permission.peekPermissionStatus()));
  permission.onPermissionChange(() =>
    writePreviewState(stateName, permission.peekPermissionStatus()),
  );
}

/** Without `isPersistent`, records and photos stay in memory and the stored ones are untouched. */
export async function createPreviewServices(
  parameters: PreviewParameters,
  { isPersistent }: { isPersistent: boolean },
): Promise<PreviewServices> {
  const { contactCount, seed, locale, currency } = parameters;
  const contacts =
    contactCount === undefined ? SAMPLE_CONTACTS : generateContacts(contactCount, seed);
  const clock = createPreviewClock(parameters.now);
  const documentStore = createPreviewDocumentStore();
  const photoStore = await createPreviewPhotoStore(isPersistent);
  const systemSettings = createFakeSystemSettings();

  const services: PreviewServices = {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: packageJson.version,
    camera: createPreviewCamera(photoStore, parameters.camera),
    clock,
    contactSource: createFakeContactSource(contacts, parameters.contacts),
    crashReporter: { isEnabled: false, reportError: (error) => console.error(error) },
    datePicker: { presentation: 'inline', InlinePicker: PreviewDatePicker },
    documentStore,
    idGenerator: previewIdGenerator,
    keyValueStore: isPersistent ? createPreviewKeyValueStore() : createFakeKeyValueStore(),
    localeSource: createFakeLocaleSource({ languageTag: locale, currencyCode: currency }),
    photoPicker: createPreviewPhotoPicker(photoStore, parameters.photos),
    photoStore,
    scheduler: {
      ...createFakeScheduler(clock, parameters.notifications),
      openNotificationSettings: () => systemSettings.openAppSettings(),
    },
    shareService: createFakeShareService(documentStore),
    systemSettings,
    systemUi: createPreviewSystemUi(),
  };

  // Each name includes the answer, so that changing a query parameter takes effect.
  persistPermission(services.scheduler, `notifications.${parameters.notifications}`);
  persistPermission(services.contactSource, `contacts.${parameters.contacts}`);
  persistPermission(services.camera, `camera.${parameters.camera}`);
  persistPermission(services.photoPicker, `photos.${parameters.photos}`);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) services.appLifecycle.emitForeground();
  });
  return services;
}
