import { buildItemWithReminder } from '@test/builders';
import { TIME_ZONES } from '@test/timeZones';

import { computeReminderAt, recomputePendingReminders } from '../reminder';

const MORNING = { hour: 9, minute: 0 };
const EVENING = { hour: 18, minute: 0 };

describe.each(TIME_ZONES)('computeReminderAt in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['day0', '2027-06-15T09:00'],
    ['day1', '2027-06-14T09:00'],
    ['day3', '2027-06-12T09:00'],
    ['day7', '2027-06-08T09:00'],
  ] as const)('%s of 15 June is %s', (kind, expected) => {
    expect(computeReminderAt('2027-06-15', kind, MORNING)).toEqual(new Date(expected));
  });
});

test.each([
  ['Europe/Berlin', '2027-03-30', '2027-03-27T09:00+01:00'],
  ['Europe/Berlin', '2027-11-02', '2027-10-30T09:00+02:00'],
  ['America/New_York', '2027-03-16', '2027-03-13T09:00-05:00'],
])(
  'computeReminderAt keeps 09:00 across the clock change in %s before %s',
  (timeZone, dueOn, expected) => {
    setTimeZone(timeZone);

    expect(computeReminderAt(dueOn, 'day3', MORNING)).toEqual(new Date(expected));
  },
);

describe('recomputePendingReminders at noon on 10 June', () => {
  const now = new Date('2027-06-10T12:00');

  test('moves a reminder whose old and new times are both in the future', () => {
    const item = buildItemWithReminder('2027-06-11T09:00');

    expect(recomputePendingReminders([item], EVENING, now)).toEqual([
      { ...item, reminderAt: '2027-06-11T16:00:00.000Z' },
    ]);
  });

  test('moves the reminder of a returned item, which can be reopened', () => {
    const item = buildItemWithReminder('2027-06-11T09:00', { status: 'returned' });

    expect(recomputePendingReminders([item], EVENING, now)).toHaveLength(1);
  });

  test.each([
    ['whose new time has passed', '2027-06-10T18:00', MORNING],
    ['whose old time has passed', '2027-06-10T09:00', EVENING],
    ['whose time is unchanged', '2027-06-11T09:00', MORNING],
  ])('skips a reminder %s', (_description, reminderTime, timeOfDay) => {
    const item = buildItemWithReminder(reminderTime);

    expect(recomputePendingReminders([item], timeOfDay, now)).toEqual([]);
  });

  test('skips a custom reminder', () => {
    const item = buildItemWithReminder('2027-06-11T09:00', { reminderKind: 'custom' });

    expect(recomputePendingReminders([item], EVENING, now)).toEqual([]);
  });
});
