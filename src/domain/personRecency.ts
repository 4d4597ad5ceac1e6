import type { Item } from './item';
import type { Person } from './person';

/** Orders by each person's newest item, or by `createdAt` for a person without items. */
export function sortPeopleByRecency(people: Person[], items: Item[]): Person[] {
  const lastUsedAtByPersonId = new Map<string, string>();
  for (const { personId, createdAt } of items) {
    if (createdAt > (lastUsedAtByPersonId.get(personId) ?? '')) {
      lastUsedAtByPersonId.set(personId, createdAt);
    }
  }
  return people
    .map((person) => ({
      person,
      lastUsedTime: Date.parse(lastUsedAtByPersonId.get(person.id) ?? person.createdAt),
    }))
    .sort((first, second) => second.lastUsedTime - first.lastUsedTime)
    .map(({ person }) => person);
}
