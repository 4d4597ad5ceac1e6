import type { Item } from './item';
import type { Person } from './person';
import type { Settings } from './settings';

/** The version of the record shapes, written to storage and to backups. */
export const FORMAT_VERSION = 1;

/** Every record that the app persists. */
export interface Dataset {
  items: Item[];
  people: Person[];
  settings: Settings;
}

/** Adds a manual person named `displayName` for each `personId` that `dataset.people` lacks. */
export function addPlaceholderPeople(dataset: Dataset, displayName: string): Dataset {
  const personIds = new Set(dataset.people.map((person) => person.id));
  const placeholders: Person[] = [];
  for (const { personId, createdAt } of dataset.items) {
    if (!personIds.has(personId)) {
      personIds.add(personId);
      placeholders.push({
        id: personId,
        displayName,
        contactId: null,
        phoneSuffix: null,
        createdAt,
      });
    }
  }
  return placeholders.length === 0
    ? dataset
    : { ...dataset, people: [...dataset.people, ...placeholders] };
}
