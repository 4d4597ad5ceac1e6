import { buildItem } from '@test/builders';

import { convertDraftToItem } from '../draftToItem';
import type { Item } from '../item';
import type { ItemDraft } from '../itemDraft';

import { buildContext, buildDraft, buildEditDraft } from './draftBuilders';

const NOW_TIMESTAMP = '2027-01-07T11:00:00.000Z';

test.each<[string, Partial<ItemDraft>, Partial<Item>]>([
  ['a new item is outstanding', {}, { status: 'outstanding', createdAt: NOW_TIMESTAMP }],
  ['a title becomes one line', { title: ' Cordless \n drill ' }, { title: 'Cordless drill' }],
  ['a note keeps its line breaks', { note: 'Case\r\nBits\n' }, { note: 'Case\nBits' }],
  ['a hidden amount is dropped', { amountText: '20' }, { amountMinor: null }],
  [
    'a hidden title and quantity are dropped',
    { category: 'money', amountText: '19.99', quantityText: '3' },
    { title: '', quantity: 1, amountMinor: 1999 },
  ],
  ['a reminder needs a due date', { reminderKind: 'day1' }, { reminderKind: 'none' }],
])('%s', (_description, edits, expected) => {
  expect(convertDraftToItem(buildDraft(edits), 'item-1', buildContext())).toMatchObject(expected);
});

test('an edit keeps the fields that the form does not show', () => {
  const storedItem = buildItem({
    quantity: 5,
    status: 'returned',
    returnedOn: '2027-01-05',
    partialReturns: [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-03' }],
  });
  const draft = buildEditDraft(storedItem, { title: 'Saw' });

  const item = convertDraftToItem(draft, storedItem.id, buildContext({ storedItem }));

  expect(item).toEqual({ ...storedItem, title: 'Saw', updatedAt: NOW_TIMESTAMP });
});
