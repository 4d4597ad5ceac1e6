import { TIME_ZONES } from '@test/timeZones';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getStartOfNextDay,
  toCalendarDate,
  toLocalInstant,
} from '../calendarDate';

test.each([
  ['Europe/Berlin', '2027-05-10T07:00:00.000Z'],
  ['America/New_York', '2027-05-10T13:00:00.000Z'],
  ['Asia/Kathmandu', '2027-05-10T03:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-05-09T19:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-05-10T20:00:00.000Z'],
])('toLocalInstant follows the time zone: 09:00 on 10 May in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalInstant('2027-05-10', { hour: 9, minute: 0 }).toISOString()).toBe(expected);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:00', '12:00', '23:59'])('toCalendarDate returns 10 May at %s', (time) => {
    expect(toCalendarDate(new Date(`2027-05-10T${time}`))).toBe('2027-05-10');
  });

  test.each([
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-03-30', -3, '2027-03-27'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test.each([
    ['2027-01-31', '2027-02-28'],
    ['2028-01-31', '2028-02-29'],
    ['2027-03-01', '2027-04-01'],
    ['2027-12-31', '2028-01-31'],
  ])('addMonths(%s, 1) is %s', (date, expected) => {
    expect(addMonths(date, 1)).toBe(expected);
  });

  test.each([
    ['2027-03-01', '2027-04-01', 31],
    ['2027-11-30', '2027-10-30', -31],
    ['2027-05-10', '2027-05-10', 0],
  ])('countDaysBetween(%s, %s) is %i', (startDate, endDate, expected) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expected);
  });

  test('getStartOfNextDay returns local midnight', () => {
    expect(getStartOfNextDay('2027-03-28')).toEqual(new Date(2027, 2, 29, 0, 0));
  });
});

test('toLocalInstant moves a time that the clock change skips forward by an hour', () => {
  expect(toLocalInstant('2027-03-28', { hour: 2, minute: 30 })).toEqual(
    new Date('2027-03-28T03:30+02:00'),
  );
});

test('getStartOfNextDay returns 01:00 where the clock change skips midnight', () => {
  setTimeZone('America/Havana');

  expect(getStartOfNextDay('2027-03-13')).toEqual(new Date('2027-03-14T01:00-04:00'));
});
