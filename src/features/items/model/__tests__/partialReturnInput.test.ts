import type { Item } from '@/domain/item';
import { createFormatters } from '@/shared/i18n/formatters';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import { buildItem, buildMoneyItem } from '@test/builders';

import { parsePartialReturnInput } from '../partialReturnInput';

const TODAY = '2027-01-07';
const locale = createFakeLocaleSource().getLocale();
const context = { today: TODAY, separators: locale, formatters: createFormatters(locale, TODAY) };

function parseInput(item: Item, quantityText: string, returnedOn = TODAY): unknown {
  return parsePartialReturnInput(item, { quantityText, returnedOn }, context);
}

describe('for 5 units', () => {
  const item = buildItem({ quantity: 5 });

  test.each(['3', ' 3 ', '３'])('%j is parsed as 3', (text) => {
    expect(parseInput(item, text)).toEqual({ isValid: true, quantity: 3 });
  });

  test.each([
    ['', 'Enter a whole number, 1 or more.'],
    ['0', 'Enter a whole number, 1 or more.'],
    ['-1', 'Enter a whole number, 1 or more.'],
    ['1.5', 'Enter a whole number, 1 or more.'],
    ['6', "That's more than the 5 still outstanding."],
  ])('%j is refused with "%s"', (text, message) => {
    expect(parseInput(item, text)).toEqual({
      isValid: false,
      error: { field: 'quantityText', message },
    });
  });
});

describe('for a loan of USD 50', () => {
  const item = buildMoneyItem({ amountMinor: 5000, currency: 'USD' });

  test.each([
    ['12,50', 1250],
    ['$20', 2000],
    ['50 usd', 5000],
  ])('%j is parsed as %i hundredths', (text, quantity) => {
    expect(parseInput(item, text)).toEqual({ isValid: true, quantity });
  });

  test.each([
    ['', 'Enter an amount.'],
    ['0', 'The amount must be more than 0.'],
    ['50.01', "That's more than the $50.00 still outstanding."],
    ['€20', 'You typed €, but this loan is in USD. Enter the amount in USD.'],
    ['20 CAD', 'You typed CAD, but this loan is in USD. Enter the amount in USD.'],
  ])('%j is refused with "%s"', (text, message) => {
    expect(parseInput(item, text)).toEqual({
      isValid: false,
      error: { field: 'quantityText', message },
    });
  });

  test('a date before borrowedOn is an error of returnedOn', () => {
    expect(parseInput(item, '20', '2026-12-31')).toEqual({
      isValid: false,
      error: { field: 'returnedOn', message: "A return can't be before the loan began." },
    });
  });
});
