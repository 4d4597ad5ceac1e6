import { countDaysBetween, toCalendarDate } from '@/domain/calendarDate';
import { getOutstandingQuantity, isMoneyItem, type Item } from '@/domain/item';
import type { PlannedReminder } from '@/domain/reminderPlan';
import type { ScheduledNotification } from '@/services/scheduler';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

/** Adds the text to a planned reminder. Days are counted from the day on which it fires. */
export function buildNotification(
  { notificationId, item, fireAt }: PlannedReminder,
  personName: string,
  formatters: Formatters,
): ScheduledNotification {
  const daysUntilDue = countDaysBetween(toCalendarDate(fireAt), item.dueOn);
  const dueState = getDueState(daysUntilDue);
  const count = Math.abs(daysUntilDue);
  return {
    notificationId,
    itemId: item.id,
    fireAt,
    title: i18n.t(`notification.title.${dueState}`, { count }),
    body: i18n.t(`notification.${item.direction}.${dueState}`, {
      count,
      title: formatOutstandingTitle(item, formatters),
      person: personName,
    }),
  };
}

function getDueState(daysUntilDue: number): 'overdue' | 'today' | 'upcoming' {
  if (daysUntilDue === 0) {
    return 'today';
  }
  return daysUntilDue > 0 ? 'upcoming' : 'overdue';
}

function formatOutstandingTitle(item: Item, formatters: Formatters): string {
  if (isMoneyItem(item) || item.partialReturns.length === 0) {
    return formatters.formatItemTitle(item);
  }
  return i18n.t('notification.partialTitle', {
    title: item.title,
    outstandingQuantity: getOutstandingQuantity(item),
    quantity: item.quantity,
  });
}
