import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeDigits } from '@/domain/digits';
import { getDisplayQuantity, getOriginalQuantity, isMoneyItem, type Item } from '@/domain/item';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { foldText } from '@/domain/text';
import type { Formatters } from '@/shared/i18n/formatters';

/** Returns the items in which each word of `searchText` occurs in the title, person, note or amount. */
export function searchItems(
  items: Item[],
  searchText: string,
  peopleById: ReadonlyMap<string, Person>,
  formatters: Formatters,
): Item[] {
  const query = foldText(searchText);
  if (query === '') {
    return items;
  }
  let matches = items;
  for (const word of query.split(' ')) {
    const personIds = findMatchingPersonIds(word, peopleById);
    const amountWord = normalizeDigits(word).replace(',', '.');
    matches = matches.filter((item) => {
      const searchKey = getItemSearchKey(formatters, item);
      return (
        searchKey.includes(word) || searchKey.includes(amountWord) || personIds.has(item.personId)
      );
    });
  }
  return matches;
}

function findMatchingPersonIds(word: string, peopleById: ReadonlyMap<string, Person>): Set<string> {
  const people = [...peopleById.values()].filter((person) =>
    getPersonSearchKey(person).includes(word),
  );
  return new Set(people.map((person) => person.id));
}

// Records are immutable, so each one is folded once and its key is collected with it.
const getPersonSearchKey = weakMapMemoize((person: Person) => foldText(formatPersonName(person)));

const getItemSearchKey = weakMapMemoize((formatters: Formatters, item: Item) =>
  foldText(`${isMoneyItem(item) ? formatAmounts(item, formatters) : item.title} ${item.note}`),
);

/** Spells the original and the remaining amount both as displayed and as a plain decimal. */
function formatAmounts(item: Item, { formatAmount }: Formatters): string {
  const amounts = new Set([getOriginalQuantity(item), getDisplayQuantity(item)]);
  return [...amounts]
    .map(
      (amountMinor) =>
        `${formatAmount(amountMinor, item.currency)} ${(amountMinor / 100).toFixed(2)}`,
    )
    .join(' ');
}
