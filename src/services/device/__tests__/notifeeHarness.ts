import { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { NativeModules } from 'react-native';

import type { Scheduler } from '@/services/scheduler';

import { createDeviceScheduler } from '../deviceScheduler';

const NATIVE_METHOD_NAMES = [
  'cancelAllNotifications',
  'cancelAllNotificationsWithIds',
  'cancelTriggerNotification',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'isChannelBlocked',
  'openAlarmPermissionSettings',
  'openNotificationSettings',
  'requestPermission',
] as const;

export const nativeNotifee: Record<(typeof NATIVE_METHOD_NAMES)[number], jest.Mock> =
  NativeModules.NotifeeApiModule;

/** Resets the native module to the given state and returns a new scheduler. */
export function setUpScheduler({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  isExactAlarmAllowed = true,
  isChannelBlocked = false,
  initialNotification = null as object | null,
} = {}): Scheduler {
  const alarm = AndroidNotificationSetting[isExactAlarmAllowed ? 'ENABLED' : 'DISABLED'];
  const settings = { authorizationStatus, android: { alarm } };
  for (const methodName of NATIVE_METHOD_NAMES) {
    nativeNotifee[methodName] = jest.fn().mockResolvedValue(undefined);
  }
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockResolvedValue(settings);
  nativeNotifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
  nativeNotifee.getInitialNotification.mockResolvedValue(initialNotification);
  nativeNotifee.getTriggerNotifications.mockImplementation(async () => getCreatedEntries());
  return createDeviceScheduler();
}

export function getCreatedEntries(): { notification: object; trigger: object }[] {
  return nativeNotifee.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
    notification,
    trigger,
  }));
}
