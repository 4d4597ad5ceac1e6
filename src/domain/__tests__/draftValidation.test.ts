import { buildItem, buildMoneyItem, buildPerson } from '@test/builders';

import { validateDraft } from '../draftValidation';
import type { Item } from '../item';
import type { ItemDraft } from '../itemDraft';

import { buildContext, buildDraft, buildEditDraft } from './draftBuilders';

type Edits = Partial<ItemDraft>;

test.each<[string, Edits]>([
  ['a title of 80 emoji', { title: '🔧'.repeat(80) }],
  ['a title of 80 decomposed accents', { title: 'e\u0301'.repeat(80) }],
  ['a note of 500 emoji', { note: '🔧'.repeat(500) }],
  ['a quantity of 999 in full-width digits', { quantityText: '９９９' }],
  ['a due date on the borrowed date', { dueOn: '2027-01-07' }],
  ['a new person', { personId: 'new', pickedPerson: buildPerson({ id: 'new' }) }],
  ['an invalid amount in the hidden field', { amountText: 'abc' }],
  [
    'Money with no title or quantity',
    { category: 'money', amountText: '20', title: '', quantityText: '' },
  ],
])('%s is valid', (_description, edits) => {
  expect(validateDraft(buildDraft(edits), buildContext())).toEqual({});
});

test.each<[string, Edits, object]>([
  ['a blank title', { title: '  ' }, { title: 'titleEmpty' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, { title: 'titleTooLong' }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, { note: 'noteTooLong' }],
  ['no category', { category: null }, { category: 'categoryEmpty' }],
  ['no person', { personId: null }, { personId: 'personEmpty' }],
  ['a deleted person', { personId: 'deleted' }, { personId: 'personEmpty' }],
  ['a due date before the borrowed date', { dueOn: '2027-01-06' }, { dueOn: 'dueBeforeBorrowed' }],
  ['an empty amount', { category: 'money' }, { amountText: 'empty' }],
  ['"€20" in USD', { category: 'money', amountText: '€20' }, { amountText: 'currencyMismatch' }],
])('%s is invalid', (_description, edits, expected) => {
  expect(validateDraft(buildDraft(edits), buildContext())).toEqual(expected);
});

test.each(['', '0', '1000', '1.5', '-1', 'two'])('the quantity %j is invalid', (quantityText) => {
  expect(validateDraft(buildDraft({ quantityText }), buildContext())).toEqual({
    quantityText: 'quantityInvalid',
  });
});

describe('an edit of an item with recorded returns', () => {
  function validateEdits(storedItem: Item, edits: Edits): object {
    return validateDraft(buildEditDraft(storedItem, edits), buildContext({ storedItem }));
  }

  test.each<[Edits, object]>([
    [{ quantityText: '2' }, { quantityText: 'quantityBelowReturned' }],
    [{ quantityText: '3' }, { quantityText: 'quantityBelowReturned' }],
    [{ quantityText: '4' }, {}],
    [{ category: 'money', amountText: '20' }, { category: 'categoryCannotBeMoney' }],
    [{ category: 'home' }, {}],
    [{ borrowedOn: '2027-01-04' }, { borrowedOn: 'borrowedAfterReturn' }],
    [{ borrowedOn: '2027-01-03' }, {}],
  ])('with 3 of 5 returned on 3 January, %j has the errors %j', (edits, expected) => {
    const partialReturns = [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-03' }];

    expect(validateEdits(buildItem({ quantity: 5, partialReturns }), edits)).toEqual(expected);
  });

  test.each<[Edits, object]>([
    [{ amountText: '20' }, { amountText: 'amountBelowRepaid' }],
    [{ amountText: '20.01' }, {}],
    [{ currency: 'EUR' }, { amountText: 'currencyLocked' }],
    [{ category: 'tools', title: 'Drill' }, { category: 'categoryMustBeMoney' }],
  ])('with $20 of $50 repaid, %j has the errors %j', (edits, expected) => {
    const partialReturns = [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-03' }];

    expect(validateEdits(buildMoneyItem({ amountMinor: 5000, partialReturns }), edits)).toEqual(
      expected,
    );
  });

  test.each<[Edits, object]>([
    [{ borrowedOn: '2027-01-06' }, { borrowedOn: 'borrowedAfterReturn' }],
    [{ amountText: '5', currency: 'EUR' }, {}],
  ])('with a single return on 5 January, %j has the errors %j', (edits, expected) => {
    const item = buildMoneyItem({ status: 'returned', returnedOn: '2027-01-05' });

    expect(validateEdits(item, edits)).toEqual(expected);
  });

  test('a stored borrowed date after the return does not block an unrelated edit', () => {
    const item = buildItem({
      borrowedOn: '2027-01-09',
      status: 'returned',
      returnedOn: '2027-01-05',
    });

    expect(validateEdits(item, { title: 'Saw' })).toEqual({});
  });
});
