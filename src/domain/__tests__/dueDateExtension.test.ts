import { buildItem, buildItemWithReminder } from '@test/builders';

import { computeExtendedDueDate, extendDueDate, revertExtension } from '../dueDateExtension';

describe('computeExtendedDueDate on 3 May', () => {
  test.each([
    ['a future due date', '2027-05-28', '2027-06-04'],
    ['today when the item is due today', '2027-05-03', '2027-05-10'],
    ['today when the item is overdue', '2027-05-01', '2027-05-10'],
  ])('counts from %s', (_description, dueOn, expected) => {
    expect(computeExtendedDueDate(dueOn, 7, '2027-05-03')).toBe(expected);
  });
});

describe('extendDueDate at noon on 3 May', () => {
  const timeOfDay = { hour: 9, minute: 0 };
  const now = new Date(2027, 4, 3, 12, 0);
  const presetItem = buildItemWithReminder('2027-04-28T09:00', {
    dueOn: '2027-05-01',
    reminderKind: 'day3',
  });

  test('adds no reminder to an item without one', () => {
    const item = buildItem({ dueOn: '2027-05-01' });

    const extendedItem = extendDueDate(item, '2027-05-10', timeOfDay, now);

    expect(extendedItem).toEqual({ ...item, dueOn: '2027-05-10' });
  });

  test('moves a preset reminder with the due date', () => {
    expect(extendDueDate(presetItem, '2027-05-10', timeOfDay, now)).toMatchObject({
      dueOn: '2027-05-10',
      reminderKind: 'day3',
      reminderAt: new Date(2027, 4, 7, 9, 0).toISOString(),
    });
  });

  test('replaces a preset whose new time has passed with the next pending one', () => {
    expect(extendDueDate(presetItem, '2027-05-04', timeOfDay, now)).toMatchObject({
      reminderKind: 'day0',
      reminderAt: new Date(2027, 4, 4, 9, 0).toISOString(),
    });
  });

  test('keeps a pending custom reminder', () => {
    const item = buildItemWithReminder('2027-05-03T18:30', { reminderKind: 'custom' });

    const extendedItem = extendDueDate(item, '2027-05-10', timeOfDay, now);

    expect(extendedItem).toEqual({ ...item, dueOn: '2027-05-10' });
  });

  test('replaces a fired custom reminder with day0', () => {
    const item = buildItemWithReminder('2027-05-03T10:30', { reminderKind: 'custom' });

    expect(extendDueDate(item, '2027-05-10', timeOfDay, now)).toMatchObject({
      reminderKind: 'day0',
      reminderAt: new Date(2027, 4, 10, 9, 0).toISOString(),
    });
  });
});

test('revertExtension restores only the due date and the reminder', () => {
  const originalItem = buildItemWithReminder('2027-05-03T10:30', { reminderKind: 'custom' });
  const extendedItem = buildItemWithReminder('2027-05-10T09:00', { title: 'Saw' });

  expect(revertExtension(extendedItem, originalItem)).toEqual({ ...originalItem, title: 'Saw' });
});
