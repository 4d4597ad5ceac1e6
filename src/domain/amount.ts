import { isCurrencyMarker } from './currencyMarker';
import { normalizeDigits } from './digits';

const MAX_AMOUNT_MINOR = 100_000_000;
const MAX_INPUT_LENGTH = 40;

// Captures the prefix, the number and the suffix. A dot after a letter ends the prefix: "Rs.50" is 50.
const AMOUNT_PATTERN = /^(\D*[\p{L}\p{M}/]\.|\D*?) ?([.,]?\d(?:[\d.,' ]*[\d.,])?) ?(\D*)$/u;
// These letters are currency symbols too, but "20k", "2 M€" and "50p" are not 20, 2 and 50.
const MULTIPLIER_SUFFIX_PATTERN = /^[gklmp](?!\p{L})/iu;
// Groups of three digits, or of two before the last group as in India, with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export type AmountError = 'empty' | 'notANumber' | 'notPositive' | 'tooManyDecimals' | 'tooLarge';

export type AmountResult =
  { isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

/** Parses typed or pasted text into hundredths, without floating-point arithmetic. */
export function parseAmount(text: string, separators: NumberSeparators): AmountResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: false, error: 'empty' };
  }
  if (trimmedText.length > MAX_INPUT_LENGTH) {
    return { isValid: false, error: /^\d+$/.test(trimmedText) ? 'tooLarge' : 'notANumber' };
  }

  const signedText = normalizeAmountText(trimmedText);
  const unsignedText = signedText.replace(/^(\D*)-/, '$1');
  const digits = extractDigits(unsignedText, separators);
  if (digits === null) {
    return { isValid: false, error: 'notANumber' };
  }
  if (digits.fractionDigits.length > 2) {
    return { isValid: false, error: 'tooManyDecimals' };
  }

  const amountMinor = Number(digits.integerDigits + digits.fractionDigits.padEnd(2, '0'));
  if (amountMinor === 0 || unsignedText !== signedText) {
    return { isValid: false, error: 'notPositive' };
  }
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { isValid: false, error: 'tooLarge' };
  }
  return { isValid: true, amountMinor };
}

/** Maps digits and punctuation to ASCII, and regional notations to plain decimal numbers. */
function normalizeAmountText(text: string): string {
  const asciiText = normalizeDigits(text)
    .replace(/\s+/g, ' ')
    .replace(/[‘’٬]/g, "'")
    .replace(/[٫。]/g, '.')
    .replace(/،/g, ',')
    .replace(/[−–—]/g, '-')
    .trim();
  // "20,-", "20:-" and "20/-" are whole amounts, and "12€50" is 12.50.
  return asciiText.replace(/(\d)[.,:/]-+(?=$| )/, '$1').replace(/(\d)[€$](\d\d)(?=$| )/, '$1.$2');
}

/** Returns null unless `text` is one number, with nothing but currency markers around it. */
function extractDigits(text: string, separators: NumberSeparators): DecimalDigits | null {
  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  const affixes = [prefix, suffix].filter((affix) => affix !== '');
  const hasValidAffixes =
    affixes.every(isCurrencyMarker) && !MULTIPLIER_SUFFIX_PATTERN.test(suffix);
  if (numberText === undefined || !hasValidAffixes) {
    return null;
  }
  // A locale can group money differently from other numbers: de-AT writes "1 234" but "€ 1.234".
  const moneyGroupingSeparator = separators.decimalSeparator === ',' ? '.' : ',';
  return splitAtDecimalMark(
    numberText,
    affixes.length > 0 ? moneyGroupingSeparator : separators.groupingSeparator,
  );
}

/**
 * Keypads differ, so the last comma or dot is the decimal mark in every locale. The exceptions are a
 * mark that repeats, and `groupingSeparator` in a grouped integer such as en-US "1,234".
 */
function splitAtDecimalMark(numberText: string, groupingSeparator: string): DecimalDigits | null {
  const markIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const mark = numberText.charAt(markIndex);
  const isRepeated = numberText.indexOf(mark) !== markIndex;
  const isGrouping = mark === groupingSeparator && GROUPED_INTEGER_PATTERN.test(numberText);
  const integerLength =
    markIndex === -1 || isRepeated || isGrouping ? numberText.length : markIndex;

  const integerText = numberText.slice(0, integerLength);
  const fractionDigits = numberText.slice(integerLength + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  return isIntegerValid && /^\d*$/.test(fractionDigits)
    ? { integerDigits: integerText.replace(/\D/g, ''), fractionDigits }
    : null;
}

/** Returns the text for an input field, which `parseAmount` reads back as `amountMinor`. */
export function formatAmountInput(amountMinor: number, separators: NumberSeparators): string {
  const integerText = String(Math.trunc(amountMinor / 100));
  const fraction = amountMinor % 100;
  return fraction === 0
    ? integerText
    : `${integerText}${separators.decimalSeparator}${String(fraction).padStart(2, '0')}`;
}
