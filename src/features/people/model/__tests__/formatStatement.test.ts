import { createFormatters } from '@/shared/i18n/formatters';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import { buildItem, buildMoneyItem } from '@test/builders';

import { formatStatement } from '../formatStatement';

const formatters = createFormatters(createFakeLocaleSource().getLocale(), '2027-01-07');
const partialReturn = { id: 'part-1', returnedOn: '2027-01-05' };

test('the statement addresses the other person', () => {
  const items = [
    buildItem({ title: 'Drill', dueOn: '2027-01-09' }),
    buildMoneyItem({ amountMinor: 3000 }),
    buildMoneyItem({ direction: 'borrowed', amountMinor: 1200, borrowedOn: '2027-01-04' }),
  ];

  expect(formatStatement(items, formatters).split('\n')).toEqual([
    "Hi! Here's what's still outstanding between us.",
    '',
    'You borrowed from me:',
    '• Drill (since Jan 1, due Jan 9)',
    '• $30.00 (since Jan 1)',
    '',
    'I borrowed from you:',
    '• $12.00 (since Jan 4)',
    '',
    'In total, you owe me $18.00.',
  ]);
});

test.each([
  ['• Chairs × 5 (', buildItem({ title: 'Chairs', quantity: 5 })],
  [
    '• Chairs, 2 left of 5 (',
    buildItem({
      title: 'Chairs',
      quantity: 5,
      partialReturns: [{ ...partialReturn, quantity: 3 }],
    }),
  ],
  [
    '• $30.00 left of $50.00 (',
    buildMoneyItem({ amountMinor: 5000, partialReturns: [{ ...partialReturn, quantity: 2000 }] }),
  ],
  ['In total, I owe you $20.00.', buildMoneyItem({ direction: 'borrowed', amountMinor: 2000 })],
])('the statement reads %j', (expectedText, item) => {
  expect(formatStatement([item], formatters)).toContain(expectedText);
});

test('the statement omits returned items', () => {
  const items = [buildItem(), buildItem({ title: 'Ladder', status: 'returned' })];

  expect(formatStatement(items, formatters)).not.toContain('Ladder');
});

test('the statement omits notes', () => {
  expect(formatStatement([buildItem({ note: 'Always late' })], formatters)).not.toContain(
    'Always late',
  );
});

test('the statement counts the items after the first 200 of a direction', () => {
  const items = Array.from({ length: 203 }, () => buildItem());

  expect(formatStatement(items, formatters)).toMatch(/\nand 3 more$/);
});
