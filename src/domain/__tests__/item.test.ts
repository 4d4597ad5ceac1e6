import { buildItem, buildMoneyItem } from '@test/builders';

import {
  compareItemsByDueDate,
  getDisplayQuantity,
  getOutstandingQuantity,
  isOverdue,
  itemSchema,
  type PartialReturn,
} from '../item';

function buildPartialReturns(...quantities: number[]): PartialReturn[] {
  return quantities.map((quantity, index) => ({
    id: `return-${index}`,
    quantity,
    returnedOn: '2027-01-02',
  }));
}

describe('itemSchema', () => {
  test('accepts an item beyond the limits of the form', () => {
    const item = buildItem({ title: 'x'.repeat(81), note: 'x'.repeat(501), quantity: 1000 });

    expect(itemSchema.parse(item)).toEqual(item);
  });

  test.each([
    { category: 'pets' },
    { quantity: 1.5 },
    { amountMinor: '20' },
    { currency: 'usd' },
    { dueOn: '2027-02-30' },
    { dueOn: '2027-05-10T00:00:00Z' },
    { reminderAt: '2027-05-10' },
    { personId: undefined },
  ])('rejects %p', (overrides) => {
    expect(itemSchema.safeParse({ ...buildItem(), ...overrides }).success).toBe(false);
  });
});

test.each([
  ['outstanding', '2027-05-09', true],
  ['outstanding', '2027-05-10', false],
  ['outstanding', null, false],
  ['returned', '2027-05-09', false],
] as const)('isOverdue on 10 May with status %s and dueOn %s is %s', (status, dueOn, expected) => {
  expect(isOverdue(buildItem({ status, dueOn }), '2027-05-10')).toBe(expected);
});

describe('getOutstandingQuantity', () => {
  test('subtracts every partial return from the quantity', () => {
    const item = buildItem({ quantity: 5, partialReturns: buildPartialReturns(1, 2) });

    expect(getOutstandingQuantity(item)).toBe(2);
  });

  test('counts hundredths for a money item', () => {
    const item = buildMoneyItem({ amountMinor: 5000, partialReturns: buildPartialReturns(2000) });

    expect(getOutstandingQuantity(item)).toBe(3000);
  });

  test('is 0 for a returned item', () => {
    expect(getOutstandingQuantity(buildItem({ quantity: 5, status: 'returned' }))).toBe(0);
  });
});

test.each([
  ['outstanding', 3000],
  ['returned', 5000],
] as const)('getDisplayQuantity of a partly repaid, %s item is %i', (status, expected) => {
  const partialReturns = buildPartialReturns(2000);

  expect(getDisplayQuantity(buildMoneyItem({ amountMinor: 5000, partialReturns, status }))).toBe(
    expected,
  );
});

describe('compareItemsByDueDate', () => {
  test.each([
    ['an earlier due date first', { dueOn: '2027-05-09' }, { dueOn: '2027-05-10' }],
    ['no due date last', { dueOn: '2099-01-01' }, { dueOn: null }],
    [
      'the newer of two items first',
      { createdAt: '2027-01-02T00:00:00.000Z' },
      { createdAt: '2027-01-01T00:00:00.000Z' },
    ],
    ['the lower id first when all else is equal', { id: 'a' }, { id: 'b' }],
  ])('puts %s', (_description, firstOverrides, secondOverrides) => {
    const first = buildItem(firstOverrides);
    const second = buildItem(secondOverrides);

    expect([compareItemsByDueDate(first, second), compareItemsByDueDate(second, first)]).toEqual([
      -1, 1,
    ]);
  });
});
