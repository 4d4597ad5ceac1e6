import { buildItem, buildMoneyItem } from '@test/builders';

import { computeBalances, getDebtor } from '../balance';

describe('computeBalances', () => {
  test('subtracts the borrowed amount from the lent amount', () => {
    const items = [
      buildMoneyItem({ direction: 'lent', amountMinor: 3000 }),
      buildMoneyItem({ direction: 'borrowed', amountMinor: 1200 }),
    ];

    expect(computeBalances(items)).toEqual([{ currency: 'USD', netMinor: 1800, items }]);
  });

  test('keeps currencies apart, ordered by code', () => {
    const items = [
      buildMoneyItem({ direction: 'borrowed', currency: 'JPY', amountMinor: 50_000 }),
      buildMoneyItem({ direction: 'lent', currency: 'EUR', amountMinor: 2000 }),
    ];

    expect(computeBalances(items)).toMatchObject([
      { currency: 'EUR', netMinor: 2000 },
      { currency: 'JPY', netMinor: -50_000 },
    ]);
  });

  test('counts only the remainder of a partly repaid item', () => {
    const partialReturns = [{ id: 'part-1', quantity: 2000, returnedOn: '2027-01-02' }];

    const balances = computeBalances([buildMoneyItem({ amountMinor: 5000, partialReturns })]);

    expect(balances).toMatchObject([{ netMinor: 3000 }]);
  });

  test.each([
    ['a returned money item', buildMoneyItem({ status: 'returned' })],
    ['an item that is not money', buildItem()],
  ])('ignores %s', (_description, item) => {
    expect(computeBalances([item])).toEqual([]);
  });
});

test.each([
  [1, 'person'],
  [-1, 'user'],
  [0, 'none'],
])('getDebtor for a net of %i returns %s', (netMinor, expectedDebtor) => {
  expect(getDebtor({ currency: 'USD', netMinor, items: [] })).toBe(expectedDebtor);
});
