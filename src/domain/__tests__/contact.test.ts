import { buildContact, buildPerson } from '@test/builders';

import { getPhoneSuffix, linkPersonToContact } from '../contact';

test.each([
  ['555-0142', '0142'],
  ['\u202D+33 6 12 34 56 78\u202C', '5678'],
  ['٥٥٥٠١٧٧', '0177'],
  ['112', '112'],
  ['unknown', null],
  [null, null],
])('getPhoneSuffix for the number %j returns %j', (phoneNumber, expectedSuffix) => {
  expect(getPhoneSuffix(buildContact({ phoneNumber }))).toBe(expectedSuffix);
});

test('linkPersonToContact copies the id, the name and the phone suffix of the contact', () => {
  const person = buildPerson({ id: 'ben', displayName: 'Ben' });
  const contact = buildContact({
    id: 'contact-7',
    displayName: 'Ben Foster',
    phoneNumber: '555-0142',
  });

  expect(linkPersonToContact(person, contact)).toEqual(
    buildPerson({
      id: 'ben',
      displayName: 'Ben Foster',
      contactId: 'contact-7',
      phoneSuffix: '0142',
    }),
  );
});
