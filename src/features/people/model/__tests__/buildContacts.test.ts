import type { Contact } from '@/domain/contact';
import type { DeviceContact } from '@/services/contactSource';
import { createFormatters } from '@/shared/i18n/formatters';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';

import { buildContacts } from '../buildContacts';

const { compareNames } = createFormatters(createFakeLocaleSource().getLocale(), '2027-01-07');

function buildFromEntries(...entries: Partial<DeviceContact>[]): Contact[] {
  const deviceContacts = entries.map((entry, index) => ({
    id: `contact-${index}`,
    fullName: null,
    company: null,
    phoneNumber: null,
    ...entry,
  }));
  return buildContacts(deviceContacts, compareNames);
}

test.each([
  [{ fullName: ' Anna  Weiss ', company: 'Acme', phoneNumber: '555-0106' }, 'Anna Weiss'],
  [{ fullName: ' ', company: 'Acme', phoneNumber: '555-0106' }, 'Acme'],
  [{ fullName: '\u200E', company: 'Acme' }, 'Acme'],
  [{ phoneNumber: '555-0106' }, '555-0106'],
])('the entry %j is named %j', (entry, displayName) => {
  expect(buildFromEntries(entry)).toMatchObject([{ displayName }]);
});

test('an entry without a name, a company or a number is omitted', () => {
  expect(buildFromEntries({ fullName: '', company: ' ' })).toEqual([]);
});

test.each(['a', '🌻'])('a name of 70 times %s is cut to 60 whole characters', (character) => {
  expect(buildFromEntries({ fullName: character.repeat(70) })).toMatchObject([
    { displayName: character.repeat(60) },
  ]);
});

test('contacts are sorted without regard to case and accents', () => {
  const contacts = buildFromEntries(
    ...['Zoe', 'Émile', 'ana', 'Eva'].map((fullName) => ({ fullName })),
  );

  expect(contacts.map((contact) => contact.displayName)).toEqual(['ana', 'Émile', 'Eva', 'Zoe']);
});

test('a contact who is only a number follows the alphabet', () => {
  const contacts = buildFromEntries({ phoneNumber: '555-0199' }, { fullName: 'Zoe' });

  expect(contacts.map((contact) => contact.displayName)).toEqual(['Zoe', '555-0199']);
});

test('only namesakes keep their phone number', () => {
  const contacts = buildFromEntries(
    { fullName: 'Anna Weiss', phoneNumber: '555-0106' },
    { fullName: 'Ben Foster', phoneNumber: '555-0142' },
    { fullName: 'ben foster', phoneNumber: '555-0177' },
  );

  expect(contacts.map((contact) => contact.phoneNumber)).toEqual([null, '555-0142', '555-0177']);
});
