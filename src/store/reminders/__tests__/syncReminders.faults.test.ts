import { buildItemWithReminder } from '@test/builders';
import type { TestStore } from '@test/createTestStore';

import { recordsUpserted } from '../../datasetSlice';
import { markItemsReturned } from '../../itemThunks';
import { selectItems } from '../../selectors';
import { selectExactAlarmStatus, selectHasReminderFailed } from '../reminderSelectors';

import { launchWithItems, listScheduled, listSchedulerWrites } from './scheduleTestUtils';

const drill = buildItemWithReminder('2027-01-10T09:00', { id: 'drill' });
const saw = buildItemWithReminder('2027-01-11T09:00', { id: 'saw' });

test('after the system drops the alarms, two launches schedule each future reminder once', async () => {
  const tent = buildItemWithReminder('2027-01-12T09:00', { id: 'tent' });
  const pastItem = buildItemWithReminder('2027-01-07T09:00', { id: 'past' });
  let app = await launchWithItems([pastItem, drill, saw, tent]);
  app.services.scheduler.dropAlarms();

  app = await app.restartApp();
  app = await app.restartApp();

  expect(await listScheduled(app)).toMatchObject([
    { itemId: 'drill' },
    { itemId: 'saw' },
    { itemId: 'tent' },
  ]);
});

test('a cold start re-arms an entry that is listed but has no alarm', async () => {
  const { services, restartApp } = await launchWithItems([drill]);
  services.scheduler.disarmAlarms();

  await restartApp();
  services.clock.setNow(new Date('2027-01-10T09:00'));

  expect(services.scheduler.getDelivered()).toMatchObject([{ itemId: 'drill' }]);
});

describe('when exact alarms are revoked, a return to the foreground', () => {
  let app: TestStore;

  beforeEach(async () => {
    app = await launchWithItems([drill]);
    app.services.scheduler.setExactAlarmStatus('denied');
    app.services.appLifecycle.emitForeground();
    await app.waitUntilIdle();
  });

  test('reads the new status', () => {
    expect(selectExactAlarmStatus(app.store.getState())).toBe('denied');
  });

  test('re-arms the entry', async () => {
    expect(await listSchedulerWrites(app)).toEqual(['schedule']);
  });
});

describe('a late alarm for 09:00 on 10 January', () => {
  let app: TestStore;

  beforeEach(async () => {
    app = await launchWithItems([drill]);
    app.services.scheduler.suspendDelivery();
  });

  test.each([
    ['2027-01-11T08:59', 1],
    ['2027-01-11T09:00', 0],
  ])('after a launch at %s leaves %i entries', async (time, expectedCount) => {
    app.services.clock.setNow(new Date(time));

    app = await app.restartApp();

    expect(await listScheduled(app)).toHaveLength(expectedCount);
  });

  test('is cancelled when the item is returned', async () => {
    app.services.clock.setNow(new Date('2027-01-10T10:00'));

    app.store.dispatch(markItemsReturned(['drill']));

    expect(await listScheduled(app)).toEqual([]);
  });
});

describe('when schedule fails for one of two new items', () => {
  let app: TestStore;

  beforeEach(async () => {
    app = await launchWithItems([]);
    app.services.scheduler.failNext('schedule', 'drill');
    app.store.dispatch(recordsUpserted({ items: [drill, saw] }));
    await app.waitUntilIdle();
  });

  test('both items are saved', async () => {
    const { store } = await app.restartApp();

    expect(selectItems(store.getState())).toHaveLength(2);
  });

  test('the other item is scheduled', async () => {
    expect(await listScheduled(app)).toMatchObject([{ itemId: 'saw' }]);
  });

  test.each([
    ['drill', true],
    ['saw', false],
  ])('selectHasReminderFailed for %s is %s', (itemId, expected) => {
    expect(selectHasReminderFailed(app.store.getState(), itemId)).toBe(expected);
  });

  test('the next sync schedules it', async () => {
    app.services.appLifecycle.emitForeground();

    expect(await listScheduled(app)).toMatchObject([{ itemId: 'drill' }, { itemId: 'saw' }]);
  });

  test('the next sync clears the failure', async () => {
    app.services.appLifecycle.emitForeground();
    await app.waitUntilIdle();

    expect(selectHasReminderFailed(app.store.getState(), 'drill')).toBe(false);
  });
});

test('the next sync retries a failed cancel', async () => {
  const app = await launchWithItems([drill]);
  app.services.scheduler.failNext('cancel');
  app.store.dispatch(markItemsReturned(['drill']));
  await app.waitUntilIdle();

  app.services.appLifecycle.emitForeground();

  expect(await listScheduled(app)).toEqual([]);
});

test('a failed listScheduled is recorded for each planned item', async () => {
  const { store, services, waitUntilIdle } = await launchWithItems([]);
  services.scheduler.failNext('listScheduled');

  store.dispatch(recordsUpserted({ items: [drill] }));
  await waitUntilIdle();

  expect(selectHasReminderFailed(store.getState(), 'drill')).toBe(true);
});

test('a failed write does not prevent the reminder', async () => {
  const app = await launchWithItems([]);
  app.services.keyValueStore.failAlways('setItem');

  app.store.dispatch(recordsUpserted({ items: [drill] }));

  expect(await listScheduled(app)).toMatchObject([{ itemId: 'drill' }]);
});
