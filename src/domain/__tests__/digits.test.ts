import { normalizeDigits, parseWholeNumber } from '../digits';

test.each([
  ['full-width', '０５９'],
  ['Arabic', '٠٥٩'],
  ['Persian', '۰۵۹'],
  ['Devanagari', '०५९'],
  ['Bengali', '০৫৯'],
  ['Thai', '๐๕๙'],
])('normalizeDigits converts %s digits to ASCII', (_script, text) => {
  expect(normalizeDigits(text)).toBe('059');
});

test.each(['12', ' 12 ', '012', '１２', '\u200F١٢'])('parseWholeNumber reads %j as 12', (text) => {
  expect(parseWholeNumber(text)).toBe(12);
});

test.each(['', '1.5', '-1', '1e2', '1 2', 'two'])(
  'parseWholeNumber returns null for %j',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);
