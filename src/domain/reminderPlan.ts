import { MILLISECONDS_PER_DAY, toCalendarDate, type CalendarDate } from './calendarDate';
import { countDaysUntilFollowUp, getFirstPendingFollowUpDate, listFollowUpTimes } from './followUp';
import type { Item } from './item';
import { createNotificationId } from './notificationId';
import type { Settings } from './settings';

/** The lower of the platforms' limits on pending notifications: 50 on Android, 64 on iOS. */
const MAX_PLANNED_REMINDER_COUNT = 50;

type RemindableItem = Item & { dueOn: CalendarDate; reminderAt: string };

export interface PlannedReminder {
  notificationId: string;
  item: RemindableItem;
  fireAt: Date;
}

/** True for an outstanding item with a reminder, whether or not its time has passed. */
export function isRemindable(item: Item): item is RemindableItem {
  return item.status === 'outstanding' && item.dueOn !== null && item.reminderAt !== null;
}

/** Returns the soonest 50 due-date reminders. Overdue follow-ups use any remaining capacity. */
export function planReminders(items: Item[], settings: Settings, now: Date): PlannedReminder[] {
  const remindableItems = items.filter(isRemindable);
  const dueDateReminders = planDueDateReminders(remindableItems, now);
  const remainingCapacity = MAX_PLANNED_REMINDER_COUNT - dueDateReminders.length;
  if (!settings.overdueFollowUpsEnabled || remainingCapacity === 0) {
    return dueDateReminders;
  }
  return [...dueDateReminders, ...planFollowUps(remindableItems, settings, now, remainingCapacity)];
}

function planDueDateReminders(items: RemindableItem[], now: Date): PlannedReminder[] {
  const nowTimestamp = now.toISOString();
  return items
    .filter((item) => item.reminderAt > nowTimestamp)
    .map((item) => ({ item, fireTime: Date.parse(item.reminderAt) }))
    .sort((first, second) => first.fireTime - second.fireTime)
    .slice(0, MAX_PLANNED_REMINDER_COUNT)
    .map(({ item, fireTime }) => createPlannedReminder(item, new Date(fireTime)));
}

function planFollowUps(
  items: RemindableItem[],
  settings: Settings,
  now: Date,
  maxCount: number,
): PlannedReminder[] {
  const startDate = getFirstPendingFollowUpDate(settings, now);
  // The soonest `maxCount` follow-ups belong to at most `maxCount` items, so only those are expanded.
  const soonestItems = items
    .map((item) => ({ item, dayCount: countDaysUntilFollowUp(item.dueOn, startDate) }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .slice(0, maxCount);
  return soonestItems
    .flatMap(({ item }) =>
      listFollowUpTimes(item.dueOn, startDate, settings).map((fireAt) =>
        createPlannedReminder(item, fireAt),
      ),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, maxCount);
}

function createPlannedReminder(item: RemindableItem, fireAt: Date): PlannedReminder {
  return { notificationId: createNotificationId(item.id, fireAt), item, fireAt };
}

/**
 * An inexact Android alarm can be hours late. True when `fireAt` passed less than 24 hours ago and
 * is still a reminder or follow-up time of `item`, in which case its entry must not be cancelled.
 */
export function isAwaitingLateDelivery(
  item: Item,
  fireAt: Date,
  settings: Settings,
  now: Date,
): boolean {
  const delay = now.getTime() - fireAt.getTime();
  if (!isRemindable(item) || delay < 0 || delay >= MILLISECONDS_PER_DAY) {
    return false;
  }
  const followUpTimes = settings.overdueFollowUpsEnabled
    ? listFollowUpTimes(item.dueOn, toCalendarDate(fireAt), settings)
    : [];
  return [new Date(item.reminderAt), ...followUpTimes].some(
    (derivedTime) => derivedTime.getTime() === fireAt.getTime(),
  );
}
