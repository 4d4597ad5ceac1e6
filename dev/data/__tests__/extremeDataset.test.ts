import { isMoneyItem } from '@/domain/item';

import { createExtremeDataset } from '../extremeDataset';
import { createSampleDataset } from '../sampleDataset';

const { items, people } = createExtremeDataset(
  createSampleDataset(new Date(2027, 0, 7, 12, 0), 'USD', {}),
);
const moneyItems = items.filter(isMoneyItem);
const otherItems = items.filter((item) => !isMoneyItem(item));

test.each([
  ['title lengths', [80], otherItems.map((item) => item.title.length)],
  ['name lengths', [60], people.map((person) => person.displayName.length)],
  ['quantities', [999], otherItems.map((item) => item.quantity)],
  ['amounts', [100_000_000], moneyItems.map((item) => item.amountMinor)],
  ['currencies', ['USD', 'EUR', 'GBP', 'INR'], moneyItems.map((item) => item.currency)],
])('the distinct %s are %j', (_description, expectedValues, values) => {
  expect([...new Set<unknown>(values)]).toEqual(expectedValues);
});
