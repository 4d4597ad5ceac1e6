import {
  countCodePoints,
  foldText,
  normalizeMultiline,
  normalizeSingleLine,
  truncateCodePoints,
} from '../text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🌻語')).toBe(3);
});

test('truncateCodePoints keeps a surrogate pair whole', () => {
  expect(truncateCodePoints('a🌻b', 2)).toBe('a🌻');
});

test.each([
  ['collapses white space', ' Maria\u00A0\t\nLopez ', 'Maria Lopez'],
  ['composes accents', 'Zoe\u0308', 'Zoë'],
  ['removes bidirectional marks', '\u202A555-0199\u202C', '555-0199'],
  ['treats a zero-width space as empty', ' \u200B ', ''],
  ['keeps the joiner in an emoji', '👩\u200D🔧', '👩\u200D🔧'],
])('normalizeSingleLine %s', (_description, text, expected) => {
  expect(normalizeSingleLine(text)).toBe(expected);
});

test.each([
  ['converts line endings to LF', 'a\r\nb\rc', 'a\nb\nc'],
  ['trims only the ends', '\n a\n\n b \n', 'a\n\n b'],
])('normalizeMultiline %s', (_description, text, expected) => {
  expect(normalizeMultiline(text)).toBe(expected);
});

test.each([
  ['Émile', 'emile'],
  ['E\u0301mile', 'emile'],
  [' Sam  LEE ', 'sam lee'],
  ['Łukasz Søren', 'lukasz soren'],
  ['Nguyễn', 'nguyen'],
  ['İpek', 'ipek'],
  ['Weiß', 'WEISS'],
  ['Γιώργος', 'γιωργοσ'],
  ['O’Brien', "o'brien"],
  ['24” monitor', '24" monitor'],
])('foldText treats %j and %j as equal', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['कमल', 'कमला'],
  ['かき', 'かぎ'],
])('foldText keeps the marks that distinguish %j from %j', (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});
