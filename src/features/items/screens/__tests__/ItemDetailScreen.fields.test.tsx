import { screen } from '@testing-library/react-native';

import type { Item } from '@/domain/item';
import { buildItem, buildItemWithReminder, buildMoneyItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import { advanceClockTo } from '@test/renderApp';

import { listButtonNames, renderItemDetail } from './detailFlows';

test('every field of a lent item is shown', async () => {
  await renderItemDetail(
    buildItem({
      quantity: 2,
      note: 'With bits\nand the charger',
      dueOn: '2027-01-10',
      reminderKind: 'day1',
      reminderAt: new Date(2027, 0, 9, 9, 0).toISOString(),
    }),
  );

  expect(screen.getByRole('heading', { name: 'Drill' })).toBeOnTheScreen();
  expect(screen.getByText('Lent')).toBeOnTheScreen();
  expect(screen.getByText('Tools')).toBeOnTheScreen();
  expect(screen.getByText('Outstanding')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lent to Maria Lopez' })).toBeOnTheScreen();
  expect(screen.getByText('Fri, Jan 1')).toBeOnTheScreen();
  expect(screen.getByText('Sun, Jan 10 · in 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Jan 9, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByText('With bits\nand the charger')).toBeOnTheScreen();
});

test('the note is selectable', async () => {
  await renderItemDetail(buildItem({ note: 'With bits' }));

  expect(screen.getByText('With bits')).toHaveProp('selectable', true);
});

test('the labels of a borrowed item follow its direction', async () => {
  await renderItemDetail(buildItem({ direction: 'borrowed' }));

  expect(screen.getByRole('button', { name: 'Borrowed from Maria Lopez' })).toBeOnTheScreen();
  expect(screen.getByText('Borrowed on')).toBeOnTheScreen();
});

test('a money item shows its amount instead of a title and a quantity', async () => {
  await renderItemDetail(buildMoneyItem({ amountMinor: 3550, currency: 'EUR' }));

  expect(screen.getByRole('heading', { name: '€35.50' })).toBeOnTheScreen();
  expect(screen.queryByText('Quantity')).not.toBeOnTheScreen();
});

test('the status changes to overdue at midnight', async () => {
  const { services } = await renderItemDetail(buildItem({ dueOn: '2027-01-07' }));

  await advanceClockTo(services, new Date(2027, 0, 8, 0, 1));

  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});

test.each<[string, string, Item]>([
  ['no reminder', 'None', buildItem()],
  ['a past reminder', 'Reminder time has passed', buildItemWithReminder('2027-01-07T09:00')],
  [
    'a returned item',
    'Off',
    buildItemWithReminder('2027-01-10T09:00', { status: 'returned', returnedOn: '2027-01-05' }),
  ],
])('the reminder summary for %s reads "%s"', async (_description, expected, item) => {
  await renderItemDetail(item);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("the person's name opens Person detail", async () => {
  const { user } = await renderItemDetail(buildItem());

  await pressButton(user, 'Lent to Maria Lopez');

  expect(screen.getByRole('heading', { name: 'Maria Lopez' })).toBeOnTheScreen();
});

describe('the conditional actions', () => {
  const ACTION_NAME_PATTERN = /^(Nudge|Extend|Part return|Lend again|Borrow again)$/;
  const returnedFields: Partial<Item> = {
    quantity: 5,
    dueOn: '2027-01-10',
    status: 'returned',
    returnedOn: '2027-01-05',
  };

  test.each<[string, string[], Partial<Item>]>([
    ['one lent unit without a due date', ['Nudge'], {}],
    [
      'several lent units with a due date',
      ['Nudge', 'Extend', 'Part return'],
      { quantity: 5, dueOn: '2027-01-10' },
    ],
    ['one borrowed unit', ['Extend'], { direction: 'borrowed', dueOn: '2027-01-10' }],
    ['a returned lent item', ['Lend again'], returnedFields],
    ['a returned borrowed item', ['Borrow again'], { ...returnedFields, direction: 'borrowed' }],
  ])('of %s are %j', async (_description, expected, fields) => {
    await renderItemDetail(buildItem(fields));

    expect(listButtonNames(ACTION_NAME_PATTERN)).toEqual(expected);
  });
});
