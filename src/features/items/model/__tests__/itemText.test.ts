import type { Item } from '@/domain/item';
import { createFormatters } from '@/shared/i18n/formatters';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import { buildItem, buildMoneyItem } from '@test/builders';

import { formatRemainder, formatTitleSuffix, getStatusBadge } from '../itemText';

const TODAY = '2027-01-07';
const formatters = createFormatters(createFakeLocaleSource().getLocale(), TODAY);

function addPartialReturn(item: Item, quantity: number): Item {
  return { ...item, partialReturns: [{ id: 'return-1', quantity, returnedOn: '2027-01-05' }] };
}

describe('getStatusBadge', () => {
  test.each([
    ['2027-01-02', '5 days overdue', 'danger'],
    ['2027-01-06', '1 day overdue', 'danger'],
    ['2027-01-07', 'Due today', 'warning'],
    ['2027-01-08', 'Tomorrow', 'neutral'],
    ['2027-01-10', 'In 3 days', 'neutral'],
  ])('dueOn %s gives "%s"', (dueOn, label, tone) => {
    expect(getStatusBadge(buildItem({ dueOn }), TODAY)).toEqual({ label, tone });
  });

  test('an item without a due date has no badge', () => {
    expect(getStatusBadge(buildItem({ dueOn: null }), TODAY)).toBeNull();
  });

  test('a returned item is not overdue', () => {
    const item = buildItem({ dueOn: '2027-01-02', status: 'returned', returnedOn: '2027-01-05' });

    expect(getStatusBadge(item, TODAY)).toEqual({ label: 'Returned', tone: 'neutral' });
  });
});

test.each([
  ['one unit', '', buildItem({ quantity: 1 })],
  ['several units', '×5', buildItem({ quantity: 5 })],
  ['a partial return', '2 of 5', addPartialReturn(buildItem({ quantity: 5 }), 3)],
  [
    'an item that was returned in parts',
    '×5',
    addPartialReturn(buildItem({ quantity: 5, status: 'returned', returnedOn: TODAY }), 3),
  ],
  ['money without a note', '', buildMoneyItem()],
  ['money with a two-line note', 'Taxi', buildMoneyItem({ note: 'Taxi\nAfter the concert' })],
])('formatTitleSuffix for %s returns "%s"', (_description, expected, item) => {
  expect(formatTitleSuffix(item)).toBe(expected);
});

test.each([
  ['2 of 5 still out', addPartialReturn(buildItem({ quantity: 5 }), 3)],
  ['$30.00 of $50.00 left', addPartialReturn(buildMoneyItem({ amountMinor: 5000 }), 2000)],
])('formatRemainder returns "%s"', (expected, item) => {
  expect(formatRemainder(item, formatters)).toBe(expected);
});
