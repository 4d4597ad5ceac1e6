import { buildItem, buildMoneyItem } from '@test/builders';

import { chooseCategory, createDraftFromItem, createEditDraft, rebaseDraft } from '../itemDraft';

import { buildDraft, DEFAULTS, SEPARATORS } from './draftBuilders';

test.each([
  ['20', '20'],
  [' $20 ', '20'],
  ['12,5', '12.50'],
  ['€20', '€20'],
  ['20 chairs', ''],
])('choosing Money turns the title %j into the amount %j', (title, expected) => {
  expect(chooseCategory(buildDraft({ title }), 'money', SEPARATORS).amountText).toBe(expected);
});

test('choosing Money keeps an amount that was typed before', () => {
  const draft = buildDraft({ title: '20', amountText: '35' });

  expect(chooseCategory(draft, 'money', SEPARATORS).amountText).toBe('35');
});

test('createDraftFromItem copies the original amount of a partly repaid item', () => {
  const partialReturns = [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-03' }];
  const item = buildMoneyItem({ amountMinor: 5050, currency: 'EUR', partialReturns });

  expect(createDraftFromItem(item, DEFAULTS)).toMatchObject({
    amountText: '50.50',
    currency: 'EUR',
  });
});

test('createDraftFromItem resets the dates and the reminder', () => {
  const item = buildItem({ borrowedOn: '2026-12-01', dueOn: '2026-12-08', reminderKind: 'day3' });

  expect(createDraftFromItem(item, DEFAULTS)).toMatchObject({
    borrowedOn: '2027-01-07',
    dueOn: null,
    reminderKind: 'none',
  });
});

test('the draft of an item that is not money has the default currency', () => {
  expect(createEditDraft(buildItem({ currency: 'EUR' }), DEFAULTS).currency).toBe('USD');
});

test('rebaseDraft takes an unedited field from the new base', () => {
  const draft = rebaseDraft(buildDraft(), buildDraft(), buildDraft({ dueOn: '2027-02-01' }));

  expect(draft.dueOn).toBe('2027-02-01');
});

test('rebaseDraft keeps an edited field', () => {
  const draft = rebaseDraft(
    buildDraft({ title: 'Saw' }),
    buildDraft(),
    buildDraft({ title: 'Axe' }),
  );

  expect(draft.title).toBe('Saw');
});
