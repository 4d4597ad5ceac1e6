import { createSelector } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/domain/calendarDate';
import { isOverdue, type Item } from '@/domain/item';
import type { NamedEntry } from '@/domain/nameSearch';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { foldText } from '@/domain/text';
import {
  selectFormatters,
  selectItems,
  selectPeople,
  selectPeopleByRecency,
  selectToday,
} from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

export interface PersonEntry extends NamedEntry {
  id: string;
  person: Person;
}

type PersonStatus = 'overdue' | 'outstanding' | 'settled';

const NO_ITEMS: Item[] = [];

const selectItemsByPersonId = createSelector([selectItems], (items) => {
  const itemsByPersonId = new Map<string, Item[]>();
  for (const item of items) {
    const personItems = itemsByPersonId.get(item.personId);
    if (personItems === undefined) {
      itemsByPersonId.set(item.personId, [item]);
    } else {
      personItems.push(item);
    }
  }
  return itemsByPersonId;
});

/** In due-date order, returned items included. */
export function selectPersonItems(state: RootState, personId: string): Item[] {
  return selectItemsByPersonId(state).get(personId) ?? NO_ITEMS;
}

export const selectPersonEntriesByRecency = createSelector([selectPeopleByRecency], (people) =>
  people.map(toPersonEntry),
);

export const selectPersonEntriesByName = createSelector(
  [selectPeople, selectFormatters],
  (people, { compareNames }) =>
    [...people]
      .sort((first, second) => compareNames(formatPersonName(first), formatPersonName(second)))
      .map(toPersonEntry),
);

/** People with an overdue item, then with an outstanding item, then the rest; each group by name. */
export const selectPersonEntriesByStatus = createSelector(
  [selectPersonEntriesByName, selectItemsByPersonId, selectToday],
  (entries, itemsByPersonId, today) => {
    const groups: Record<PersonStatus, PersonEntry[]> = {
      overdue: [],
      outstanding: [],
      settled: [],
    };
    for (const entry of entries) {
      groups[getPersonStatus(itemsByPersonId.get(entry.id) ?? NO_ITEMS, today)].push(entry);
    }
    return [...groups.overdue, ...groups.outstanding, ...groups.settled];
  },
);

function getPersonStatus(personItems: Item[], today: CalendarDate): PersonStatus {
  if (personItems.some((item) => isOverdue(item, today))) {
    return 'overdue';
  }
  return personItems.some((item) => item.status === 'outstanding') ? 'outstanding' : 'settled';
}

function toPersonEntry(person: Person): PersonEntry {
  return { id: person.id, person, nameKey: foldText(formatPersonName(person)) };
}
