import { getStartOfNextDay, toCalendarDate, toLocalInstant } from './calendarDate';
import { computeFollowUpOverrideAt } from './followUp';
import { getReminderTimeOfDay, type Settings } from './settings';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Returns the settings that must change in order to track the device's time zone. After a change of
 * zone, they keep today's follow-ups from being dropped or repeated.
 */
export function computeTimeZoneUpdate(settings: Settings, now: Date): Partial<Settings> {
  if (!settings.overdueFollowUpsEnabled) {
    return { timeZoneSample: null };
  }
  const previousSample = settings.timeZoneSample;
  const timeZoneSample = { sampledAt: now.toISOString(), offsetMinutes: now.getTimezoneOffset() };
  if (previousSample === null) {
    return { timeZoneSample };
  }
  const shiftMinutes = previousSample.offsetMinutes - timeZoneSample.offsetMinutes;
  if (shiftMinutes === 0) {
    return {};
  }
  // Daylight saving time changes the current offset, but not the offset of an earlier instant.
  if (new Date(previousSample.sampledAt).getTimezoneOffset() === previousSample.offsetMinutes) {
    return { timeZoneSample };
  }
  return {
    timeZoneSample,
    followUpOverrideAt: computeShiftedOverrideAt(settings, shiftMinutes, now),
  };
}

/** `shiftMinutes` is the scheduled time of today's follow-ups minus their time in the new zone. */
function computeShiftedOverrideAt(
  settings: Settings,
  shiftMinutes: number,
  now: Date,
): string | null {
  const today = toCalendarDate(now);
  const timeOfDay = getReminderTimeOfDay(settings);
  const scheduledTime =
    toLocalInstant(today, timeOfDay).getTime() + shiftMinutes * MILLISECONDS_PER_MINUTE;
  // An override applies to the date on which it falls, so it is clamped to today.
  const minTime = toLocalInstant(today, { hour: 0, minute: 0 }).getTime();
  const maxTime = getStartOfNextDay(today).getTime() - MILLISECONDS_PER_MINUTE;
  const followUpOverrideAt = new Date(
    Math.min(Math.max(scheduledTime, minTime), maxTime),
  ).toISOString();
  return computeFollowUpOverrideAt({ ...settings, followUpOverrideAt }, timeOfDay, now);
}
