import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { Linking } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({
  createReactNativeRewriteFrames: jest.fn(),
  dedupeIntegration: jest.fn(),
  init: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

const DSN = 'https://public@sentry.invalid/1';

beforeEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

test('appVersion is the version in the app configuration', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('createId returns the UUID from expo-crypto', () => {
  expect(createDeviceServices().idGenerator.createId()).toBe(
    '3b241101-e2bb-4255-8caf-4136c566a962',
  );
});

test('keyValueStore writes to AsyncStorage', async () => {
  await createDeviceServices().keyValueStore.setItem('backby.items', '[]');

  await expect(AsyncStorage.getItem('backby.items')).resolves.toBe('[]');
});

test('openAppSettings opens the system settings', async () => {
  await createDeviceServices().systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'creation registers the %s handler',
  (methodName) => {
    createDeviceServices();

    expect(notifee[methodName]).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['request notification permission', notifee.requestPermission],
  ['schedule a notification', notifee.createTriggerNotification],
  ['read storage', AsyncStorage.getItem],
])('creation, which a headless start also runs, does not %s', (_action, nativeMethod) => {
  createDeviceServices();

  expect(nativeMethod).not.toHaveBeenCalled();
});

test('Sentry is not initialized without EXPO_PUBLIC_SENTRY_DSN', () => {
  createDeviceServices();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry is initialized with EXPO_PUBLIC_SENTRY_DSN', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = DSN;

  createDeviceServices();

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn: DSN }));
});

test.each([
  [false, ''],
  [true, DSN],
])('crashReporter.isEnabled is %s for the DSN "%s"', (expected, dsn) => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;

  expect(createDeviceServices().crashReporter.isEnabled).toBe(expected);
});
