import removeAccents from 'remove-accents';

// The zero-width space and the bidirectional marks, which pasted text and contact names can carry.
// The zero-width joiners are kept, because emoji and Persian words depend on them.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first `maxLength` code points, so that a surrogate pair is never split. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Composes accents, removes invisible characters, collapses white space and trims the ends. */
export function normalizeSingleLine(text: string): string {
  return collapseWhiteSpace(text.normalize('NFC').replace(INVISIBLE_CHARACTER_PATTERN, ''));
}

function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Composes accents, converts line endings to LF and trims the ends. */
export function normalizeMultiline(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/**
 * Returns a key for searching and comparing that ignores case, accents, repeated white space and
 * the typographic quotation marks that iOS substitutes while typing.
 */
export function foldText(text: string): string {
  // Search folds every record, and the Unicode steps cost several times more than the rest.
  if (!NON_ASCII_PATTERN.test(text)) {
    return collapseWhiteSpace(text).toLowerCase();
  }
  // `removeAccents` folds letters that do not decompose, such as ł, but leaves Greek accents.
  return removeAccents(normalizeSingleLine(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
