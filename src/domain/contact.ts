import { normalizeDigits } from './digits';
import type { NamedEntry } from './nameSearch';
import type { Person } from './person';

const PHONE_SUFFIX_LENGTH = 4;

/** An address book entry that has a name to show. */
export interface Contact extends NamedEntry {
  id: string;
  displayName: string;
  /** Null unless another contact has the same name. */
  phoneNumber: string | null;
}

export function getPhoneSuffix(contact: Contact): string | null {
  const digits = normalizeDigits(contact.phoneNumber ?? '').replace(/\D/g, '');
  return digits === '' ? null : digits.slice(-PHONE_SUFFIX_LENGTH);
}

export function linkPersonToContact(person: Person, contact: Contact): Person {
  return {
    ...person,
    displayName: contact.displayName,
    contactId: contact.id,
    phoneSuffix: getPhoneSuffix(contact),
  };
}
