import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceCamera } from './deviceCamera';
import { deviceClock } from './deviceClock';
import { deviceContactSource } from './deviceContactSource';
import { createDeviceCrashReporter } from './deviceCrashReporter';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceDocumentStore } from './deviceDocumentStore';
import { deviceLocaleSource } from './deviceLocaleSource';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePhotoStore } from './devicePhotoStore';
import { createDeviceScheduler } from './deviceScheduler';
import { deviceShareService } from './deviceShareService';
import { deviceSystemSettings } from './deviceSystemSettings';
import { createDeviceSystemUi } from './deviceSystemUi';

/**
 * Must be called once, while the bundle loads. Android also loads the bundle without an activity
 * to deliver a notification event, so no adapter prompts, reads storage or schedules on creation.
 */
export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? '0.0.0';
  // Created first, so that it reports a failure to create another adapter.
  const crashReporter = createDeviceCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, appVersion);

  return {
    appLifecycle: deviceAppLifecycle,
    appVersion,
    camera: deviceCamera,
    clock: deviceClock,
    contactSource: deviceContactSource,
    crashReporter,
    datePicker: deviceDatePicker,
    documentStore: deviceDocumentStore,
    idGenerator: { createId: randomUUID },
    keyValueStore: AsyncStorage,
    localeSource: deviceLocaleSource,
    photoPicker: devicePhotoPicker,
    photoStore: devicePhotoStore,
    scheduler: createDeviceScheduler(),
    shareService: deviceShareService,
    systemSettings: deviceSystemSettings,
    systemUi: createDeviceSystemUi(),
  };
}
