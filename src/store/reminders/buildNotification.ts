import { toCalendarDate } from '@/domain/calendarDate';
import { getDueState } from '@/domain/dueState';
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
  const { kind, dayCount } = getDueState(item.dueOn, toCalendarDate(fireAt));
  return {
    notificationId,
    itemId: item.id,
    fireAt,
    title: i18n.t(`notification.title.${kind}`, { count: dayCount }),
    body: i18n.t(`notification.${item.direction}.${kind}`, {
      count: dayCount,
      title: formatOutstandingTitle(item, formatters),
      person: personName,
    }),
  };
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
