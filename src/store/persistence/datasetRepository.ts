import { z } from 'zod';

import type { Dataset } from '@/domain/dataset';
import { compareItemsByDueDate, itemSchema } from '@/domain/item';
import { personSchema, type Person } from '@/domain/person';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createChunkedStore } from './chunkedStore';
import { StorageReadError } from './storageErrors';
import { createStoredValue } from './storedValue';

export const STORAGE_KEY_PREFIX = 'backby.';

const ITEMS_KEY = `${STORAGE_KEY_PREFIX}items`;
const PEOPLE_KEY = `${STORAGE_KEY_PREFIX}people`;
const SETTINGS_KEY = `${STORAGE_KEY_PREFIX}settings`;

/** The caller must run one operation at a time. */
export interface DatasetRepository {
  /** Resolves to an empty dataset when no key exists, and rejects when any key is damaged. */
  loadDataset(): Promise<Dataset>;
  /** Writes the keys whose data changed, in an order that is safe to interrupt. */
  saveDataset(dataset: Dataset): Promise<void>;
  deleteDataset(): Promise<void>;
}

export function createDatasetRepository(keyValueStore: KeyValueStore): DatasetRepository {
  const store = createChunkedStore(keyValueStore);
  const storedItems = createStoredValue(store, ITEMS_KEY, z.array(itemSchema));
  const storedPeople = createStoredValue(store, PEOPLE_KEY, z.array(personSchema));
  const storedSettings = createStoredValue(store, SETTINGS_KEY, settingsSchema);

  let hasItemsKey = false;
  // Every person that a stored item can refer to, including people removed since the last write.
  let referablePeople: Person[] = [];

  return {
    async loadDataset() {
      const items = await storedItems.readData();
      const people = await storedPeople.readData();
      const settings = await storedSettings.readData();
      // The items key is created first and removed last, so this state means that it was lost.
      if (items === null && (people !== null || settings !== null)) {
        throw new StorageReadError(`Key "${ITEMS_KEY}" is missing although other keys exist`);
      }
      hasItemsKey = items !== null;
      referablePeople = people ?? [];
      return {
        items: items?.sort(compareItemsByDueDate) ?? [],
        people: referablePeople,
        settings: settings ?? DEFAULT_SETTINGS,
      };
    },

    async saveDataset({ items, people, settings }) {
      if (!hasItemsKey) {
        await storedItems.writeData([]);
        hasItemsKey = true;
      }
      // iOS cannot write several keys atomically. A new person is stored before the items, and a
      // removed person is dropped after them, so that no stored item refers to a missing person.
      referablePeople = appendMissingPeople(people, referablePeople);
      await storedPeople.writeData(referablePeople);
      await storedItems.writeData(items);
      referablePeople = people;
      await storedPeople.writeData(people);
      await storedSettings.writeData(settings);
    },

    async deleteDataset() {
      hasItemsKey = false;
      referablePeople = [];
      // Emptying the items first means that an interrupted deletion leaves no item without its
      // person. The removals run even if this write fails, as it does on a full disk.
      await Promise.allSettled([storedItems.writeData([])]);
      await storedSettings.removeData();
      await storedPeople.removeData();
      await storedItems.removeData();
    },
  };
}

/** Returns `people` itself when it contains every id in `previousPeople`. */
function appendMissingPeople(people: Person[], previousPeople: Person[]): Person[] {
  const personIds = new Set(people.map((person) => person.id));
  const missingPeople = previousPeople.filter((person) => !personIds.has(person.id));
  return missingPeople.length === 0 ? people : [...people, ...missingPeople];
}
