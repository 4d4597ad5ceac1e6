import type { Balance } from '@/domain/balance';
import { createManualPerson } from '@/domain/manualPerson';
import type { Person } from '@/domain/person';
import { personDeleted, recordsUpserted } from '@/store/datasetSlice';
import { markItemsReturned, reopenItems, updateItems } from '@/store/itemThunks';
import type { AppThunk } from '@/store/storeTypes';

import { selectPersonItems } from './peopleSelectors';

/** Returns a manual person without storing it: the item form stores it at Save. */
export function createUnsavedPerson(displayName: string): AppThunk<Person> {
  return (_dispatch, _getState, { services }) =>
    createManualPerson(services.idGenerator.createId(), displayName, services.clock.getNow());
}

/**
 * Moves every item of `source` to `target`, stores `target` and deletes `source`. A manual `target`
 * takes over the contact id, so that choosing that contact later does not recreate the duplicate.
 */
export function mergePeople(source: Person, target: Person): AppThunk {
  return (dispatch, getState) => {
    if (source.id === target.id) {
      throw new Error(`mergePeople: source and target have the same id "${source.id}"`);
    }
    const itemIds = selectPersonItems(getState(), source.id).map((item) => item.id);
    const contactId = target.contactId ?? source.contactId;
    dispatch(recordsUpserted({ people: [{ ...target, contactId }] }));
    dispatch(updateItems(itemIds, (item) => ({ ...item, personId: target.id })));
    dispatch(personDeleted(source.id));
  };
}

export function settleBalance(balance: Balance): AppThunk {
  return markItemsReturned(balance.items.map((item) => item.id));
}

export function reopenBalance(balance: Balance): AppThunk {
  return reopenItems(balance.items.map((item) => item.id));
}
