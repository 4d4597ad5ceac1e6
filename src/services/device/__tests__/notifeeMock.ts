import { NativeModules } from 'react-native';

/** Loads Notifee over a mock of its native module, so that its own validation runs on each call. */
export function loadNotifee(): unknown {
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
}
