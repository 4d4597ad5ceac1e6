import { buildItemWithReminder } from '@test/builders';

import { settingsUpdated } from '../../datasetSlice';
import { markItemsReturned } from '../../itemThunks';
import { changeReminderTimeOfDay } from '../reminderThunks';

import { launchWithItems, listScheduledTimes } from './scheduleTestUtils';

const FOLLOW_UPS_ON = { overdueFollowUpsEnabled: true };
const itemDueToday = buildItemWithReminder('2027-01-07T09:00');
const itemDueYesterday = buildItemWithReminder('2027-01-06T09:00');

test('follow-ups are off by default', async () => {
  const app = await launchWithItems([itemDueToday]);

  expect(await listScheduledTimes(app)).toEqual([]);
});

test('turning follow-ups on schedules the day after the due date and three more weeks', async () => {
  const app = await launchWithItems([itemDueToday]);

  app.store.dispatch(settingsUpdated(FOLLOW_UPS_ON));

  expect(await listScheduledTimes(app)).toEqual([
    new Date('2027-01-08T09:00'),
    new Date('2027-01-15T09:00'),
    new Date('2027-01-22T09:00'),
    new Date('2027-01-29T09:00'),
  ]);
});

test('turning follow-ups off keeps only the due-date reminder', async () => {
  const app = await launchWithItems([buildItemWithReminder('2027-01-10T09:00')], FOLLOW_UPS_ON);

  app.store.dispatch(settingsUpdated({ overdueFollowUpsEnabled: false }));

  expect(await listScheduledTimes(app)).toEqual([new Date('2027-01-10T09:00')]);
});

test('returning the item cancels its follow-ups', async () => {
  const app = await launchWithItems([itemDueToday], FOLLOW_UPS_ON);

  app.store.dispatch(markItemsReturned(['item-1']));

  expect(await listScheduledTimes(app)).toEqual([]);
});

test('a later launch schedules four ahead again', async () => {
  const { services, restartApp } = await launchWithItems([itemDueToday], FOLLOW_UPS_ON);

  services.clock.setNow(new Date('2027-01-16T12:00'));
  const app = await restartApp();

  expect(await listScheduledTimes(app)).toEqual([
    new Date('2027-01-22T09:00'),
    new Date('2027-01-29T09:00'),
    new Date('2027-02-05T09:00'),
    new Date('2027-02-12T09:00'),
  ]);
});

test('an earlier time of day keeps the follow-up that is pending today', async () => {
  const app = await launchWithItems([itemDueYesterday], { ...FOLLOW_UPS_ON, reminderHour: 18 });

  app.store.dispatch(changeReminderTimeOfDay({ hour: 9, minute: 0 }));

  expect((await listScheduledTimes(app)).slice(0, 2)).toEqual([
    new Date('2027-01-07T18:00'),
    new Date('2027-01-14T09:00'),
  ]);
});

test('a later time of day does not repeat the follow-up that fired today', async () => {
  const app = await launchWithItems([itemDueYesterday], FOLLOW_UPS_ON);

  app.store.dispatch(changeReminderTimeOfDay({ hour: 18, minute: 0 }));

  expect((await listScheduledTimes(app))[0]).toEqual(new Date('2027-01-14T18:00'));
});
