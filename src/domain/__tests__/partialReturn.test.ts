import { buildItem, buildMoneyItem } from '@test/builders';

import type { Item } from '../item';
import {
  canReturnPartially,
  correctReturnDate,
  recordPartialReturn,
  removePartialReturn,
  validateFinalReturnDate,
  validatePartialReturn,
} from '../partialReturn';

const TODAY = '2027-01-07';
const firstEntry = { id: 'return-1', quantity: 2, returnedOn: '2027-01-04' };
/** Lent on 1 January, with 3 of 5 units outstanding. */
const item = buildItem({ quantity: 5, partialReturns: [firstEntry] });
const returnedItem: Item = { ...item, status: 'returned', returnedOn: '2027-01-06' };

test.each([
  ['3 outstanding units', true, item],
  ['an amount', true, buildMoneyItem()],
  ['1 outstanding unit of 3', false, buildItem({ quantity: 3, partialReturns: [firstEntry] })],
  ['a returned item', false, returnedItem],
])('canReturnPartially for %s is %s', (_description, expected, candidateItem) => {
  expect(canReturnPartially(candidateItem)).toBe(expected);
});

describe('validatePartialReturn', () => {
  test.each([
    ['a part on borrowedOn, before an earlier entry', 1, '2027-01-01'],
    ['the remainder today', 3, TODAY],
  ])('accepts %s', (_description, quantity, returnedOn) => {
    expect(validatePartialReturn(item, { quantity, returnedOn }, TODAY)).toBeNull();
  });

  test.each([
    [4, TODAY, 'exceedsOutstanding'],
    [1, '2026-12-31', 'beforeBorrowedDate'],
    [1, '2027-01-08', 'inFuture'],
    [3, '2027-01-03', 'beforePartialReturn'],
  ])('refuses %i on %s with %s', (quantity, returnedOn, expected) => {
    expect(validatePartialReturn(item, { quantity, returnedOn }, TODAY)).toBe(expected);
  });

  test('accepts today when borrowedOn is in the future', () => {
    const futureItem = buildItem({ quantity: 5, borrowedOn: '2027-01-09' });

    expect(validatePartialReturn(futureItem, { quantity: 1, returnedOn: TODAY }, TODAY)).toBeNull();
  });
});

test.each([
  ['2026-12-31', 'beforeBorrowedDate'],
  ['2027-01-03', 'beforePartialReturn'],
  ['2027-01-04', null],
  ['2027-01-08', 'inFuture'],
])('validateFinalReturnDate for %s returns %s', (returnedOn, expected) => {
  expect(validateFinalReturnDate(returnedItem, returnedOn, TODAY)).toBe(expected);
});

describe('recordPartialReturn', () => {
  test.each([
    ['2027-01-03', ['return-2', 'return-1']],
    ['2027-01-04', ['return-1', 'return-2']],
    ['2027-01-05', ['return-1', 'return-2']],
  ])('inserts an entry of %s in date order', (returnedOn, expected) => {
    const updatedItem = recordPartialReturn(item, { id: 'return-2', quantity: 1, returnedOn });

    expect(updatedItem.partialReturns.map(({ id }) => id)).toEqual(expected);
  });

  test('records the remainder as the final return instead of an entry', () => {
    const entry = { id: 'return-2', quantity: 3, returnedOn: '2027-01-06' };

    expect(recordPartialReturn(item, entry)).toEqual(returnedItem);
  });

  test('ignores an entry whose id is already listed', () => {
    expect(recordPartialReturn(item, firstEntry)).toEqual(item);
  });

  test('does not change a returned item', () => {
    const entry = { id: 'return-2', quantity: 1, returnedOn: TODAY };

    expect(recordPartialReturn(returnedItem, entry)).toEqual(returnedItem);
  });
});

describe('removePartialReturn', () => {
  test('removes only the entry with the given id', () => {
    const partialReturns = [firstEntry, { ...firstEntry, id: 'return-2' }];

    const updatedItem = removePartialReturn({ ...item, partialReturns }, 'return-2');

    expect(updatedItem.partialReturns).toEqual([firstEntry]);
  });

  test('keeps a returned item returned', () => {
    expect(removePartialReturn(returnedItem, 'return-1').status).toBe('returned');
  });
});

describe('correctReturnDate', () => {
  test('sets returnedOn of a returned item', () => {
    expect(correctReturnDate(returnedItem, '2027-01-05').returnedOn).toBe('2027-01-05');
  });

  test('does not change an outstanding item', () => {
    expect(correctReturnDate(item, '2027-01-05')).toEqual(item);
  });
});
