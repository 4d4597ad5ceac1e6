import type { CalendarDate } from '@/domain/calendarDate';
import { getDueState } from '@/domain/dueState';
import {
  getDisplayQuantity,
  getOriginalQuantity,
  getOutstandingQuantity,
  isMoneyItem,
  type Item,
} from '@/domain/item';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';

const DUE_STATE_TONES = { overdue: 'danger', today: 'warning', upcoming: 'neutral' } as const;

/** Returns null for an outstanding item without a due date. */
export function getStatusBadge(
  item: Item,
  today: CalendarDate,
): { label: string; tone: Tone } | null {
  if (item.status === 'returned') {
    return { label: i18n.t('common.status.returned'), tone: 'neutral' };
  }
  if (item.dueOn === null) {
    return null;
  }
  const { kind, dayCount } = getDueState(item.dueOn, today);
  return {
    label: i18n.t(`item.dueBadge.${kind}`, { count: dayCount }),
    tone: DUE_STATE_TONES[kind],
  };
}

/** Returns `×2`, `2 of 5`, the first line of a money item's note, or an empty string. */
export function formatTitleSuffix(item: Item): string {
  if (isMoneyItem(item)) {
    return item.note.split('\n', 1).join('');
  }
  const { quantity } = item;
  const outstandingQuantity = getDisplayQuantity(item);
  if (outstandingQuantity !== quantity) {
    return i18n.t('item.partialQuantity', { outstandingQuantity, quantity });
  }
  return quantity > 1 ? i18n.t('item.quantity', { quantity }) : '';
}

/** Formats `quantity` as an amount for a money item, and as a number of units otherwise. */
export function formatQuantity(item: Item, quantity: number, formatters: Formatters): string {
  return isMoneyItem(item) ? formatters.formatAmount(quantity, item.currency) : String(quantity);
}

/** Returns `2 of 5 still out` or `$30.00 of $50.00 left`. */
export function formatRemainder(item: Item, formatters: Formatters): string {
  const key = isMoneyItem(item) ? 'outstandingAmount' : 'outstandingUnits';
  return i18n.t(`itemDetail.progress.${key}`, {
    outstanding: formatQuantity(item, getOutstandingQuantity(item), formatters),
    original: formatQuantity(item, getOriginalQuantity(item), formatters),
  });
}
