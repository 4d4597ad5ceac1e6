import {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';

import type { Scheduler } from '@/services/scheduler';

import { getCreatedEntries, nativeNotifee, setUpScheduler } from './notifeeHarness';
import { describeOnPlatform } from './platform';

jest.mock('@notifee/react-native', () => require('./notifeeMock').loadNotifee());

const FIRE_AT = new Date('2027-06-14T07:00:00Z');
const NOTIFICATION_ID = 'item-1@1812956400000';
const TITLE = 'Due <today>';
const BODY = 'Return <b>Saw</b> & clamp';
const ESCAPED_BODY = 'Return &lt;b&gt;Saw&lt;/b&gt; &amp; clamp';

function scheduleReminder(scheduler: Scheduler): Promise<string | null> {
  return scheduler.schedule('item-1', FIRE_AT, TITLE, BODY);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-01T10:00:00Z') });
});

test('schedule resolves to the id derived from the item and the fire time', async () => {
  await expect(scheduleReminder(setUpScheduler())).resolves.toBe(NOTIFICATION_ID);
});

test('schedule creates a trigger at fireAt', async () => {
  await scheduleReminder(setUpScheduler());

  expect(getCreatedEntries()).toMatchObject([{ trigger: { timestamp: 1812956400000 } }]);
});

describe.each([
  ['permission is denied', AuthorizationStatus.DENIED, '2027-06-01T10:00:00Z'],
  ['permission is undetermined', AuthorizationStatus.NOT_DETERMINED, '2027-06-01T10:00:00Z'],
  ['fireAt is now', AuthorizationStatus.AUTHORIZED, '2027-06-14T07:00:00Z'],
  ['fireAt is in the past', AuthorizationStatus.AUTHORIZED, '2027-06-15T07:00:00Z'],
])('when %s', (_condition, authorizationStatus, now) => {
  beforeEach(() => {
    jest.setSystemTime(new Date(now));
  });

  test('schedule resolves to null', async () => {
    await expect(scheduleReminder(setUpScheduler({ authorizationStatus }))).resolves.toBeNull();
  });

  test('schedule creates no trigger', async () => {
    await scheduleReminder(setUpScheduler({ authorizationStatus }));

    expect(getCreatedEntries()).toEqual([]);
  });
});

test('schedule rejects when the native call fails', async () => {
  const scheduler = setUpScheduler();
  nativeNotifee.createTriggerNotification.mockRejectedValue(new Error('Too many alarms'));

  await expect(scheduleReminder(scheduler)).rejects.toThrow('Too many alarms');
});

test('listScheduled returns an entry with its original plain text', async () => {
  const scheduler = setUpScheduler();
  await scheduleReminder(scheduler);

  await expect(scheduler.listScheduled()).resolves.toEqual([
    {
      notificationId: NOTIFICATION_ID,
      itemId: 'item-1',
      fireAt: FIRE_AT,
      title: TITLE,
      body: BODY,
    },
  ]);
});

test('listScheduled omits an entry that is not a reminder', async () => {
  const scheduler = setUpScheduler();
  nativeNotifee.getTriggerNotifications.mockResolvedValue([{}]);

  await expect(scheduler.listScheduled()).resolves.toEqual([]);
});

test('cancelAll removes pending and delivered notifications', async () => {
  await setUpScheduler().cancelAll();

  expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('displayTestNotification displays the text without an itemId', async () => {
  await setUpScheduler().displayTestNotification('Test', 'It works');

  expect(nativeNotifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Test', body: 'It works', data: {} }),
  );
});

describeOnPlatform('android', () => {
  test.each([
    ['title', 'Due &lt;today&gt;'],
    ['body', ESCAPED_BODY],
    ['android.style', { type: AndroidStyle.BIGTEXT, text: ESCAPED_BODY }],
    ['android.channelId', 'reminders'],
    ['android.pressAction', { id: 'default', launchActivity: 'default' }],
    ['android.smallIcon', 'ic_notification'],
    ['android.color', '#15803D'],
  ])('schedule sets %s to %j', async (path, expected) => {
    await scheduleReminder(setUpScheduler());

    expect(getCreatedEntries()[0]?.notification).toHaveProperty(path, expected);
  });

  test.each([
    ['an exact', true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact', false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('schedule sets %s alarm when the permission is %s', async (_kind, isAllowed, type) => {
    await scheduleReminder(setUpScheduler({ isExactAlarmAllowed: isAllowed }));

    expect(getCreatedEntries()[0]?.trigger).toHaveProperty('alarmManager', { type });
  });

  test('schedule creates a high-importance channel with sound', async () => {
    await scheduleReminder(setUpScheduler());

    expect(nativeNotifee.createChannel.mock.calls).toMatchObject([
      [{ id: 'reminders', importance: AndroidImportance.HIGH, sound: 'default' }],
    ]);
  });

  test('consecutive schedule calls create the channel once', async () => {
    const scheduler = setUpScheduler();

    await scheduleReminder(scheduler);
    await scheduleReminder(scheduler);

    expect(nativeNotifee.createChannel).toHaveBeenCalledTimes(1);
  });

  test('schedule retries a failed channel creation', async () => {
    const scheduler = setUpScheduler();
    nativeNotifee.createChannel.mockRejectedValueOnce(new Error('createChannel failed'));
    await expect(scheduleReminder(scheduler)).rejects.toThrow('createChannel failed');

    await scheduleReminder(scheduler);

    expect(nativeNotifee.createChannel).toHaveBeenCalledTimes(2);
  });

  test('displayTestNotification creates the channel', async () => {
    await setUpScheduler().displayTestNotification('Test', 'It works');

    expect(nativeNotifee.createChannel).toHaveBeenCalledTimes(1);
  });

  test('cancel removes only the trigger', async () => {
    const triggerOnlyType = 2;

    await setUpScheduler().cancel(NOTIFICATION_ID);

    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [[NOTIFICATION_ID], triggerOnlyType, null],
    ]);
  });
});

describeOnPlatform('ios', () => {
  test.each([
    ['title', TITLE],
    ['body', BODY],
    ['ios.sound', 'default'],
    ['ios.foregroundPresentationOptions.banner', true],
    ['ios.foregroundPresentationOptions.list', true],
    ['ios.foregroundPresentationOptions.sound', true],
  ])('schedule sets %s to %j', async (path, expected) => {
    await scheduleReminder(setUpScheduler());

    expect(getCreatedEntries()[0]?.notification).toHaveProperty(path, expected);
  });

  test('cancel removes only the pending request', async () => {
    await setUpScheduler().cancel(NOTIFICATION_ID);

    expect(nativeNotifee.cancelTriggerNotification).toHaveBeenCalledWith(NOTIFICATION_ID);
  });
});
