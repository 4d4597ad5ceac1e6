import { buildDataset, buildItemWithReminder, buildSettings } from '@test/builders';
import { createTestStore, type TestStore, type TestStoreOptions } from '@test/createTestStore';

import { markItemsReturned } from '../../itemThunks';
import { selectItems } from '../../selectors';
import { selectNotificationPermission } from '../reminderSelectors';
import { requestNotificationPermissionOnce } from '../reminderThunks';

import { listScheduled } from './scheduleTestUtils';

const dataset = buildDataset({ items: [buildItemWithReminder('2027-01-10T09:00')] });

function launchBeforeFirstRequest(options: TestStoreOptions = {}): Promise<TestStore> {
  return createTestStore({ dataset, notificationPermission: 'undetermined', ...options });
}

describe('requestNotificationPermissionOnce', () => {
  test('schedules the reminders when permission is granted', async () => {
    const app = await launchBeforeFirstRequest();

    await app.store.dispatch(requestNotificationPermissionOnce());

    expect(await listScheduled(app)).toHaveLength(1);
  });

  test.each(['granted', 'denied'] as const)(
    'does not ask again in a later launch once %s',
    async (answer) => {
      const app = await launchBeforeFirstRequest({ permissionAnswers: { notifications: answer } });
      await app.store.dispatch(requestNotificationPermissionOnce());
      const { store, services } = await app.restartApp();

      await store.dispatch(requestNotificationPermissionOnce());

      expect(services.scheduler.getPermissionRequestCount()).toBe(1);
    },
  );

  test('asks on a new device to which a system backup restored the flag', async () => {
    const settings = buildSettings({ notificationPermissionRequested: true });
    const { store, services } = await launchBeforeFirstRequest({
      dataset: buildDataset({ settings }),
    });

    await store.dispatch(requestNotificationPermissionOnce());

    expect(services.scheduler.getPermissionRequestCount()).toBe(1);
  });

  test('resolves when the request fails', async () => {
    const { store, services } = await launchBeforeFirstRequest();
    services.scheduler.failNext('requestPermission');

    await expect(store.dispatch(requestNotificationPermissionOnce())).resolves.toBeUndefined();
  });
});

test.each([
  [false, 'undetermined'],
  [true, 'denied'],
])(
  'a denied status with notificationPermissionRequested %s is reported as %s',
  async (notificationPermissionRequested, expected) => {
    const settings = buildSettings({ notificationPermissionRequested });

    const { store } = await createTestStore({
      dataset: buildDataset({ settings }),
      notificationPermission: 'denied',
    });

    expect(selectNotificationPermission(store.getState())).toBe(expected);
  },
);

test('without permission, an item keeps its reminderKind and has no notificationId', async () => {
  const { store } = await createTestStore({ dataset, notificationPermission: 'denied' });

  expect(selectItems(store.getState())).toMatchObject([
    { reminderKind: 'day0', notificationId: null },
  ]);
});

test('after permission is revoked, returning an item still cancels its entry', async () => {
  const app = await createTestStore({ dataset });
  app.services.scheduler.setPermissionStatus('denied');

  app.store.dispatch(markItemsReturned(['item-1']));

  expect(await listScheduled(app)).toEqual([]);
});

describe('after permission is granted in the system settings, a return to the foreground', () => {
  let app: TestStore;

  beforeEach(async () => {
    app = await createTestStore({ dataset, notificationPermission: 'denied' });
    app.services.scheduler.setPermissionStatus('granted');
    app.services.appLifecycle.emitForeground();
    await app.waitUntilIdle();
  });

  test('schedules the reminder', async () => {
    expect(await listScheduled(app)).toHaveLength(1);
  });

  test('reads the new status', () => {
    expect(selectNotificationPermission(app.store.getState())).toBe('granted');
  });
});
