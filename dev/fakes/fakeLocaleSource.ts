import type { DeviceLocale, LocaleSource } from '@/services/localeSource';

export interface FakeLocaleSource extends LocaleSource {
  /** Simulates a change of region. Omitted fields return to their defaults. */
  setLocale(overrides: Partial<DeviceLocale>): void;
}

/** Defaults to en-US and USD. The separators default to those of `languageTag`. */
function createLocale(overrides: Partial<DeviceLocale>): DeviceLocale {
  const { languageTag = 'en-US', currencyCode = 'USD', uses24HourClock = null } = overrides;
  const numberFormat = new Intl.NumberFormat(languageTag, { numberingSystem: 'latn' });
  const separators = numberFormat.format(12_345.6).replace(/\d/g, '');
  return {
    languageTag,
    currencyCode,
    uses24HourClock,
    groupingSeparator: overrides.groupingSeparator ?? separators.slice(0, -1),
    decimalSeparator: overrides.decimalSeparator ?? separators.slice(-1),
  };
}

export function createFakeLocaleSource(overrides: Partial<DeviceLocale> = {}): FakeLocaleSource {
  let locale = createLocale(overrides);

  return {
    getLocale: () => locale,
    setLocale(nextOverrides) {
      locale = createLocale(nextOverrides);
    },
  };
}
