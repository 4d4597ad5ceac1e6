import { capitalizeName, parseDisplayName } from '../manualPerson';

test.each([
  ['surrounding and repeated white space', '  Sam \n Lee ', 'Sam Lee'],
  ['a decomposed accent', 'E\u0301mile', 'Émile'],
  ['60 letters and trailing spaces', `${'a'.repeat(60)}  `, 'a'.repeat(60)],
  ['60 emoji', '🌻'.repeat(60), '🌻'.repeat(60)],
])('parseDisplayName accepts %s', (_description, text, displayName) => {
  expect(parseDisplayName(text)).toEqual({ isValid: true, displayName });
});

test.each([
  ['', 'empty'],
  [' \u00A0', 'empty'],
  ['a'.repeat(61), 'tooLong'],
])('parseDisplayName refuses %j as %s', (text, error) => {
  expect(parseDisplayName(text)).toEqual({ isValid: false, error });
});

test.each([
  [' émile durand', ' Émile Durand'],
  ['Ana de la Cruz', 'Ana de la Cruz'],
])('capitalizeName for %j returns %j', (text, expectedName) => {
  expect(capitalizeName(text)).toBe(expectedName);
});
