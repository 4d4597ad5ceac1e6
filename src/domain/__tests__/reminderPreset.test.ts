import { choosePendingPreset } from '../reminderPreset';

const TIME_OF_DAY = { hour: 9, minute: 0 };
const NOW = new Date(2027, 0, 7, 12, 0);

test('a preferred preset that is pending is kept', () => {
  expect(choosePendingPreset('day1', '2027-01-21', TIME_OF_DAY, NOW)).toBe('day1');
});

test.each([
  ['2027-01-14', 'day3'],
  ['2027-01-10', 'day1'],
  ['2027-01-08', 'day0'],
])('for dueOn %s, a passed day7 is replaced with %s', (dueOn, expected) => {
  expect(choosePendingPreset('day7', dueOn, TIME_OF_DAY, NOW)).toBe(expected);
});

test('a preset that fires exactly at now counts as passed', () => {
  expect(choosePendingPreset('day1', '2027-01-08', { hour: 12, minute: 0 }, NOW)).toBe('day0');
});

test('the preferred preset is kept when every preset has passed', () => {
  expect(choosePendingPreset('day3', '2027-01-07', TIME_OF_DAY, NOW)).toBe('day3');
});
