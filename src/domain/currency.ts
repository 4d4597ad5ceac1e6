import { data as isoCurrencies } from 'currency-codes';

import { isMoneyItem, type Item } from './item';
import { foldText } from './text';

/** ISO 4217 also assigns codes to funds, precious metals, units of account and testing. */
const NON_CURRENCY_CODE_PATTERN =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|XAG|XAU|XB[A-D]|XDR|XPD|XPT|XSU|XTS|XUA|XXX)$/;

export interface Currency {
  code: string;
  name: string;
  /** The folded name and countries. ISO names such as "Yen" omit the country. */
  searchText: string;
}

/** Returns the currency codes of the money items, newest item first. */
export function listRecentCurrencyCodes(items: Item[]): string[] {
  const moneyItems = items
    .filter(isMoneyItem)
    .sort((first, second) => (first.createdAt > second.createdAt ? -1 : 1));
  return [...new Set(moneyItems.map((item) => item.currency))];
}

/** Returns every currency: those in `preferredCodes` in that order, then the others by code. */
export function listCurrencies(preferredCodes: string[]): Currency[] {
  const recordsByCode = new Map(isoCurrencies.map((record) => [record.code, record]));
  const isoCodes = [...recordsByCode.keys()].filter(
    (code) => !NON_CURRENCY_CODE_PATTERN.test(code),
  );
  return Array.from(new Set([...preferredCodes, ...isoCodes]), (code) => {
    // A device or a backup can use a code that this edition of the standard does not list.
    const { currency: name = code, countries = [] } = recordsByCode.get(code) ?? {};
    return { code, name: name.trim(), searchText: foldText([name, ...countries].join(' ')) };
  });
}

/** Returns the matches by code, then the matches by name or country. */
export function searchCurrencies(currencies: Currency[], query: string): Currency[] {
  const foldedQuery = foldText(query);
  const codeMatches = currencies.filter(({ code }) => code.toLowerCase().startsWith(foldedQuery));
  const nameMatches = currencies.filter(({ searchText }) => searchText.includes(foldedQuery));
  return [...new Set([...codeMatches, ...nameMatches])];
}
