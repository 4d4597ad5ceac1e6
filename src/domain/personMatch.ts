import { getPhoneSuffix, type Contact } from './contact';
import type { Person } from './person';
import { foldText } from './text';

export function findPeopleByName(people: Person[], name: string): Person[] {
  const nameKey = foldText(name);
  return people.filter((person) => foldText(person.displayName) === nameKey);
}

/**
 * Returns the person whose contact id and name both match. The id alone is not sufficient: after a
 * sync or on a new phone it can belong to someone else.
 */
export function findLinkedPerson(people: Person[], contact: Contact): Person | undefined {
  return people.find(
    (person) => person.contactId === contact.id && foldText(person.displayName) === contact.nameKey,
  );
}

/** Returns the contacts for which `findLinkedPerson` finds no person. */
export function listUnsavedContacts(contacts: Contact[], people: Person[]): Contact[] {
  const linkKeys = new Set(
    people.map((person) => `${person.contactId}\n${foldText(person.displayName)}`),
  );
  return contacts.filter((contact) => !linkKeys.has(`${contact.id}\n${contact.nameKey}`));
}

/**
 * Returns the people who share only the name or only the id of `contact`, name matches first. Only
 * the user can tell whether one of them is that contact.
 */
export function findPartialMatches(
  people: Person[],
  contact: Contact,
  allContacts: Contact[],
): Person[] {
  const namesakes = allContacts
    .filter((other) => isNamesake(other, contact))
    .map((other) => findLinkedPerson(people, other));
  const nameMatches = findPeopleByName(people, contact.displayName);
  const idMatches = people.filter((person) => person.contactId === contact.id);
  return [
    ...nameMatches.filter((person) => !idMatches.includes(person) && !namesakes.includes(person)),
    ...idMatches.filter((person) => !nameMatches.includes(person)),
  ];
}

/** Entries that share the number too can be one person whom two accounts list. */
function isNamesake(first: Contact, second: Contact): boolean {
  if (first.id === second.id || first.nameKey !== second.nameKey) {
    return false;
  }
  const phoneSuffix = getPhoneSuffix(first);
  return phoneSuffix === null || phoneSuffix !== getPhoneSuffix(second);
}
