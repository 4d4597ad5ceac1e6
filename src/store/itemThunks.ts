import { toCalendarDate } from '@/domain/calendarDate';
import type { Item } from '@/domain/item';
import { markReturned, reopenItem } from '@/domain/itemStatus';

import { recordsUpserted } from './datasetSlice';
import { selectItems } from './selectors';
import type { AppThunk } from './storeTypes';

/** Applies the domain rule `updateItem` and sets `updatedAt`. An unknown id is ignored. */
export function updateItems(
  itemIds: string[],
  updateItem: (item: Item, now: Date) => Item,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = services.clock.getNow();
    const itemIdSet = new Set(itemIds);
    const items = selectItems(getState())
      .filter((item) => itemIdSet.has(item.id))
      .map((item) => ({ ...updateItem(item, now), updatedAt: now.toISOString() }));
    dispatch(recordsUpserted({ items }));
  };
}

export function markItemsReturned(itemIds: string[]): AppThunk {
  return updateItems(itemIds, (item, now) => markReturned(item, toCalendarDate(now)));
}

/** Serves both Reopen and Undo. */
export function reopenItems(itemIds: string[]): AppThunk {
  return updateItems(itemIds, reopenItem);
}
