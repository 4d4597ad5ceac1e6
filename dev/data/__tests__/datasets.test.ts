import { getOutstandingQuantity, itemSchema } from '@/domain/item';

import { generateDataset } from '../generateDataset';
import { createSampleDataset } from '../sampleDataset';

const now = new Date(2027, 0, 7, 12, 0);

describe.each([
  ['createSampleDataset', createSampleDataset(now, 'USD', {})],
  ['generateDataset', generateDataset({ itemCount: 500, seed: 1, now })],
])('%s', (_functionName, { items, people }) => {
  test('every item has the stored shape', () => {
    expect(itemSchema.array().safeParse(items).error).toBeUndefined();
  });

  test('every item refers to a person in the dataset', () => {
    const personIds = new Set(people.map((person) => person.id));

    expect(items.filter((item) => !personIds.has(item.personId))).toEqual([]);
  });

  test.each(['dueOn', 'returnedOn'] as const)('%s is never before borrowedOn', (fieldName) => {
    const invalidItems = items.filter(
      (item) => (item[fieldName] ?? item.borrowedOn) < item.borrowedOn,
    );

    expect(invalidItems).toEqual([]);
  });

  test('every outstanding item has a positive remainder', () => {
    const outstandingItems = items.filter((item) => item.status === 'outstanding');

    expect(Math.min(...outstandingItems.map(getOutstandingQuantity))).toBe(1);
  });
});

test('generateDataset returns the same records for the same seed', () => {
  const options = { itemCount: 20, seed: 7, now };

  expect(generateDataset(options)).toEqual(generateDataset(options));
});

test('generateDataset returns unique item ids', () => {
  const { items } = generateDataset({ itemCount: 2000, seed: 1, now });

  expect(new Set(items.map((item) => item.id)).size).toBe(2000);
});

test.each([
  [0, 0],
  [1, 1],
  [1000, 50],
])('generateDataset gives %i items %i people', (itemCount, expectedPeopleCount) => {
  expect(generateDataset({ itemCount, seed: 1, now }).people).toHaveLength(expectedPeopleCount);
});
