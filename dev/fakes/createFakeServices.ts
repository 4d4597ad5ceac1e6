import type { DeviceContact } from '@/services/contactSource';
import type { DeviceLocale } from '@/services/localeSource';
import type { Services } from '@/services/services';
import { SAMPLE_CONTACTS } from '@dev/data/sampleContacts';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  type ContactPermissionAnswer,
  createFakeContactSource,
  type FakeContactSource,
} from './fakeContactSource';
import { createFakeCrashReporter, type FakeCrashReporter } from './fakeCrashReporter';
import { createFakeDatePicker } from './fakeDatePicker';
import { createFakeDocumentStore, type FakeDocumentStore } from './fakeDocumentStore';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocaleSource, type FakeLocaleSource } from './fakeLocaleSource';
import type { PermissionAnswer } from './fakePermission';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStore, type FakePhotoStore } from './fakePhotoStore';
import { createFakeScheduler, type FakeScheduler } from './fakeScheduler';
import { createFakeShareService, type FakeShareService } from './fakeShareService';
import { createFakeSystemSettings, type FakeSystemSettings } from './fakeSystemSettings';
import { createFakeSystemUi, type FakeSystemUi } from './fakeSystemUi';

/** The answer that each permission request gets. The default is `granted`. */
export interface PermissionAnswers {
  camera?: PermissionAnswer;
  contacts?: ContactPermissionAnswer;
  notifications?: PermissionAnswer;
  photos?: PermissionAnswer;
}

export interface FakeServicesOptions {
  /** Defaults to 2027-01-07 12:00 local time. */
  now?: Date;
  locale?: Partial<DeviceLocale>;
  contacts?: DeviceContact[];
  permissionAnswers?: PermissionAnswers;
}

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  camera: FakeCamera;
  clock: FakeClock;
  contactSource: FakeContactSource;
  crashReporter: FakeCrashReporter;
  documentStore: FakeDocumentStore;
  keyValueStore: FakeKeyValueStore;
  localeSource: FakeLocaleSource;
  photoPicker: FakePhotoPicker;
  photoStore: FakePhotoStore;
  scheduler: FakeScheduler;
  shareService: FakeShareService;
  systemSettings: FakeSystemSettings;
  systemUi: FakeSystemUi;
}

/** Returns the services of a fresh install: storage is empty and no permission was requested. */
export function createFakeServices({
  now = new Date(2027, 0, 7, 12, 0),
  locale,
  contacts = SAMPLE_CONTACTS,
  permissionAnswers = {},
}: FakeServicesOptions = {}): FakeServices {
  const clock = createFakeClock(now);
  const documentStore = createFakeDocumentStore();
  const photoStore = createFakePhotoStore();

  return {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: '1.0.0',
    camera: createFakeCamera(photoStore, permissionAnswers.camera),
    clock,
    contactSource: createFakeContactSource(contacts, permissionAnswers.contacts),
    crashReporter: createFakeCrashReporter(),
    datePicker: createFakeDatePicker(),
    documentStore,
    idGenerator: createFakeIdGenerator(),
    keyValueStore: createFakeKeyValueStore(),
    localeSource: createFakeLocaleSource(locale),
    photoPicker: createFakePhotoPicker(photoStore, permissionAnswers.photos),
    photoStore,
    scheduler: createFakeScheduler(clock, permissionAnswers.notifications),
    shareService: createFakeShareService(documentStore),
    systemSettings: createFakeSystemSettings(),
    systemUi: createFakeSystemUi(),
  };
}
