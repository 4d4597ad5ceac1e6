import { buildItemsWithDailyReminders, buildItemWithReminder, buildPerson } from '@test/builders';
import { suspendNextCall } from '@test/suspendNextCall';

import { itemDeleted, recordsUpserted } from '../../datasetSlice';
import { markItemsReturned, reopenItems } from '../../itemThunks';
import { selectItems } from '../../selectors';

import {
  launchWithItems,
  listScheduled,
  listScheduledTimes,
  listSchedulerWrites,
} from './scheduleTestUtils';

const drill = buildItemWithReminder('2027-01-10T09:00');

describe('after a change', () => {
  test('a new item is scheduled', async () => {
    const app = await launchWithItems([]);

    app.store.dispatch(recordsUpserted({ items: [drill] }));

    expect(await listScheduledTimes(app)).toEqual([new Date('2027-01-10T09:00')]);
  });

  test('a new reminder time replaces the old one', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(recordsUpserted({ items: [buildItemWithReminder('2027-01-12T09:00')] }));

    expect(await listScheduledTimes(app)).toEqual([new Date('2027-01-12T09:00')]);
  });

  test('a renamed person appears in the text', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(recordsUpserted({ people: [buildPerson({ displayName: 'Sam' })] }));

    expect(await listScheduled(app)).toMatchObject([{ body: 'Drill is due back from Sam today.' }]);
  });

  test('new text overwrites the entry without cancelling it', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(recordsUpserted({ items: [{ ...drill, title: 'Saw' }] }));

    expect(await listSchedulerWrites(app)).toEqual(['schedule']);
  });

  test('an unaffected entry is not scheduled again', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(recordsUpserted({ items: [{ ...drill, note: 'With the case' }] }));

    expect(await listSchedulerWrites(app)).toEqual([]);
  });

  test('a returned item is cancelled', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(markItemsReturned(['item-1']));

    expect(await listScheduled(app)).toEqual([]);
  });

  test('a deleted item is cancelled', async () => {
    const app = await launchWithItems([drill]);

    app.store.dispatch(itemDeleted('item-1'));

    expect(await listScheduled(app)).toEqual([]);
  });

  test('a reopened item is scheduled at its custom time', async () => {
    const app = await launchWithItems([
      buildItemWithReminder('2027-01-10T18:30', { reminderKind: 'custom' }),
    ]);
    app.store.dispatch(markItemsReturned(['item-1']));
    await app.waitUntilIdle();

    app.store.dispatch(reopenItems(['item-1']));

    expect(await listScheduledTimes(app)).toEqual([new Date('2027-01-10T18:30')]);
  });

  test('an item that is returned while it is being scheduled is cancelled', async () => {
    const app = await launchWithItems([]);
    const slowSchedule = suspendNextCall(app.services.scheduler, 'schedule');
    app.store.dispatch(recordsUpserted({ items: [drill] }));
    await slowSchedule.waitUntilCalled();

    app.store.dispatch(markItemsReturned(['item-1']));
    await slowSchedule.resumeCall();

    expect(await listScheduled(app)).toEqual([]);
  });
});

describe('notificationId', () => {
  test('is the only field that a sync changes', async () => {
    const { store } = await launchWithItems([drill]);

    expect(selectItems(store.getState())).toEqual([
      { ...drill, notificationId: 'item-1@1799568000000' },
    ]);
  });

  test('is cleared when the entry is cancelled', async () => {
    const { store, waitUntilIdle } = await launchWithItems([drill]);

    store.dispatch(markItemsReturned(['item-1']));
    await waitUntilIdle();

    expect(selectItems(store.getState())).toMatchObject([{ notificationId: null }]);
  });

  test('is written without starting another sync', async () => {
    const { store, services, waitUntilIdle } = await launchWithItems([]);

    store.dispatch(recordsUpserted({ items: [drill] }));
    await waitUntilIdle();

    expect(services.scheduler.callLog).toMatchObject([
      { operation: 'listScheduled' },
      { operation: 'schedule' },
    ]);
  });

  test('is written without reverting an edit made during the sync', async () => {
    const { store, services, waitUntilIdle } = await launchWithItems([]);
    const slowSchedule = suspendNextCall(services.scheduler, 'schedule');
    store.dispatch(recordsUpserted({ items: [drill] }));
    await slowSchedule.waitUntilCalled();

    store.dispatch(recordsUpserted({ items: [{ ...drill, title: 'Saw' }] }));
    await slowSchedule.resumeCall();
    await waitUntilIdle();

    expect(selectItems(store.getState())).toMatchObject([{ title: 'Saw' }]);
  });
});

describe('with 70 future reminders', () => {
  const items = buildItemsWithDailyReminders(70);
  const entries = items.map((item) => ({ itemId: item.id }));

  test('the soonest 50 are scheduled', async () => {
    const app = await launchWithItems(items);

    expect(await listScheduled(app)).toMatchObject(entries.slice(0, 50));
  });

  test('the 51st is scheduled when the first item is returned', async () => {
    const app = await launchWithItems(items);

    app.store.dispatch(markItemsReturned(['item-1']));

    expect(await listScheduled(app)).toMatchObject(entries.slice(1, 51));
  });

  test('the 51st is scheduled on the return to the foreground after the first has fired', async () => {
    const app = await launchWithItems(items);
    app.services.clock.setNow(new Date('2027-02-01T08:00'));
    await app.waitUntilIdle();

    app.services.clock.setNow(new Date('2027-02-01T10:00'));
    app.services.appLifecycle.emitForeground();

    expect(await listScheduled(app)).toMatchObject(entries.slice(1, 51));
  });
});
