import notifee, { EventType, type Event } from '@notifee/react-native';

import type { Scheduler } from '@/services/scheduler';

import { nativeNotifee, setUpScheduler } from './notifeeHarness';

jest.mock('@notifee/react-native', () => require('./notifeeMock').loadNotifee());

const foregroundSpy = jest.spyOn(notifee, 'onForegroundEvent');
const backgroundSpy = jest.spyOn(notifee, 'onBackgroundEvent');
const handler = jest.fn();

function buildTap(notificationId = 'item-1@1000'): Event {
  const notification = { id: notificationId, data: { itemId: 'item-1' } };
  return { type: EventType.PRESS, detail: { notification, pressAction: { id: 'default' } } };
}

async function emitEvent(source: 'foreground' | 'background', event: Event): Promise<void> {
  const spy = source === 'foreground' ? foregroundSpy : backgroundSpy;
  await spy.mock.lastCall?.[0](event);
}

/** Resolves after the scheduler has read `initialNotification`. */
async function launchScheduler(initialNotification: object | null = null): Promise<Scheduler> {
  const scheduler = setUpScheduler({ initialNotification });
  await nativeNotifee.getInitialNotification.mock.results[0]?.value;
  return scheduler;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['foreground', 'background'] as const)('a %s event', (source) => {
  test('delivers a tap to the handler', async () => {
    (await launchScheduler()).onOpen(handler);

    await emitEvent(source, buildTap());

    expect(handler.mock.calls).toEqual([['item-1']]);
  });

  test('is ignored when it repeats the initial notification', async () => {
    (await launchScheduler(buildTap().detail)).onOpen(handler);

    await emitEvent(source, buildTap());

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test.each(['DELIVERED', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'] as const)(
    'of type %s is ignored',
    async (typeName) => {
      (await launchScheduler()).onOpen(handler);

      await emitEvent(source, { ...buildTap(), type: EventType[typeName] });

      expect(handler).not.toHaveBeenCalled();
    },
  );
});

test('the tap that launched the app reaches a handler that subscribes later', async () => {
  const scheduler = await launchScheduler(buildTap().detail);

  scheduler.onOpen(handler);

  expect(handler.mock.calls).toEqual([['item-1']]);
});

test('a delivered tap is not repeated for the next handler', async () => {
  const scheduler = await launchScheduler(buildTap().detail);
  const unsubscribe = scheduler.onOpen(jest.fn());
  unsubscribe();

  scheduler.onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('an old tap that Android replays from the activity intent is ignored', async () => {
  const scheduler = await launchScheduler({ notification: buildTap().detail.notification });

  scheduler.onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('a new tap is delivered when the activity intent was read before its event', async () => {
  (await launchScheduler({ notification: buildTap().detail.notification })).onOpen(handler);

  await emitEvent('background', buildTap());

  expect(handler.mock.calls).toEqual([['item-1']]);
});

test('taps on two reminders of one item are both delivered', async () => {
  (await launchScheduler()).onOpen(handler);

  await emitEvent('foreground', buildTap('item-1@1000'));
  await emitEvent('foreground', buildTap('item-1@2000'));

  expect(handler.mock.calls).toEqual([['item-1'], ['item-1']]);
});

test('a tap on the test notification is ignored', async () => {
  (await launchScheduler()).onOpen(handler);

  await emitEvent('foreground', {
    type: EventType.PRESS,
    detail: { notification: { id: 'test' } },
  });

  expect(handler).not.toHaveBeenCalled();
});

test('an unsubscribed handler receives no tap', async () => {
  const unsubscribe = (await launchScheduler()).onOpen(handler);

  unsubscribe();
  await emitEvent('foreground', buildTap());

  expect(handler).not.toHaveBeenCalled();
});
