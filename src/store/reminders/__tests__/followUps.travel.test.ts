import { buildDataset, buildItemWithReminder } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';

import { setFollowUpsEnabled } from '../reminderThunks';

import { listScheduledTimes } from './scheduleTestUtils';

/** Turns follow-ups on at noon in Berlin, for an item that is due on that day. */
async function launchOnDueDate(dueOn: string): Promise<TestStore> {
  const dataset = buildDataset({ items: [buildItemWithReminder(`${dueOn}T09:00`)] });
  const app = await createTestStore({ dataset, now: new Date(`${dueOn}T12:00`) });
  app.store.dispatch(setFollowUpsEnabled(true));
  await app.waitUntilIdle();
  return app;
}

// In Berlin, the first follow-up is at 07:00Z on 11 June.
test.each([
  ['moves a pending', 'America/New_York', '2027-06-11T06:00Z', '2027-06-11T13:00Z'],
  ['does not repeat a delivered', 'America/New_York', '2027-06-11T07:30Z', '2027-06-18T13:00Z'],
  ['does not repeat a delivered', 'Pacific/Honolulu', '2027-06-11T12:00Z', '2027-06-18T19:00Z'],
  ['does not drop a pending', 'Asia/Tokyo', '2027-06-11T03:00Z', '2027-06-11T07:00Z'],
])('a launch %s follow-up after travel to %s', async (_outcome, timeZone, now, expected) => {
  const { services, restartApp } = await launchOnDueDate('2027-06-10');
  services.clock.setNow(new Date(now));

  setTimeZone(timeZone);
  const app = await restartApp();

  expect((await listScheduledTimes(app))[0]).toEqual(new Date(expected));
});

test('the end of daylight saving time is not treated as travel', async () => {
  const { services, restartApp } = await launchOnDueDate('2027-10-30');

  services.clock.setNow(new Date('2027-10-31T08:30'));
  const app = await restartApp();

  expect((await listScheduledTimes(app))[0]).toEqual(new Date('2027-10-31T09:00'));
});
