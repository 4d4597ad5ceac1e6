import removeAccents from 'remove-accents';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first `maxLength` code points, so that a surrogate pair is never split. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Composes accents, collapses each run of white space into one space and trims the ends. */
export function normalizeSingleLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Composes accents, converts line endings to LF and trims the ends. */
export function normalizeMultiline(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/**
 * Returns a key for searching and comparing that ignores case, accents, repeated white space and
 * the typographic apostrophes that iOS substitutes while typing.
 */
export function foldText(text: string): string {
  return removeAccents(normalizeSingleLine(text)).toLowerCase().replace(/[‘’]/g, "'");
}
