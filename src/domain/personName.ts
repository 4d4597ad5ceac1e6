import { MAX_DISPLAY_NAME_LENGTH, type Person } from './person';
import { normalizeSingleLine, truncateCodePoints } from './text';

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its marks, skin tone
// modifiers and zero-width-joiner sequences.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

/** Normalizes white space and cuts `name` to `MAX_DISPLAY_NAME_LENGTH` code points. */
export function toDisplayName(name: string): string {
  return truncateCodePoints(normalizeSingleLine(name), MAX_DISPLAY_NAME_LENGTH).trim();
}

/** Returns the first character of the first and last words, ignoring punctuation. */
export function getInitials(displayName: string): string {
  const words = normalizeSingleLine(displayName.replace(/[\p{P}+]/gu, '')).split(' ');
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map((word) => FIRST_GRAPHEME_PATTERN.exec(word)?.[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Appends `phoneSuffix`, where there is one, to distinguish people with identical names. */
export function formatPersonName(person: Person): string {
  return person.phoneSuffix === null
    ? person.displayName
    : `${person.displayName} (${person.phoneSuffix})`;
}
