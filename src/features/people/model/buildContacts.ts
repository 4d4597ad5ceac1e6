import type { Contact } from '@/domain/contact';
import { toDisplayName } from '@/domain/personName';
import { foldText, normalizeSingleLine } from '@/domain/text';
import type { DeviceContact } from '@/services/contactSource';
import type { Formatters } from '@/shared/i18n/formatters';

const LEADING_LETTER_PATTERN = /^\p{L}/u;

/** Names and sorts the entries. An entry without a name, a company or a number is omitted. */
export function buildContacts(
  deviceContacts: DeviceContact[],
  compareNames: Formatters['compareNames'],
): Contact[] {
  const contacts = deviceContacts.map(toContact).filter((contact) => contact.displayName !== '');
  const countsByNameKey = new Map<string, number>();
  for (const { nameKey } of contacts) {
    countsByNameKey.set(nameKey, (countsByNameKey.get(nameKey) ?? 0) + 1);
  }
  const sortedContacts = contacts
    .map((contact) =>
      countsByNameKey.get(contact.nameKey) === 1 ? { ...contact, phoneNumber: null } : contact,
    )
    .sort((first, second) => compareNames(first.displayName, second.displayName));
  // As in the system address books, numbers and symbols follow the alphabet.
  return [
    ...sortedContacts.filter(startsWithLetter),
    ...sortedContacts.filter((contact) => !startsWithLetter(contact)),
  ];
}

function startsWithLetter(contact: Contact): boolean {
  return LEADING_LETTER_PATTERN.test(contact.displayName);
}

function toContact({ id, fullName, company, phoneNumber }: DeviceContact): Contact {
  const displayName = toDisplayName([fullName, company, phoneNumber].find(isNotBlank) ?? '');
  return {
    id,
    displayName,
    nameKey: foldText(displayName),
    phoneNumber: isNotBlank(phoneNumber) ? phoneNumber : null,
  };
}

function isNotBlank(text: string | null): boolean {
  return text !== null && normalizeSingleLine(text) !== '';
}
