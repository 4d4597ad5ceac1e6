import { buildItemWithReminder, buildMoneyItem } from '@test/builders';

import { launchWithItems, listScheduled } from './scheduleTestUtils';

test.each([
  ['lent', '2027-01-10', 'Due today', 'Drill is due back from Maria Lopez today.'],
  ['lent', '2027-01-11', 'Due tomorrow', 'Drill is due back from Maria Lopez in 1 day.'],
  ['lent', '2027-01-13', 'Due in 3 days', 'Drill is due back from Maria Lopez in 3 days.'],
  ['borrowed', '2027-01-10', 'Due today', 'Return Drill to Maria Lopez today.'],
  ['borrowed', '2027-01-11', 'Due tomorrow', 'Return Drill to Maria Lopez in 1 day.'],
  ['borrowed', '2027-01-17', 'Due in 7 days', 'Return Drill to Maria Lopez in 7 days.'],
] as const)(
  'a reminder on 10 January for a %s item due on %s reads %j',
  async (direction, dueOn, title, body) => {
    const app = await launchWithItems([
      buildItemWithReminder('2027-01-10T23:30', { reminderKind: 'custom', direction, dueOn }),
    ]);

    expect(await listScheduled(app)).toMatchObject([{ title, body }]);
  },
);

test.each([
  ['lent', '2027-01-07', 'Drill was due back from Maria Lopez yesterday.'],
  ['lent', '2027-01-05', 'Drill was due back from Maria Lopez 8 days ago.'],
  ['borrowed', '2027-01-07', 'Return Drill to Maria Lopez. It was due yesterday.'],
  ['borrowed', '2027-01-05', 'Return Drill to Maria Lopez. It was due 8 days ago.'],
] as const)(
  'the next follow-up for a %s item due on %s reads %j',
  async (direction, dueOn, body) => {
    const item = buildItemWithReminder(`${dueOn}T09:00`, { direction });

    const app = await launchWithItems([item], { overdueFollowUpsEnabled: true });

    expect((await listScheduled(app))[0]).toMatchObject({ title: 'Overdue', body });
  },
);

test('a reminder for money names the outstanding amount', async () => {
  const item = buildMoneyItem({
    amountMinor: 5000,
    partialReturns: [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-02' }],
    dueOn: '2027-01-10',
    reminderKind: 'day0',
    reminderAt: '2027-01-10T08:00:00.000Z',
  });

  const app = await launchWithItems([item]);

  expect(await listScheduled(app)).toMatchObject([
    { body: '$30.00 is due back from Maria Lopez today.' },
  ]);
});

test('a reminder after a partial return names the outstanding quantity', async () => {
  const partialReturns = [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-02' }];
  const item = buildItemWithReminder('2027-01-10T09:00', {
    title: 'Chair',
    quantity: 5,
    partialReturns,
  });

  const app = await launchWithItems([item]);

  expect(await listScheduled(app)).toMatchObject([
    { body: 'Chair (2 of 5) is due back from Maria Lopez today.' },
  ]);
});

test('markup in a title reaches the scheduler unchanged', async () => {
  const item = buildItemWithReminder('2027-01-10T09:00', { title: '<b>Saw</b> & clamp' });

  const app = await launchWithItems([item]);

  expect(await listScheduled(app)).toMatchObject([
    { body: '<b>Saw</b> & clamp is due back from Maria Lopez today.' },
  ]);
});
