import {
  buildItem,
  buildItemsWithDailyReminders,
  buildItemWithReminder,
  buildSettings,
} from '@test/builders';

import type { Item } from '../item';
import { isAwaitingLateDelivery, planReminders } from '../reminderPlan';
import type { Settings } from '../settings';

const NOW = new Date('2027-01-07T12:00');
const FOLLOW_UPS_OFF = buildSettings();
const FOLLOW_UPS_ON = buildSettings({ overdueFollowUpsEnabled: true });

function listPlannedTimes(items: Item[], settings: Settings): Date[] {
  return planReminders(items, settings, NOW).map((reminder) => reminder.fireAt);
}

function listPlannedItems(items: Item[], settings: Settings): Item[] {
  return planReminders(items, settings, NOW).map((reminder) => reminder.item);
}

describe('planReminders', () => {
  test('plans a future reminder under an id made of the item id and the time', () => {
    const item = buildItemWithReminder('2027-01-10T09:00');

    expect(planReminders([item], FOLLOW_UPS_OFF, NOW)).toEqual([
      { notificationId: 'item-1@1799568000000', item, fireAt: new Date('2027-01-10T09:00') },
    ]);
  });

  test.each(['2027-01-07T11:59', '2027-01-07T12:00'])(
    'at noon omits a reminder for %s',
    (reminderTime) => {
      expect(listPlannedTimes([buildItemWithReminder(reminderTime)], FOLLOW_UPS_OFF)).toEqual([]);
    },
  );

  test.each([
    ['a returned item', buildItemWithReminder('2027-01-10T09:00', { status: 'returned' })],
    ['an overdue item without a reminder', buildItem({ dueOn: '2027-01-05' })],
    ['an item without a due date', buildItem()],
  ])('plans neither a reminder nor a follow-up for %s', (_description, item) => {
    expect(listPlannedTimes([item], FOLLOW_UPS_ON)).toEqual([]);
  });

  test('keeps the soonest 50 of 70 reminders', () => {
    const items = buildItemsWithDailyReminders(70);

    expect(listPlannedItems([...items].reverse(), FOLLOW_UPS_OFF)).toEqual(items.slice(0, 50));
  });
});

describe('planReminders with follow-ups', () => {
  test('plans four follow-ups before the item is overdue', () => {
    expect(listPlannedTimes([buildItemWithReminder('2027-01-10T09:00')], FOLLOW_UPS_ON)).toEqual([
      new Date('2027-01-10T09:00'),
      new Date('2027-01-11T09:00'),
      new Date('2027-01-18T09:00'),
      new Date('2027-01-25T09:00'),
      new Date('2027-02-01T09:00'),
    ]);
  });

  test('plans the next four for an item that is months overdue', () => {
    expect(listPlannedTimes([buildItemWithReminder('2026-10-04T09:00')], FOLLOW_UPS_ON)).toEqual([
      new Date('2027-01-11T09:00'),
      new Date('2027-01-18T09:00'),
      new Date('2027-01-25T09:00'),
      new Date('2027-02-01T09:00'),
    ]);
  });

  test('prefers 50 later due-date reminders to an earlier follow-up', () => {
    const overdueItem = buildItemWithReminder('2027-01-05T09:00', { id: 'overdue' });
    const futureItems = buildItemsWithDailyReminders(50);

    expect(listPlannedItems([overdueItem, ...futureItems], FOLLOW_UPS_ON)).toEqual(futureItems);
  });

  test('fills the remaining capacity with the soonest follow-ups', () => {
    const items = [
      ...buildItemsWithDailyReminders(48),
      buildItemWithReminder('2026-12-29T09:00', { id: 'overdue-1' }),
      buildItemWithReminder('2027-01-02T09:00', { id: 'overdue-2' }),
    ];

    expect(listPlannedTimes(items, FOLLOW_UPS_ON).slice(48)).toEqual([
      new Date('2027-01-10T09:00'),
      new Date('2027-01-13T09:00'),
    ]);
  });
});

describe('isAwaitingLateDelivery at noon on 7 January', () => {
  test.each([
    ['2027-01-07T12:01', false],
    ['2027-01-07T12:00', true],
    ['2027-01-06T12:01', true],
    ['2027-01-06T12:00', false],
  ])('for a reminder at %s is %s', (reminderTime, expected) => {
    const item = buildItemWithReminder(reminderTime);

    expect(isAwaitingLateDelivery(item, new Date(reminderTime), FOLLOW_UPS_OFF, NOW)).toBe(
      expected,
    );
  });

  test.each([
    ['was returned', buildItemWithReminder('2027-01-07T09:00', { status: 'returned' })],
    ['has another reminder time', buildItemWithReminder('2027-01-08T09:00')],
  ])('is false when the item %s', (_description, item) => {
    expect(isAwaitingLateDelivery(item, new Date('2027-01-07T09:00'), FOLLOW_UPS_ON, NOW)).toBe(
      false,
    );
  });

  test.each([true, false])('for a follow-up equals overdueFollowUpsEnabled: %s', (isEnabled) => {
    const item = buildItemWithReminder('2027-01-06T09:00');
    const settings = buildSettings({ overdueFollowUpsEnabled: isEnabled });

    expect(isAwaitingLateDelivery(item, new Date('2027-01-07T09:00'), settings, NOW)).toBe(
      isEnabled,
    );
  });
});
