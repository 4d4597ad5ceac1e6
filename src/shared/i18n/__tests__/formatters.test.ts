import { codes as listCurrencyCodes } from 'currency-codes';

import { parseAmount } from '@/domain/amount';
import type { DeviceLocale } from '@/services/localeSource';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import { buildItem, buildMoneyItem } from '@test/builders';
import { TIME_ZONES } from '@test/timeZones';

import { createFormatters, type Formatters } from '../formatters';

function buildFormatters(overrides: Partial<DeviceLocale> = {}): Formatters {
  return createFormatters(createFakeLocaleSource(overrides).getLocale(), '2027-01-07');
}

/** The kind of space in formatted text depends on the ICU version. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

describe('formatAmount', () => {
  test.each([
    ['en-US', 'USD', '$1,234.50'],
    ['de-DE', 'EUR', '1.234,50 €'],
    ['en-GB', 'USD', 'US$1,234.50'],
  ])('in %s writes %s as %s', (languageTag, currency, expected) => {
    const { formatAmount } = buildFormatters({ languageTag });

    expect(normalizeSpaces(formatAmount(123_450, currency))).toBe(expected);
  });

  test.each([
    ['USD', '$500.00'],
    ['JPY', '¥500'],
    ['KWD', 'KWD 500.00'],
  ])('writes a whole amount of %s as %s', (currency, expected) => {
    expect(normalizeSpaces(buildFormatters().formatAmount(50_000, currency))).toBe(expected);
  });

  test('keeps a stored fraction in a currency without decimals', () => {
    const { formatAmount } = buildFormatters();

    expect([formatAmount(2000, 'JPY'), formatAmount(2050, 'JPY')]).toEqual(['¥20', '¥20.50']);
  });

  // ISO 4217 reserves XXX for "no currency".
  const currencies = listCurrencyCodes().filter((code) => code !== 'XXX');
  const languageTags = [
    'ar-AE ar-EG ar-MA bg-BG bn-BD cs-CZ da-DK de-AT de-CH de-DE en-IN en-KE en-US en-ZA es-ES es-PE',
    'fr-CA fr-CH fr-FR he-IL hi-IN hu-HU id-ID ja-JP ko-KR pl-PL pt-BR ru-RU sv-SE tr-TR vi-VN zh-CN',
  ].flatMap((tags) => tags.split(' '));

  test.each(languageTags)(
    'in %s writes every currency so that parseAmount reads it',
    (languageTag) => {
      const locale = createFakeLocaleSource({ languageTag }).getLocale();
      const { formatAmount } = buildFormatters(locale);

      const misreadTexts = [5, 123_400, 12_345_650, 100_000_000].flatMap((amountMinor) =>
        currencies
          .map((currency) => formatAmount(amountMinor, currency))
          .filter((text) => {
            const result = parseAmount(text, locale);
            return !result.isValid || result.amountMinor !== amountMinor;
          }),
      );

      expect(misreadTexts).toEqual([]);
    },
  );
});

describe('formatItemTitle', () => {
  test('returns the title of an item that is not money', () => {
    expect(buildFormatters().formatItemTitle(buildItem({ title: 'Tent' }))).toBe('Tent');
  });

  test.each([
    ['outstanding', '$30.00'],
    ['returned', '$50.00'],
  ] as const)('for 50 with 20 repaid and status %s returns %s', (status, expected) => {
    const partialReturns = [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-02' }];
    const item = buildMoneyItem({ amountMinor: 5000, partialReturns, status });

    expect(buildFormatters().formatItemTitle(item)).toBe(expected);
  });
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('formatDate shows the stored day', () => {
    expect(buildFormatters().formatDate('2027-05-10')).toBe('May 10');
  });

  test('formatDateWithWeekday shows the weekday of the stored day', () => {
    expect(buildFormatters().formatDateWithWeekday('2027-05-10')).toBe('Mon, May 10');
  });

  test('formatDateTime shows the local date and time', () => {
    const text = buildFormatters().formatDateTime(new Date('2027-05-10T23:30'));

    expect(normalizeSpaces(text)).toBe('May 10, 11:30 PM');
  });
});

test('formatDate includes a year that is not the current one', () => {
  expect(buildFormatters().formatDate('2026-12-31')).toBe('Dec 31, 2026');
});

test('formatDate uses the order of the locale', () => {
  expect(buildFormatters({ languageTag: 'en-GB' }).formatDate('2027-05-10')).toBe('10 May');
});

test.each([
  ['en-US', null, '6:05 PM'],
  ['en-US', true, '18:05'],
  ['en-GB', null, '18:05'],
  ['en-GB', false, '6:05 pm'],
])(
  'formatTime in %s with uses24HourClock %s returns %s',
  (languageTag, uses24HourClock, expected) => {
    const { formatTime } = buildFormatters({ languageTag, uses24HourClock });

    expect(normalizeSpaces(formatTime({ hour: 18, minute: 5 }))).toBe(expected);
  },
);

test('compareNames ignores case and accents', () => {
  const names = ['Zoe', 'Émile', 'ana', 'Eva'];

  expect(names.sort(buildFormatters().compareNames)).toEqual(['ana', 'Émile', 'Eva', 'Zoe']);
});
