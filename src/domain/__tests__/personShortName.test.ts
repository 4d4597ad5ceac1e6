import { buildPerson } from '@test/builders';

import { getShortName } from '../personShortName';

test.each([
  ['Maria Lopez', 'James Carter', 'Maria'],
  ['Ben Foster', 'Ben Adams', 'Ben F.'],
  ['Zoë Brandt', 'zoe Adams', 'Zoë B.'],
  ['Ben Foster', 'Ben Fischer', 'Ben Foster'],
  ['Ben Foster', 'Ben', 'Ben F.'],
  ['Ben', 'Ben Foster', 'Ben'],
  ['🌻 Grandma', 'Ben', '🌻 Grandma'],
  ['Dr. Lee', 'Ben', 'Dr. Lee'],
  ['Dr Lee', 'Ben', 'Dr Lee'],
  ['Mrs Patel', 'Mrs Okafor', 'Mrs Patel'],
  ['The Smiths', 'Ben', 'The Smiths'],
  ['Lopez, Maria', 'Ben', 'Lopez, Maria'],
  ['+1 555 0199', 'Ben', '+1 555 0199'],
])('%j beside %j is shown as %j', (displayName, otherName, expected) => {
  const person = buildPerson({ displayName });
  const otherPerson = buildPerson({ id: 'person-2', displayName: otherName });

  expect(getShortName(person, [person, otherPerson])).toBe(expected);
});

test('a person with an identical namesake is shown with the phone suffix', () => {
  const person = buildPerson({ displayName: 'Ben Foster', phoneSuffix: '0142' });
  const namesake = { ...person, id: 'person-2', phoneSuffix: '0177' };

  expect(getShortName(person, [person, namesake])).toBe('Ben Foster (0142)');
});
