import { buildContact } from '@test/builders';

import { filterByName } from '../nameSearch';

const NAMES = ['Émile Durand', 'Maria Lopez', "Sam O'Brien", 'Łukasz (work)'];
const CONTACTS = NAMES.map((displayName) => buildContact({ displayName }));

test.each([
  ['emile', ['Émile Durand']],
  ['E\u0301MILE', ['Émile Durand']],
  ['lukasz', ['Łukasz (work)']],
  ['ope', ['Maria Lopez']],
  [' lopez   mar ', ['Maria Lopez']],
  ['o’b', ["Sam O'Brien"]],
  ['(', ['Łukasz (work)']],
  ['maria durand', []],
  ['  ', NAMES],
])('filterByName with the query %j returns %j', (query, expectedNames) => {
  const matches = filterByName(CONTACTS, query);

  expect(matches.map((contact) => contact.displayName)).toEqual(expectedNames);
});
