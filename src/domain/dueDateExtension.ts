import { addDays, type CalendarDate, type TimeOfDay } from './calendarDate';
import type { Item } from './item';
import { computeReminderAt } from './reminder';
import { choosePendingPreset } from './reminderPreset';

/** Counts from `dueOn`, or from `today` when the item is overdue. */
export function computeExtendedDueDate(
  dueOn: CalendarDate,
  dayCount: number,
  today: CalendarDate,
): CalendarDate {
  return addDays(dueOn < today ? today : dueOn, dayCount);
}

/**
 * Moves a preset reminder with the due date. A custom reminder is kept while it is pending, and is
 * replaced with `day0` once it has fired.
 */
export function extendDueDate(
  item: Item,
  dueOn: CalendarDate,
  timeOfDay: TimeOfDay,
  now: Date,
): Item {
  const isReminderPending = item.reminderAt !== null && new Date(item.reminderAt) > now;
  if (item.reminderKind === 'none' || (item.reminderKind === 'custom' && isReminderPending)) {
    return { ...item, dueOn };
  }
  const preferredKind = item.reminderKind === 'custom' ? 'day0' : item.reminderKind;
  const reminderKind = choosePendingPreset(preferredKind, dueOn, timeOfDay, now);
  const reminderAt = computeReminderAt(dueOn, reminderKind, timeOfDay).toISOString();
  return { ...item, dueOn, reminderKind, reminderAt };
}

/** Restores the fields that `extendDueDate` changes, and keeps every other field of `item`. */
export function revertExtension(item: Item, itemBeforeExtension: Item): Item {
  const { dueOn, reminderKind, reminderAt } = itemBeforeExtension;
  return { ...item, dueOn, reminderKind, reminderAt };
}
