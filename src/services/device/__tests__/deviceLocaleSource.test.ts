import type { Locale } from 'expo-localization';

import type { DeviceLocale } from '@/services/localeSource';

import { deviceLocaleSource } from '../deviceLocaleSource';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const { getCalendars, getLocales } = jest.requireMock('expo-localization');

const GERMAN_LOCALE: Partial<Locale> = {
  languageTag: 'de-DE',
  languageCode: 'de',
  languageScriptCode: null,
  languageRegionCode: 'DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
};

function getLocaleWith(overrides: Partial<Locale>): DeviceLocale {
  getLocales.mockReturnValue([{ ...GERMAN_LOCALE, ...overrides }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  return deviceLocaleSource.getLocale();
}

test('getLocale returns the values that the device reports', () => {
  expect(getLocaleWith({})).toEqual({
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

test.each([
  ['de-CH', { regionCode: 'CH' }],
  ['de-DE', { regionCode: null }],
  ['de-DE', { regionCode: 'not a region' }],
  ['de-DE', { languageTag: 'de', languageRegionCode: null }],
  ['de-DE', { languageTag: 'de_DE@rg=dezzzz' }],
  ['de-DE-u-nu-latn', { languageTag: 'de-DE-u-nu-latn' }],
  ['zh-Hant-US', { languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'US' }],
  ['en', { languageTag: '?', languageCode: '?' }],
])('languageTag is %s for %j', (expected, overrides) => {
  expect(getLocaleWith(overrides).languageTag).toBe(expected);
});

test.each([null, '', 'XXX'])('the currency code %j defaults to USD', (currencyCode) => {
  expect(getLocaleWith({ currencyCode }).currencyCode).toBe('USD');
});

test('a missing decimal separator defaults to a dot', () => {
  expect(getLocaleWith({ decimalSeparator: null }).decimalSeparator).toBe('.');
});

test.each([
  [',', null, '.'],
  ['.', null, ','],
  ['.', '', ','],
])('beside the decimal separator %j, grouping %j defaults to %j', (decimal, grouping, expected) => {
  const locale = getLocaleWith({ decimalSeparator: decimal, digitGroupingSeparator: grouping });

  expect(locale.groupingSeparator).toBe(expected);
});
