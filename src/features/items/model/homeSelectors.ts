import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { matchesFilter } from '@/domain/itemFilter';
import { isRemindable } from '@/domain/reminderPlan';
import { selectHomeFilter } from '@/store/homeFilterSlice';
import { selectFormatters, selectItems, selectPeopleById } from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

import { searchItems } from './itemSearch';

export const selectSearchText = (state: RootState): string =>
  selectHomeFilter(state).searchText ?? '';

/** The items that match the search text under any direction and status. */
export const selectSearchMatches = createSelector(
  [selectItems, selectSearchText, selectPeopleById, selectFormatters],
  searchItems,
  // The default cache would retain one result for every text that was ever typed.
  { memoize: lruMemoize },
);

export const selectVisibleItems = createSelector(
  [selectSearchMatches, selectHomeFilter],
  (items, filter) => items.filter((item) => matchesFilter(item, filter)),
);

export const selectIsSearchOpen = (state: RootState): boolean =>
  selectHomeFilter(state).searchText !== null;

export const selectHasReminders = createSelector([selectItems], (items) =>
  items.some(isRemindable),
);

export const selectAreAllItemsReturned = createSelector([selectItems], (items) =>
  items.every((item) => item.status === 'returned'),
);
