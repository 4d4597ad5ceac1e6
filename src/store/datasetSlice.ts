import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { Dataset } from '@/domain/dataset';
import { compareItemsByDueDate, type Item } from '@/domain/item';
import type { Person } from '@/domain/person';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

const initialState: Dataset = { items: [], people: [], settings: DEFAULT_SETTINGS };

// `items` is kept in due-date order, so lists filter it without sorting. Reducers read arrays
// through `current`, because iterating a draft creates one proxy for each element.
export const datasetSlice = createSlice({
  name: 'dataset',
  initialState,
  reducers: {
    datasetLoaded: (_state, action: PayloadAction<Dataset>) => action.payload,

    /** Keeps `notificationPermissionRequested`, which describes the device and not the user. */
    datasetCleared: ({ settings: { notificationPermissionRequested } }) => ({
      ...initialState,
      settings: { ...DEFAULT_SETTINGS, notificationPermissionRequested },
    }),

    recordsUpserted(state, action: PayloadAction<{ items?: Item[]; people?: Person[] }>) {
      const { items = [], people = [] } = action.payload;
      if (people.length > 0) {
        state.people = upsertById(current(state.people), people);
      }
      if (items.length > 0) {
        state.items = upsertById(current(state.items), items).sort(compareItemsByDueDate);
      }
    },

    /** Separate from `recordsUpserted` so that reminder sync does not trigger itself. */
    notificationIdsUpdated(state, action: PayloadAction<Item[]>) {
      state.items = upsertById(current(state.items), action.payload);
    },

    itemDeleted(state, action: PayloadAction<string>) {
      state.items = current(state.items).filter((item) => item.id !== action.payload);
    },

    personDeleted(state, action: PayloadAction<string>) {
      state.people = current(state.people).filter((person) => person.id !== action.payload);
    },

    settingsUpdated(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, action.payload);
    },
  },
});

function upsertById<Entity extends { id: string }>(
  entities: Entity[],
  updates: Entity[],
): Entity[] {
  const remainingUpdates = new Map(updates.map((update) => [update.id, update]));
  const updatedEntities = entities.map((entity) => {
    const update = remainingUpdates.get(entity.id);
    if (update === undefined) {
      return entity;
    }
    remainingUpdates.delete(entity.id);
    return update;
  });
  return updatedEntities.concat([...remainingUpdates.values()]);
}

export const {
  datasetLoaded,
  datasetCleared,
  recordsUpserted,
  notificationIdsUpdated,
  itemDeleted,
  personDeleted,
  settingsUpdated,
} = datasetSlice.actions;
