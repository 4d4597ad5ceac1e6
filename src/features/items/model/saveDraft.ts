import { convertDraftToItem } from '@/domain/draftToItem';
import type { Item } from '@/domain/item';
import type { ItemDraft } from '@/domain/itemDraft';
import { isRemindable } from '@/domain/reminderPlan';
import { recordsUpserted } from '@/store/datasetSlice';
import { requestNotificationPermissionOnce } from '@/store/reminders/reminderThunks';
import type { AppThunk } from '@/store/storeTypes';

import { selectDraftContext, selectIsItemLimitReached } from './draftSelectors';
import { storeDraftPhoto } from './photoFiles';

type SaveResult =
  { status: 'saved'; item: Item } | { status: 'itemDeleted' | 'itemLimitReached' | 'photoFailed' };

/** Stores a valid `draft` as the item with `itemId`, or as a new item when that is undefined. */
export function saveDraft(
  draft: ItemDraft,
  itemId: string | undefined,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { services }) => {
    const { storedItem } = selectDraftContext(getState(), itemId);
    // A notification can open Item detail above the form, where the item can be deleted.
    if (storedItem === undefined && itemId !== undefined) {
      return { status: 'itemDeleted' };
    }
    if (storedItem === undefined && selectIsItemLimitReached(getState())) {
      return { status: 'itemLimitReached' };
    }

    let photoUri: string | null;
    try {
      photoUri = await storeDraftPhoto(services.photoStore, draft, storedItem);
    } catch {
      return { status: 'photoFailed' };
    }

    // The state is read again, because it can change while the photo is written.
    const context = { ...selectDraftContext(getState(), itemId), now: services.clock.getNow() };
    const item = convertDraftToItem(
      { ...draft, photoUri },
      itemId ?? services.idGenerator.createId(),
      context,
    );
    const { pickedPerson } = draft;
    const hasNewPerson =
      pickedPerson?.id === item.personId && !context.peopleById.has(item.personId);
    dispatch(recordsUpserted({ items: [item], people: hasNewPerson ? [pickedPerson] : [] }));
    if (isRemindable(item)) {
      // Not awaited: the form closes while the system prompt is open.
      void dispatch(requestNotificationPermissionOnce());
    }
    return { status: 'saved', item };
  };
}
