import { codes as listCurrencyCodes } from 'currency-codes';

import { normalizeDigits } from './digits';

const MAX_AMOUNT_MINOR = 100_000_000;
const MAX_INPUT_LENGTH = 40;

// Letters are accepted only as a known currency marker, so that "20k" is refused, not read as 20.
const CURRENCY_MARKER = [
  '[a-z]{0,3}\\p{Sc}',
  '(?:kr|zł|Kč|Ft|lei|лв|руб|грн|Rs|Rp|RM|Fr|TL|R)\\.?',
  ...listCurrencyCodes(),
].join('|');
const AMOUNT_PATTERN = new RegExp(
  `^(?:${CURRENCY_MARKER})? ?([\\d.,' ]+?) ?(?:${CURRENCY_MARKER})?$`,
  'iu',
);
// Groups of three digits, or of two before the last group as in India, with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export type AmountError = 'empty' | 'notANumber' | 'notPositive' | 'tooManyDecimals' | 'tooLarge';

export type AmountResult =
  { isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

/** Parses typed or pasted text into hundredths, without floating-point arithmetic. */
export function parseAmount(text: string, separators: NumberSeparators): AmountResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: false, error: 'empty' };
  }
  if (trimmedText.length > MAX_INPUT_LENGTH) {
    return { isValid: false, error: 'tooLarge' };
  }

  const signedText = normalizeNumberText(trimmedText);
  const unsignedText = signedText.replace(/^(\D*)[-−–]/, '$1');
  const numberText = AMOUNT_PATTERN.exec(unsignedText)?.[1] ?? '';
  const { integerText, fractionText } = splitAtDecimalMark(numberText, separators);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!/\d/.test(numberText) || !isIntegerValid || !/^\d*$/.test(fractionText)) {
    return { isValid: false, error: 'notANumber' };
  }
  if (fractionText.length > 2) {
    return { isValid: false, error: 'tooManyDecimals' };
  }

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  if (amountMinor === 0 || unsignedText !== signedText) {
    return { isValid: false, error: 'notPositive' };
  }
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { isValid: false, error: 'tooLarge' };
  }
  return { isValid: true, amountMinor };
}

/** Maps digits, spaces, apostrophes and the Arabic separators to their ASCII equivalents. */
function normalizeNumberText(text: string): string {
  return normalizeDigits(text).replace(/\s+/g, ' ').replace(/[’٬]/g, "'").replace(/٫/g, '.');
}

/**
 * Keypads differ, so the last comma or dot is the decimal mark in every locale. The exceptions are a
 * mark that repeats, and the locale's grouping separator in a grouped integer such as en-US "1,234".
 */
function splitAtDecimalMark(
  numberText: string,
  { groupingSeparator }: NumberSeparators,
): { integerText: string; fractionText: string } {
  const markIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const mark = numberText.charAt(markIndex);
  const isRepeated = numberText.indexOf(mark) !== markIndex;
  const isLocaleGrouping = mark === groupingSeparator && GROUPED_INTEGER_PATTERN.test(numberText);
  if (markIndex === -1 || isRepeated || isLocaleGrouping) {
    return { integerText: numberText, fractionText: '' };
  }
  return {
    integerText: numberText.slice(0, markIndex),
    fractionText: numberText.slice(markIndex + 1),
  };
}

/** Returns the text for an input field, which `parseAmount` reads back as `amountMinor`. */
export function formatAmountInput(amountMinor: number, separators: NumberSeparators): string {
  const integerText = String(Math.trunc(amountMinor / 100));
  const fraction = amountMinor % 100;
  return fraction === 0
    ? integerText
    : `${integerText}${separators.decimalSeparator}${String(fraction).padStart(2, '0')}`;
}
