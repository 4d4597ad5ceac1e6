import type { Direction, Item, ItemStatus } from './item';

export interface ItemFilter {
  direction: Direction | 'all';
  status: ItemStatus | 'all';
}

export function matchesFilter(item: Item, filter: ItemFilter): boolean {
  return (
    (filter.direction === 'all' || item.direction === filter.direction) &&
    (filter.status === 'all' || item.status === filter.status)
  );
}

/** Changes only the parts of `filter` that exclude `item`. */
export function adjustFilterToInclude(filter: ItemFilter, item: Item): ItemFilter {
  return {
    direction: filter.direction === item.direction ? filter.direction : 'all',
    status: filter.status === 'all' ? 'all' : item.status,
  };
}
