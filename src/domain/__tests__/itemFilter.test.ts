import { buildItem } from '@test/builders';

import { matchesFilter } from '../itemFilter';

test.each([
  ['all', 'all', true],
  ['lent', 'all', true],
  ['all', 'outstanding', true],
  ['borrowed', 'outstanding', false],
  ['lent', 'returned', false],
] as const)(
  'matchesFilter of a lent, outstanding item with %s and %s is %s',
  (direction, status, expected) => {
    const item = buildItem({ direction: 'lent', status: 'outstanding' });

    expect(matchesFilter(item, { direction, status })).toBe(expected);
  },
);
