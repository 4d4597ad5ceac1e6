import { addDays, toLocalInstant, type CalendarDate, type TimeOfDay } from './calendarDate';
import type { Item, ReminderKind } from './item';

const DAYS_BEFORE_DUE_DATE = { day0: 0, day1: 1, day3: 3, day7: 7 };

export type PresetReminderKind = keyof typeof DAYS_BEFORE_DUE_DATE;

export function isPresetReminderKind(kind: ReminderKind): kind is PresetReminderKind {
  return kind in DAYS_BEFORE_DUE_DATE;
}

export function computeReminderAt(
  dueOn: CalendarDate,
  kind: PresetReminderKind,
  timeOfDay: TimeOfDay,
): Date {
  return toLocalInstant(addDays(dueOn, -DAYS_BEFORE_DUE_DATE[kind]), timeOfDay);
}

/**
 * Returns updated copies of the items whose preset reminder moves to `timeOfDay` in the current time
 * zone. A reminder moves only when its old and new times are both after `now`, so that a pending
 * reminder is never dropped and a delivered one never repeats.
 */
export function recomputePendingReminders(items: Item[], timeOfDay: TimeOfDay, now: Date): Item[] {
  const nowTimestamp = now.toISOString();
  return items.flatMap((item) => {
    const isPending = item.reminderAt !== null && item.reminderAt > nowTimestamp;
    if (!isPending || item.dueOn === null || !isPresetReminderKind(item.reminderKind)) {
      return [];
    }
    const reminderAt = computeReminderAt(item.dueOn, item.reminderKind, timeOfDay).toISOString();
    return reminderAt !== item.reminderAt && reminderAt > nowTimestamp
      ? [{ ...item, reminderAt }]
      : [];
  });
}
