const DIGIT_PATTERN = /\p{Nd}/u;

/**
 * Converts full-width characters and the decimal digits of every script to ASCII, and removes
 * invisible characters such as the bidirectional marks around a formatted number.
 */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Unicode encodes each script's digits consecutively from zero, and such runs can be adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Returns null unless `text` consists of digits, apart from surrounding white space. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
