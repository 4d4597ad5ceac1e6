import { buildDataset, buildItemWithReminder } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import { selectItems } from '../../selectors';
import { changeReminderTimeOfDay } from '../reminderThunks';

import { launchWithItems, listScheduledTimes } from './scheduleTestUtils';

describe('changeReminderTimeOfDay at noon on 7 January', () => {
  test.each([
    ['day0', '2027-01-10T18:30'],
    ['custom', '2027-01-10T09:00'],
  ] as const)('to 18:30 schedules a %s reminder at %s', async (reminderKind, expected) => {
    const app = await launchWithItems([
      buildItemWithReminder('2027-01-10T09:00', { reminderKind }),
    ]);

    app.store.dispatch(changeReminderTimeOfDay({ hour: 18, minute: 30 }));

    expect(await listScheduledTimes(app)).toEqual([new Date(expected)]);
  });

  test('to 09:00 keeps a reminder that is pending for 18:00 today', async () => {
    const app = await launchWithItems([buildItemWithReminder('2027-01-07T18:00')], {
      reminderHour: 18,
    });

    app.store.dispatch(changeReminderTimeOfDay({ hour: 9, minute: 0 }));

    expect(await listScheduledTimes(app)).toEqual([new Date('2027-01-07T18:00')]);
  });

  test('to 18:00 does not repeat a reminder that fired at 09:00 today', async () => {
    const app = await launchWithItems([buildItemWithReminder('2027-01-07T09:00')]);

    app.store.dispatch(changeReminderTimeOfDay({ hour: 18, minute: 0 }));

    expect(await listScheduledTimes(app)).toEqual([]);
  });

  test('does not change updatedAt', async () => {
    const updatedAt = '2027-01-02T00:00:00.000Z';
    const { store } = await launchWithItems([
      buildItemWithReminder('2027-01-10T09:00', { updatedAt }),
    ]);

    store.dispatch(changeReminderTimeOfDay({ hour: 18, minute: 0 }));

    expect(selectItems(store.getState())).toMatchObject([{ updatedAt }]);
  });
});

describe('after travel from Berlin to New York on 5 June', () => {
  const now = new Date('2027-06-05T12:00Z');

  test.each([
    ['day0', '2027-06-10T13:00Z'],
    ['custom', '2027-06-10T07:00Z'],
  ] as const)(
    'a launch schedules a %s reminder for 09:00 on 10 June at %s',
    async (reminderKind, expected) => {
      const items = [buildItemWithReminder('2027-06-10T09:00', { reminderKind })];
      const { restartApp } = await createTestStore({ dataset: buildDataset({ items }), now });

      setTimeZone('America/New_York');
      const app = await restartApp();

      expect(await listScheduledTimes(app)).toEqual([new Date(expected)]);
    },
  );

  test('a return to the foreground moves a preset reminder', async () => {
    const items = [buildItemWithReminder('2027-06-10T09:00')];
    const app = await createTestStore({ dataset: buildDataset({ items }), now });

    setTimeZone('America/New_York');
    app.services.appLifecycle.emitForeground();

    expect(await listScheduledTimes(app)).toEqual([new Date('2027-06-10T13:00Z')]);
  });
});

test('travel to a zone in which 09:00 has passed keeps the pending reminder', async () => {
  const items = [buildItemWithReminder('2027-06-10T09:00')];
  const { restartApp } = await createTestStore({
    dataset: buildDataset({ items }),
    now: new Date('2027-06-10T03:00Z'),
  });

  setTimeZone('Asia/Tokyo');
  const app = await restartApp();

  expect(await listScheduledTimes(app)).toEqual([new Date('2027-06-10T07:00Z')]);
});
