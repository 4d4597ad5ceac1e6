import { getDueState } from '../dueState';

test.each([
  ['2026-12-28', { kind: 'overdue', dayCount: 10 }],
  ['2027-01-06', { kind: 'overdue', dayCount: 1 }],
  ['2027-01-07', { kind: 'today', dayCount: 0 }],
  ['2027-01-08', { kind: 'upcoming', dayCount: 1 }],
  ['2027-04-07', { kind: 'upcoming', dayCount: 90 }],
])('on 7 January 2027, the state of dueOn %s is %j', (dueOn, expected) => {
  expect(getDueState(dueOn, '2027-01-07')).toEqual(expected);
});
