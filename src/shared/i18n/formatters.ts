import {
  toCalendarDate,
  toUtcMidnight,
  type CalendarDate,
  type TimeOfDay,
} from '@/domain/calendarDate';
import { getDisplayQuantity, isMoneyItem, type Item } from '@/domain/item';
import type { DeviceLocale } from '@/services/localeSource';

/** Formats values in the device's locale. A date includes its year unless it is the current year. */
export interface Formatters {
  /** `$20.00` */
  formatAmount: (amountMinor: number, currency: string) => string;
  /** The title, or for a money item the amount that `getDisplayQuantity` returns. */
  formatItemTitle: (item: Item) => string;
  /** `Jan 14` */
  formatDate: (date: CalendarDate) => string;
  /** `Thu, Jan 14` */
  formatDateWithWeekday: (date: CalendarDate) => string;
  /** `9:00 AM` */
  formatTime: (timeOfDay: TimeOfDay) => string;
  /** `Jan 13, 9:00 AM` */
  formatDateTime: (instant: Date) => string;
  /** A sort comparator that ignores case and accents. */
  compareNames: (first: string, second: string) => number;
}

/** Each `Intl` object is constructed once, because construction costs far more than formatting. */
export function createFormatters(locale: DeviceLocale, today: CalendarDate): Formatters {
  const { languageTag } = locale;
  const formatAmount = createAmountFormatter(languageTag);
  const formatDate = createDateFormatter(languageTag, today);
  const formatTime = createTimeFormatter(locale);
  const collator = new Intl.Collator(languageTag, { sensitivity: 'base' });
  return {
    formatAmount,
    formatItemTitle: (item) =>
      isMoneyItem(item) ? formatAmount(getDisplayQuantity(item), item.currency) : item.title,
    formatDate,
    formatDateWithWeekday: createDateFormatter(languageTag, today, { weekday: 'short' }),
    formatTime,
    formatDateTime: (instant) => {
      const timeOfDay = { hour: instant.getHours(), minute: instant.getMinutes() };
      return `${formatDate(toCalendarDate(instant))}, ${formatTime(timeOfDay)}`;
    },
    compareNames: (first, second) => collator.compare(first, second),
  };
}

function createAmountFormatter(languageTag: string): Formatters['formatAmount'] {
  const numberFormats = new Map<string, Intl.NumberFormat>();
  return (amountMinor, currency) => {
    const hasFraction = amountMinor % 100 !== 0;
    const cacheKey = `${currency}:${hasFraction}`;
    let numberFormat = numberFormats.get(cacheKey);
    if (numberFormat === undefined) {
      numberFormat = createCurrencyFormat(languageTag, currency, hasFraction);
      numberFormats.set(cacheKey, numberFormat);
    }
    return numberFormat.format(amountMinor / 100);
  };
}

/**
 * Amounts are hundredths in every currency, so they show two decimals, also in a currency that has
 * three. Only a whole amount in a currency without decimals, such as JPY, shows none.
 */
function createCurrencyFormat(
  languageTag: string,
  currency: string,
  hasFraction: boolean,
): Intl.NumberFormat {
  const options = { style: 'currency', currency } as const;
  const defaultFormat = new Intl.NumberFormat(languageTag, options);
  return !hasFraction && defaultFormat.resolvedOptions().maximumFractionDigits === 0
    ? defaultFormat
    : new Intl.NumberFormat(languageTag, {
        ...options,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      });
}

// Dates and times are formatted in UTC from their fields: after a time zone change, Hermes's Date
// and Intl can use different zones until the app restarts.
function createDateFormatter(
  languageTag: string,
  today: CalendarDate,
  extraOptions: Intl.DateTimeFormatOptions = {},
): Formatters['formatDate'] {
  const options = { month: 'short', day: 'numeric', timeZone: 'UTC', ...extraOptions } as const;
  const formatWithoutYear = new Intl.DateTimeFormat(languageTag, options);
  const formatWithYear = new Intl.DateTimeFormat(languageTag, { ...options, year: 'numeric' });
  const currentYear = today.slice(0, 4);
  return (date) =>
    (date.startsWith(currentYear) ? formatWithoutYear : formatWithYear).format(toUtcMidnight(date));
}

function createTimeFormatter(locale: DeviceLocale): Formatters['formatTime'] {
  const options: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  };
  if (locale.uses24HourClock !== null) {
    options.hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
  }
  const timeFormat = new Intl.DateTimeFormat(locale.languageTag, options);
  return ({ hour, minute }) => timeFormat.format(Date.UTC(2000, 0, 1, hour, minute));
}
