import { createSelector } from '@reduxjs/toolkit';

import { buildTitleIndex } from '@/domain/categorySuggestion';
import { MAX_ITEM_COUNT, type Item } from '@/domain/item';
import {
  createDraftFromItem,
  createEditDraft,
  createEmptyDraft,
  type DraftContext,
  type ItemDraft,
} from '@/domain/itemDraft';
import type { RootStackParamList } from '@/shared/navigation/routes';
import {
  selectDefaultCurrency,
  selectItemById,
  selectItems,
  selectLocale,
  selectPeopleById,
  selectSettings,
  selectToday,
} from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

export type ItemFormParams = RootStackParamList['ItemForm'];

export const selectTitleIndex = createSelector([selectItems], buildTitleIndex);

export function selectIsItemLimitReached(state: RootState): boolean {
  return selectItems(state).length >= MAX_ITEM_COUNT;
}

function selectOptionalItem(state: RootState, itemId: string | undefined): Item | undefined {
  return itemId === undefined ? undefined : selectItemById(state, itemId);
}

export function selectInitialDraft(state: RootState, params: ItemFormParams): ItemDraft {
  const defaults = {
    today: selectToday(state),
    currency: selectDefaultCurrency(state),
    separators: selectLocale(state),
  };
  const editedItem = selectOptionalItem(state, params.itemId);
  if (editedItem !== undefined) {
    return createEditDraft(editedItem, defaults);
  }
  const sourceItem = selectOptionalItem(state, params.sourceItemId);
  const draft = sourceItem ? createDraftFromItem(sourceItem, defaults) : createEmptyDraft(defaults);
  const { direction = draft.direction, personId = draft.personId } = params;
  return { ...draft, direction, personId };
}

export function selectDraftContext(
  state: RootState,
  itemId: string | undefined,
): Omit<DraftContext, 'now'> {
  return {
    storedItem: selectOptionalItem(state, itemId),
    peopleById: selectPeopleById(state),
    settings: selectSettings(state),
    separators: selectLocale(state),
  };
}
