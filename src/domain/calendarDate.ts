/** A day without a time zone, as `YYYY-MM-DD`. Values sort correctly as strings. */
export type CalendarDate = string;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  const year = String(instant.getFullYear()).padStart(4, '0');
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the instant at which the device's clock shows `timeOfDay` on `date`. */
export function toLocalInstant(date: CalendarDate, timeOfDay: TimeOfDay): Date {
  const utcMidnight = toUtcMidnight(date);
  return new Date(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
    timeOfDay.hour,
    timeOfDay.minute,
  );
}

/** UTC has no daylight saving time, so day arithmetic and formatting use it. */
export function toUtcMidnight(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function fromUtcMidnight(utcMidnight: Date): CalendarDate {
  return utcMidnight.toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = toUtcMidnight(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return fromUtcMidnight(result);
}

/** Clamps to the last day of the target month: 31 January plus 1 month is 28 or 29 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = toUtcMidnight(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const day = Math.min(start.getUTCDate(), lastDayOfMonth);
  return fromUtcMidnight(new Date(Date.UTC(year, monthIndex, day)));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const duration = toUtcMidnight(endDate).getTime() - toUtcMidnight(startDate).getTime();
  return duration / MILLISECONDS_PER_DAY;
}

/** Returns the first instant after `date` in the device's time zone. */
export function getStartOfNextDay(date: CalendarDate): Date {
  return toLocalInstant(addDays(date, 1), { hour: 0, minute: 0 });
}
