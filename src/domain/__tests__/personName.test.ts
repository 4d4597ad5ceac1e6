import { buildPerson } from '@test/builders';

import { formatPersonName, getInitials, toDisplayName } from '../personName';

describe('toDisplayName', () => {
  test('normalizes white space', () => {
    expect(toDisplayName('  Maria \n Lopez ')).toBe('Maria Lopez');
  });

  test.each(['a', '🌻'])('cuts 70 times %s to 60', (character) => {
    expect(toDisplayName(character.repeat(70))).toBe(character.repeat(60));
  });

  test('leaves no space at the cut', () => {
    expect(toDisplayName(`${'a'.repeat(59)} b`)).toBe('a'.repeat(59));
  });
});

test.each([
  ['Maria Lopez', 'ML'],
  ['maria de la cruz', 'MC'],
  ['Sam', 'S'],
  ['E\u0301mile Durand', 'ÉD'],
  ['Sam (work)', 'SW'],
  ['Sam ...', 'S'],
  ['🌻 Grandma', '🌻G'],
  ['👩🏽‍🔧 Jo', '👩🏽‍🔧J'],
  ['🇫🇷🇩🇪 Luc', '🇫🇷L'],
  ['王芳', '王'],
  ['+1 555-0199', '15'],
  ['?', ''],
])('getInitials of %j is %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  [null, 'Ben Foster'],
  ['0142', 'Ben Foster (0142)'],
])('formatPersonName with phoneSuffix %s is %j', (phoneSuffix, expected) => {
  expect(formatPersonName(buildPerson({ displayName: 'Ben Foster', phoneSuffix }))).toBe(expected);
});
