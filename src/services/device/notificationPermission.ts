import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { PermissionStatus } from '@/services/permissionStatus';
import type { ExactAlarmStatus } from '@/services/scheduler';

import { REMINDER_CHANNEL } from './notificationChannel';

const ANDROID_8_API_LEVEL = 26;

const STATUS_BY_AUTHORIZATION: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

interface NotificationPermissions {
  displayStatus: PermissionStatus;
  exactAlarmStatus: ExactAlarmStatus;
}

export async function getNotificationPermissions(): Promise<NotificationPermissions> {
  // `authorizationStatus` ignores a blocked channel.
  const [{ authorizationStatus, android }, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(REMINDER_CHANNEL.id),
  ]);
  return {
    displayStatus: isChannelBlocked ? 'denied' : STATUS_BY_AUTHORIZATION[authorizationStatus],
    exactAlarmStatus: android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted',
  };
}

export async function requestNotificationPermission(): Promise<void> {
  try {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  } catch (error) {
    if (Platform.OS !== 'android') {
      throw error;
    }
    // On Android 13 and later, Notifee's request can fail before it shows the system prompt.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

/** Opens the system page that has the switch which currently blocks reminders. */
export async function openNotificationSettings(): Promise<void> {
  // Notifee opens nothing on iOS, and the list of all apps on Android 7.
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_8_API_LEVEL) {
    await Linking.openSettings();
    return;
  }
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isOnlyChannelBlocked =
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    (await notifee.isChannelBlocked(REMINDER_CHANNEL.id));
  await notifee.openNotificationSettings(isOnlyChannelBlocked ? REMINDER_CHANNEL.id : undefined);
}
