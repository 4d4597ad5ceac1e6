// Converts between the model's integers and the app's dates. Day 0 is 26 March 2027, two days before
// the clock change in the tests' default time zone.
const START_DAY_OF_MARCH = 26;
const START_UTC_TIME = Date.UTC(2027, 2, START_DAY_OF_MARCH);
const MILLISECONDS_PER_HOUR = 3_600_000;

export function convertTimeToInstant(time: number): Date {
  return new Date(2027, 2, START_DAY_OF_MARCH, time);
}

export function convertInstantToTime(instant: Date): number {
  return (
    (instant.getTime() - START_UTC_TIME) / MILLISECONDS_PER_HOUR - instant.getTimezoneOffset() / 60
  );
}

export function convertDayToDate(day: number): string {
  return new Date(Date.UTC(2027, 2, START_DAY_OF_MARCH + day)).toISOString().slice(0, 10);
}
