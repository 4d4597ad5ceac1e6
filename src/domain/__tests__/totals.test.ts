import { buildItem, buildMoneyItem } from '@test/builders';

import { computeTotals } from '../totals';

const TODAY = '2027-05-10';

describe('computeTotals', () => {
  test('counts records, not units, in each direction', () => {
    const items = [
      buildItem({ quantity: 5 }),
      buildMoneyItem(),
      buildItem({ direction: 'borrowed' }),
    ];

    expect(computeTotals(items, TODAY)).toMatchObject({
      lent: { itemCount: 2, nonMoneyItemCount: 1 },
      borrowed: { itemCount: 1, nonMoneyItemCount: 1 },
    });
  });

  test('sums each currency separately, in the order of the codes', () => {
    const items = [
      buildMoneyItem({ currency: 'JPY', amountMinor: 50_000 }),
      buildMoneyItem({ currency: 'EUR', amountMinor: 1500 }),
      buildMoneyItem({ currency: 'EUR', amountMinor: 500 }),
    ];

    expect(computeTotals(items, TODAY).lent.amounts).toEqual([
      { currency: 'EUR', amountMinor: 2000 },
      { currency: 'JPY', amountMinor: 50_000 },
    ]);
  });

  test('subtracts partial repayments', () => {
    const partialReturns = [{ id: 'return-1', quantity: 2000, returnedOn: TODAY }];
    const items = [buildMoneyItem({ amountMinor: 5000, partialReturns })];

    expect(computeTotals(items, TODAY).lent.amounts).toEqual([
      { currency: 'USD', amountMinor: 3000 },
    ]);
  });

  test('ignores returned items', () => {
    const items = [buildMoneyItem({ status: 'returned' })];

    expect(computeTotals(items, TODAY).lent).toEqual({
      itemCount: 0,
      nonMoneyItemCount: 0,
      amounts: [],
    });
  });

  test('counts the overdue items of both directions', () => {
    const items = [
      buildItem({ dueOn: '2027-05-09' }),
      buildItem({ dueOn: '2027-05-09', direction: 'borrowed' }),
      buildItem({ dueOn: TODAY }),
    ];

    expect(computeTotals(items, TODAY).overdueCount).toBe(2);
  });
});
