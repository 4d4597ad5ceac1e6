import { code as findIsoCurrency } from 'currency-codes';

import { parseAmount, type AmountResult, type NumberSeparators } from './amount';
import { normalizeDigits } from './digits';

const DOLLAR_CODES =
  'AUD BBD BMD BND BSD BZD CAD FJD GYD HKD JMD KYD LRD NAD NZD SBD SGD SRD TTD TWD USD XCD';
const POUND_CODES = 'EGP FKP GBP GIP LBP SDG SHP SSP SYP';

/** The currencies that each lower-case sign, abbreviation or name can denote. */
const CURRENCY_CODES_BY_MARKER = new Map(
  Object.entries({
    $: `${DOLLAR_CODES} ARS BRL CLP COP CUC CUP CVE DOP MOP MXN NIO TOP UYU WST`,
    '€': 'EUR',
    '£': POUND_CODES,
    '¥': 'CNY JPY',
    '₹': 'INR',
    '₩': 'KPW KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    '₸': 'KZT',
    '₾': 'GEL',
    '₼': 'AZN',
    '₵': 'GHS',
    '₡': 'CRC',
    '₲': 'PYG',
    '₭': 'LAK',
    '₮': 'MNT',
    '৳': 'BDT',
    '֏': 'AMD',
    '៛': 'KHR',
    c$: 'CAD NIO',
    nt$: 'TWD',
    r$: 'BRL',
    rd$: 'DOP',
    fr: 'BIF CDF CHF DJF GNF KMF RWF XAF XOF XPF',
    ft: 'HUF',
    kč: 'CZK',
    kr: 'DKK ISK NOK SEK',
    lei: 'MDL RON',
    r: 'ZAR',
    rm: 'MYR',
    rp: 'IDR',
    rs: 'INR LKR MUR NPR PKR SCR',
    tl: 'TRY',
    zł: 'PLN',
    грн: 'UAH',
    лв: 'BGN',
    руб: 'BYN RUB',
    元: 'CNY HKD MOP TWD',
    円: 'JPY',
    원: 'KPW KRW',
    dollar: DOLLAR_CODES,
    dollars: DOLLAR_CODES,
    euro: 'EUR',
    euros: 'EUR',
    pound: POUND_CODES,
    pounds: POUND_CODES,
  }),
);

interface CurrencyMismatch {
  isValid: false;
  error: 'currencyMismatch';
  currencyMarker: string;
}

/** Parses as `parseAmount` does, and also refuses a marker that contradicts `currency`. */
export function parseAmountInCurrency(
  amountText: string,
  currency: string,
  separators: NumberSeparators,
): AmountResult | CurrencyMismatch {
  const amount = parseAmount(amountText, separators);
  if (!amount.isValid) {
    return amount;
  }
  const currencyMarker = findConflictingCurrencyMarker(amountText, currency);
  return currencyMarker === null
    ? amount
    : { isValid: false, error: 'currencyMismatch', currencyMarker };
}

/**
 * Returns the marker in `amountText` that denotes only currencies other than `currency`, or null.
 * A local symbol that the table lacks, such as "K", is too ambiguous to conflict.
 */
export function findConflictingCurrencyMarker(amountText: string, currency: string): string | null {
  const markers =
    normalizeDigits(amountText)
      .replace(/\s/g, '')
      .match(/[\p{L}\p{Sc}]+/gu) ?? [];
  const conflictingMarker = markers.find((marker) => {
    const codes = listDenotedCodes(marker.toLowerCase());
    return codes.length > 0 && !codes.includes(currency);
  });
  return conflictingMarker ?? null;
}

function listDenotedCodes(marker: string): string[] {
  const codes = CURRENCY_CODES_BY_MARKER.get(marker) ?? findIsoCurrency(marker)?.code;
  if (codes !== undefined) {
    return codes.split(/\s+/);
  }
  // The start of a code can qualify a sign, as in "US$", "$ US" and "A$".
  const signCodes = CURRENCY_CODES_BY_MARKER.get(marker.replace(/\p{L}/gu, ''))?.split(/\s+/) ?? [];
  const codePrefix = marker.replace(/\p{Sc}/gu, '').toUpperCase();
  return signCodes.filter((code) => code.startsWith(codePrefix));
}
