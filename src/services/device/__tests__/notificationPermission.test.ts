import { AuthorizationStatus } from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { nativeNotifee, setUpScheduler } from './notifeeHarness';
import { describeOnPlatform } from './platform';

jest.mock('@notifee/react-native', () => require('./notifeeMock').loadNotifee());

const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  [NOT_DETERMINED, 'undetermined'],
  [DENIED, 'denied'],
  [AUTHORIZED, 'granted'],
  [PROVISIONAL, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expected) => {
  await expect(setUpScheduler({ authorizationStatus }).getPermissionStatus()).resolves.toBe(
    expected,
  );
});

test('requestPermission resolves to the status after the prompt', async () => {
  const scheduler = setUpScheduler({ authorizationStatus: DENIED });
  nativeNotifee.requestPermission.mockImplementation(async () => {
    const settings = { authorizationStatus: AUTHORIZED, android: {} };
    nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
    return settings;
  });

  await expect(scheduler.requestPermission()).resolves.toBe('granted');
});

describeOnPlatform('android', () => {
  test.each(['getPermissionStatus', 'requestPermission'] as const)(
    '%s reports a blocked channel as denied',
    async (methodName) => {
      await expect(setUpScheduler({ isChannelBlocked: true })[methodName]()).resolves.toBe(
        'denied',
      );
    },
  );

  test('a failed request is repeated through PermissionsAndroid', async () => {
    const scheduler = setUpScheduler({ authorizationStatus: DENIED });
    nativeNotifee.requestPermission.mockRejectedValue(new Error('Wrong thread'));
    const requestSpy = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    await scheduler.requestPermission();

    expect(requestSpy).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('getExactAlarmStatus is %s when the permission is %s', async (expected, isAllowed) => {
    const scheduler = setUpScheduler({ isExactAlarmAllowed: isAllowed });

    await expect(scheduler.getExactAlarmStatus()).resolves.toBe(expected);
  });

  test('openExactAlarmSettings opens the alarm permission page', async () => {
    await setUpScheduler().openExactAlarmSettings();

    expect(nativeNotifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['channel', 'only the channel is', AUTHORIZED, true, 'reminders'],
    ['app', 'the app and the channel are', DENIED, true, null],
    ['app', 'nothing is', AUTHORIZED, false, null],
  ])(
    'openNotificationSettings opens the %s page when %s blocked',
    async (_page, _subject, authorizationStatus, isChannelBlocked, expectedChannelId) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

      await setUpScheduler({ authorizationStatus, isChannelBlocked }).openNotificationSettings();

      expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledWith(expectedChannelId);
    },
  );

  test('openNotificationSettings opens the app settings on API level 25', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);

    await setUpScheduler().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  test('a failed request rejects', async () => {
    const scheduler = setUpScheduler({ authorizationStatus: NOT_DETERMINED });
    nativeNotifee.requestPermission.mockRejectedValue(new Error('Not allowed'));

    await expect(scheduler.requestPermission()).rejects.toThrow('Not allowed');
  });

  test('getExactAlarmStatus is always granted', async () => {
    const scheduler = setUpScheduler({ isExactAlarmAllowed: false });

    await expect(scheduler.getExactAlarmStatus()).resolves.toBe('granted');
  });

  test('openNotificationSettings opens the app settings', async () => {
    await setUpScheduler().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
