import { buildSettings } from '@test/builders';
import { TIME_ZONES } from '@test/timeZones';

import {
  computeFollowUpOverrideAt,
  countDaysUntilFollowUp,
  getFirstPendingFollowUpDate,
  listFollowUpTimes,
} from '../followUp';

test.each([
  ['2027-05-01', 10],
  ['2027-05-10', 1],
  ['2027-05-11', 0],
  ['2027-05-12', 6],
  ['2027-05-18', 0],
  ['2027-05-19', 6],
])('countDaysUntilFollowUp for 10 May, counted from %s, is %i', (startDate, expected) => {
  expect(countDaysUntilFollowUp('2027-05-10', startDate)).toBe(expected);
});

test.each([
  ['08:59', '2027-05-10'],
  ['09:00', '2027-05-11'],
])('getFirstPendingFollowUpDate at %s on 10 May is %s', (time, expected) => {
  expect(getFirstPendingFollowUpDate(buildSettings(), new Date(`2027-05-10T${time}`))).toBe(
    expected,
  );
});

test.each(TIME_ZONES)('listFollowUpTimes returns 09:00 weekly through March in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(listFollowUpTimes('2027-03-10', '2027-03-01', buildSettings())).toEqual([
    new Date('2027-03-11T09:00'),
    new Date('2027-03-18T09:00'),
    new Date('2027-03-25T09:00'),
    new Date('2027-04-01T09:00'),
  ]);
});

test('listFollowUpTimes applies followUpOverrideAt to its own day only', () => {
  const settings = buildSettings({
    followUpOverrideAt: new Date('2027-05-11T18:00').toISOString(),
  });

  expect(listFollowUpTimes('2027-05-10', '2027-05-11', settings).slice(0, 2)).toEqual([
    new Date('2027-05-11T18:00'),
    new Date('2027-05-18T09:00'),
  ]);
});

describe('computeFollowUpOverrideAt at noon', () => {
  const now = new Date('2027-05-11T12:00Z');

  beforeEach(() => setTimeZone('UTC'));

  test.each([
    [18, 20, null],
    [18, 9, '2027-05-11T18:00:00.000Z'],
    [9, 18, '2027-05-11T09:00:00.000Z'],
  ])('for a change from hour %i to %i is %s', (oldHour, newHour, expected) => {
    const settings = buildSettings({ reminderHour: oldHour });

    expect(computeFollowUpOverrideAt(settings, { hour: newHour, minute: 0 }, now)).toBe(expected);
  });

  test('keeps the override of an earlier change on the same day', () => {
    const settings = buildSettings({
      reminderHour: 18,
      followUpOverrideAt: '2027-05-11T09:00:00.000Z',
    });

    expect(computeFollowUpOverrideAt(settings, { hour: 20, minute: 0 }, now)).toBe(
      '2027-05-11T09:00:00.000Z',
    );
  });
});
