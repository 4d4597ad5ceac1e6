/** The device's regional preferences, with defaults in place of values that it does not report. */
export interface DeviceLocale {
  /** A BCP 47 tag that `Intl` accepts. */
  languageTag: string;
  currencyCode: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** Null leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
}

export interface LocaleSource {
  getLocale(): DeviceLocale;
}
