import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
  type TimeOfDay,
} from './calendarDate';
import { getReminderTimeOfDay, type Settings } from './settings';

const INTERVAL_DAYS = 7;
const SCHEDULED_FOLLOW_UP_COUNT = 4;

/** Returns the instant at which the follow-ups of `date` fire. */
function getFollowUpAt(date: CalendarDate, settings: Settings): Date {
  const overrideAt =
    settings.followUpOverrideAt === null ? null : new Date(settings.followUpOverrideAt);
  return overrideAt !== null && toCalendarDate(overrideAt) === date
    ? overrideAt
    : toLocalInstant(date, getReminderTimeOfDay(settings));
}

/**
 * Returns the `followUpOverrideAt` for a change to `newTimeOfDay`. Today's follow-ups move only when
 * their old and new times are both after `now`, so that none is dropped or repeated.
 */
export function computeFollowUpOverrideAt(
  settings: Settings,
  newTimeOfDay: TimeOfDay,
  now: Date,
): string | null {
  const today = toCalendarDate(now);
  const oldFireAt = getFollowUpAt(today, settings);
  const canMove = oldFireAt > now && toLocalInstant(today, newTimeOfDay) > now;
  return canMove ? null : oldFireAt.toISOString();
}

/** Returns the first date whose follow-up time is after `now`. */
export function getFirstPendingFollowUpDate(settings: Settings, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return getFollowUpAt(today, settings) > now ? today : addDays(today, 1);
}

/** Follow-ups occur on the day after `dueOn` and then weekly. The result is 0 on such a day. */
export function countDaysUntilFollowUp(dueOn: CalendarDate, startDate: CalendarDate): number {
  const daysSinceFirstFollowUp = countDaysBetween(dueOn, startDate) - 1;
  const elapsedIntervalCount = Math.max(0, Math.ceil(daysSinceFirstFollowUp / INTERVAL_DAYS));
  return elapsedIntervalCount * INTERVAL_DAYS - daysSinceFirstFollowUp;
}

/** Returns the fire times of the next four follow-ups on or after `startDate`. */
export function listFollowUpTimes(
  dueOn: CalendarDate,
  startDate: CalendarDate,
  settings: Settings,
): Date[] {
  const firstOffset = countDaysUntilFollowUp(dueOn, startDate);
  return Array.from({ length: SCHEDULED_FOLLOW_UP_COUNT }, (_value, index) =>
    getFollowUpAt(addDays(startDate, firstOffset + index * INTERVAL_DAYS), settings),
  );
}
