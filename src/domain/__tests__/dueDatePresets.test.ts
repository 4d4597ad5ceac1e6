import { listDueDatePresets } from '../dueDatePresets';

test.each([
  ['today', '2027-01-31'],
  ['tomorrow', '2027-02-01'],
  ['oneWeek', '2027-02-07'],
  ['twoWeeks', '2027-02-14'],
  ['oneMonth', '2027-02-28'],
])('on 31 January the preset %s is %s', (name, dueOn) => {
  expect(listDueDatePresets('2027-01-31')).toContainEqual({ name, dueOn });
});
