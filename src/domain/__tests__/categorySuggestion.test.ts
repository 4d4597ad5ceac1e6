import { buildItem, buildMoneyItem } from '@test/builders';

import { buildTitleIndex, suggestCategory } from '../categorySuggestion';

const EMPTY_INDEX = buildTitleIndex([]);

test.each([
  ['Drill', 'tools'],
  ['  LADDER ', 'tools'],
  ['charger', 'electronics'],
  ['Tent', 'sports'],
  ["Dad's rain jacket", 'clothing'],
  ['Sleeping bag', 'sports'],
  ['E-bike (blue)', 'transport'],
])('the keyword table maps %j to %s', (title, expected) => {
  expect(suggestCategory(title, EMPTY_INDEX)).toBe(expected);
});

test.each([
  ['5 folding chairs', 'home'],
  ['Wrenches', 'tools'],
  ['Batteries', 'electronics'],
])('the plural %j suggests %s', (title, expected) => {
  expect(suggestCategory(title, EMPTY_INDEX)).toBe(expected);
});

test('the last keyword of a compound takes precedence', () => {
  expect(suggestCategory('Car charger', EMPTY_INDEX)).toBe('electronics');
});

test.each(['', 'Piranesi', 'Carpet', 'constructor'])('%j suggests nothing', (title) => {
  expect(suggestCategory(title, EMPTY_INDEX)).toBeNull();
});

test.each(['', '20', '$20', 'cash'])('%j does not suggest Money', (title) => {
  expect(suggestCategory(title, buildTitleIndex([buildMoneyItem()]))).toBeNull();
});

test('an earlier item takes precedence over the keyword table', () => {
  const titleIndex = buildTitleIndex([buildItem({ title: 'Ladder', category: 'home' })]);

  expect(suggestCategory('Long ladder', titleIndex)).toBe('home');
});

test('an earlier title matches regardless of case and accents', () => {
  const titleIndex = buildTitleIndex([buildItem({ title: 'Les Misérables', category: 'books' })]);

  expect(suggestCategory('les miserables', titleIndex)).toBe('books');
});

test('the newest item with a title determines its category', () => {
  const titleIndex = buildTitleIndex([
    buildItem({ title: 'Dune', category: 'games', createdAt: '2027-01-05T12:00:00.000Z' }),
    buildItem({ title: 'Dune', category: 'books', createdAt: '2027-01-01T12:00:00.000Z' }),
  ]);

  expect(suggestCategory('Dune', titleIndex)).toBe('games');
});
