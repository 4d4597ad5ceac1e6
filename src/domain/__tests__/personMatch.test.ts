import { buildContact, buildPerson } from '@test/builders';

import {
  findLinkedPerson,
  findPartialMatches,
  findPeopleByName,
  listUnsavedContacts,
} from '../personMatch';

const SAM = buildContact({ id: 'contact-sam', displayName: 'Sam' });

test.each([' sam ', 'SAM', 'Sám'])('findPeopleByName finds Sam for %j', (name) => {
  const sam = buildPerson({ displayName: 'Sam' });

  expect(findPeopleByName([sam, buildPerson({ displayName: 'Samuel' })], name)).toEqual([sam]);
});

describe('a person with the id and the name of the contact', () => {
  const person = buildPerson({ displayName: 'sam', contactId: 'contact-sam' });

  test('is its linked person', () => {
    expect(findLinkedPerson([person], SAM)).toBe(person);
  });

  test('removes it from the unsaved contacts', () => {
    expect(listUnsavedContacts([SAM], [person])).toEqual([]);
  });

  test('is not a partial match', () => {
    expect(findPartialMatches([person], SAM, [SAM])).toEqual([]);
  });
});

describe.each([
  ['a manual person with the same name', buildPerson({ displayName: 'Sam' })],
  ['a person linked on another phone', buildPerson({ displayName: 'Sam', contactId: 'old-id' })],
  [
    'a person whose contact was renamed',
    buildPerson({ displayName: 'Sammy', contactId: 'contact-sam' }),
  ],
])('%s', (_description, person) => {
  test('is not the linked person', () => {
    expect(findLinkedPerson([person], SAM)).toBeUndefined();
  });

  test('leaves the contact unsaved', () => {
    expect(listUnsavedContacts([SAM], [person])).toEqual([SAM]);
  });

  test('is a partial match', () => {
    expect(findPartialMatches([person], SAM, [SAM])).toEqual([person]);
  });
});

describe('findPartialMatches', () => {
  const savedBen = buildPerson({ displayName: 'Ben', contactId: 'ben-1' });
  const secondBen = buildContact({ id: 'ben-2', displayName: 'Ben', phoneNumber: '555-0177' });

  test('omits a person who is linked to an existing namesake', () => {
    const firstBen = buildContact({ id: 'ben-1', displayName: 'Ben', phoneNumber: '555-0142' });

    expect(findPartialMatches([savedBen], secondBen, [firstBen, secondBen])).toEqual([]);
  });

  test('includes a person who is linked to an entry with the same name and number', () => {
    const duplicate = buildContact({ id: 'ben-1', displayName: 'Ben', phoneNumber: '+1 555 0177' });

    expect(findPartialMatches([savedBen], secondBen, [duplicate, secondBen])).toEqual([savedBen]);
  });

  test('includes a person whose contact id now belongs to someone else', () => {
    const tom = buildContact({ id: 'ben-1', displayName: 'Tom' });

    expect(findPartialMatches([savedBen], secondBen, [tom, secondBen])).toEqual([savedBen]);
  });

  test('lists name matches before id matches', () => {
    const idMatch = buildPerson({ displayName: 'Tom', contactId: 'contact-sam' });
    const nameMatch = buildPerson({ displayName: 'Sam' });

    expect(findPartialMatches([idMatch, nameMatch], SAM, [SAM])).toEqual([nameMatch, idMatch]);
  });
});
