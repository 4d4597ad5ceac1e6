import { getCalendars, getLocales, type Locale } from 'expo-localization';

import { currencyCodeSchema } from '@/domain/item';
import type { LocaleSource } from '@/services/localeSource';

const DEFAULT_LANGUAGE = 'en';
const DEFAULT_CURRENCY_CODE = 'USD';
/** The ISO 4217 code that a region without a currency reports. */
const NO_CURRENCY_CODE = 'XXX';

export const deviceLocaleSource: LocaleSource = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    const decimalSeparator = locale.decimalSeparator || '.';
    return {
      languageTag: getLanguageTag(locale),
      currencyCode: getCurrencyCode(locale),
      decimalSeparator,
      groupingSeparator: locale.digitGroupingSeparator || (decimalSeparator === ',' ? '.' : ','),
      uses24HourClock: calendar.uses24hourClock,
    };
  },
};

/**
 * Date and number formats follow the Region setting, which can differ from the language's region.
 * Where the two agree, the system's tag is preferred for its extensions, such as `-u-nu-latn`.
 */
function getLanguageTag(locale: Locale): string {
  const { languageTag, languageCode, languageScriptCode, languageRegionCode, regionCode } = locale;
  const regionalTag = [languageCode ?? DEFAULT_LANGUAGE, languageScriptCode, regionCode]
    .filter(Boolean)
    .join('-');
  const hasOtherRegion = regionCode !== null && regionCode !== languageRegionCode;
  const candidateTags = hasOtherRegion ? [regionalTag, languageTag] : [languageTag, regionalTag];
  return candidateTags.find(isValidLanguageTag) ?? DEFAULT_LANGUAGE;
}

function isValidLanguageTag(languageTag: string): boolean {
  try {
    Intl.getCanonicalLocales(languageTag);
    return true;
  } catch {
    return false;
  }
}

function getCurrencyCode(locale: Locale): string {
  const currencyCode = currencyCodeSchema.safeParse(locale.currencyCode).data ?? NO_CURRENCY_CODE;
  return currencyCode === NO_CURRENCY_CODE ? DEFAULT_CURRENCY_CODE : currencyCode;
}
