import { buildItem, buildSettings } from '@test/builders';

import {
  changeDueDate,
  chooseReminder,
  getReminderStatus,
  resolveReminderAt,
  suggestPendingReminder,
  suggestSameDayReminderAt,
  validateReminder,
} from '../draftReminder';

import { buildContext, buildDraft, buildEditDraft, NOW } from './draftBuilders';

const ITEM_WITH_FIRED_CUSTOM_REMINDER = buildItem({
  dueOn: '2027-01-10',
  reminderKind: 'custom',
  reminderAt: '2027-01-05T17:00:00.000Z',
});

describe('changeDueDate at noon on 7 January', () => {
  test.each([
    ['day1', '2027-01-14', 'day1'],
    ['day1', '2027-01-08', 'day0'],
    ['day7', '2027-01-14', 'day3'],
    ['day7', '2027-01-09', 'day1'],
    ['day1', '2027-01-07', 'day1'],
    ['none', '2027-01-14', 'none'],
    ['custom', '2027-01-14', 'none'],
  ] as const)(
    'the default %s with due date %s selects %s',
    (defaultReminderKind, dueOn, expected) => {
      const draft = changeDueDate(buildDraft(), dueOn, buildSettings({ defaultReminderKind }), NOW);

      expect(draft.reminderKind).toBe(expected);
    },
  );

  test('a chosen preset is kept although its time has passed', () => {
    const draft = chooseReminder(buildDraft(), 'day7');

    expect(changeDueDate(draft, '2027-01-09', buildSettings(), NOW).reminderKind).toBe('day7');
  });

  test('a pending custom reminder is kept', () => {
    const draft = chooseReminder(buildDraft(), new Date('2027-01-09T17:00:00Z'));

    expect(changeDueDate(draft, '2027-01-20', buildSettings(), NOW).customReminderAt).toBe(
      '2027-01-09T17:00:00.000Z',
    );
  });

  test('a fired custom reminder is replaced with day0', () => {
    const draft = buildEditDraft(ITEM_WITH_FIRED_CUSTOM_REMINDER);

    expect(changeDueDate(draft, '2027-01-20', buildSettings(), NOW).reminderKind).toBe('day0');
  });

  test('a stored item gets the default reminder with its first due date', () => {
    const draft = buildEditDraft(buildItem({ dueOn: null }));

    expect(changeDueDate(draft, '2027-01-20', buildSettings(), NOW).reminderKind).toBe('day1');
  });
});

describe('resolveReminderAt', () => {
  // Stored at 18:00, before the time of day was changed to 09:00.
  const storedItem = buildItem({
    dueOn: '2027-01-08',
    reminderKind: 'day1',
    reminderAt: '2027-01-07T17:00:00.000Z',
  });

  test.each([
    [{ title: 'Saw' }, '2027-01-07T17:00:00.000Z'],
    [{ dueOn: '2027-01-10' }, '2027-01-09T08:00:00.000Z'],
    [{ reminderKind: 'day0' }, '2027-01-08T08:00:00.000Z'],
    [{ reminderKind: 'none' }, null],
    [{ dueOn: null }, null],
  ] as const)('the edit %j results in %s', (edits, expected) => {
    expect(resolveReminderAt(buildEditDraft(storedItem, edits), buildContext({ storedItem }))).toBe(
      expected,
    );
  });
});

describe('validateReminder', () => {
  test.each([
    ['2027-01-07T12:00', 'reminderNotInFuture'],
    ['2027-01-07T12:01', undefined],
    ['2027-01-10T23:59', undefined],
    ['2027-01-11T00:00', 'reminderAfterDueDate'],
  ])('the custom time %s for 10 January has the error %s', (localTime, expected) => {
    const draft = chooseReminder(buildDraft({ dueOn: '2027-01-10' }), new Date(localTime));

    expect(validateReminder(draft, buildContext())).toBe(expected);
  });

  test('a fired custom reminder does not block an unrelated edit', () => {
    const storedItem = ITEM_WITH_FIRED_CUSTOM_REMINDER;
    const draft = buildEditDraft(storedItem, { title: 'Saw' });

    expect(validateReminder(draft, buildContext({ storedItem }))).toBeUndefined();
  });
});

describe('getReminderStatus', () => {
  test.each([
    [null, 'day1', 'noDueDate'],
    ['2027-01-14', 'none', 'none'],
    ['2027-01-08', 'day1', 'passed'],
    ['2027-01-09', 'day1', 'pending'],
  ] as const)('due date %s with %s is %s', (dueOn, reminderKind, expected) => {
    expect(getReminderStatus(buildDraft({ dueOn, reminderKind }), buildContext())).toBe(expected);
  });

  test('a returned item has no pending reminder', () => {
    const storedItem = buildItem({ status: 'returned', returnedOn: '2027-01-05' });
    const draft = buildEditDraft(storedItem, { dueOn: '2027-01-14', reminderKind: 'day1' });

    expect(getReminderStatus(draft, buildContext({ storedItem }))).toBe('returned');
  });
});

describe('suggestPendingReminder at noon on 7 January', () => {
  test.each([
    ['2027-01-08', 'day0'],
    ['2027-01-07', new Date(2027, 0, 7, 18, 0)],
    ['2027-01-06', null],
  ])('for dueOn %s it suggests %s', (dueOn, expected) => {
    const draft = buildDraft({ dueOn, reminderKind: 'day1' });

    expect(suggestPendingReminder(draft, buildContext())).toEqual(expected);
  });

  test('it does not suggest day0 when day0 is already selected', () => {
    const draft = buildDraft({ dueOn: '2027-01-07', reminderKind: 'day0' });
    const context = buildContext({ settings: buildSettings({ reminderHour: 15 }) });

    expect(suggestPendingReminder(draft, context)).toEqual(new Date(2027, 0, 7, 18, 0));
  });
});

describe('suggestSameDayReminderAt', () => {
  test.each([
    ['12:00', '18:00'],
    ['17:45', '20:00'],
    ['22:10', '23:30'],
  ])('at %s it suggests %s', (time, expected) => {
    expect(suggestSameDayReminderAt('2027-01-07', new Date(`2027-01-07T${time}`))).toEqual(
      new Date(`2027-01-07T${expected}`),
    );
  });

  test('it suggests nothing shortly before midnight', () => {
    expect(suggestSameDayReminderAt('2027-01-07', new Date('2027-01-07T23:15'))).toBeNull();
  });

  test('it suggests nothing for another day', () => {
    expect(suggestSameDayReminderAt('2027-01-08', NOW)).toBeNull();
  });
});
