import type { CalendarDate } from './calendarDate';
import { getOutstandingQuantity, isMoneyItem, isOverdue, type Direction, type Item } from './item';

export interface CurrencyAmount {
  currency: string;
  amountMinor: number;
}

/** Every count is of outstanding records, not of units. */
export interface DirectionTotals {
  itemCount: number;
  nonMoneyItemCount: number;
  /** The outstanding sum in each currency, ordered by currency code. Never converted. */
  amounts: CurrencyAmount[];
}

export type Totals = Record<Direction, DirectionTotals> & { overdueCount: number };

export function computeTotals(items: Item[], today: CalendarDate): Totals {
  const outstandingItems = items.filter((item) => item.status === 'outstanding');
  return {
    lent: computeDirectionTotals(outstandingItems, 'lent'),
    borrowed: computeDirectionTotals(outstandingItems, 'borrowed'),
    overdueCount: outstandingItems.filter((item) => isOverdue(item, today)).length,
  };
}

function computeDirectionTotals(outstandingItems: Item[], direction: Direction): DirectionTotals {
  const items = outstandingItems.filter((item) => item.direction === direction);
  const moneyItems = items.filter(isMoneyItem);
  return {
    itemCount: items.length,
    nonMoneyItemCount: items.length - moneyItems.length,
    amounts: sumByCurrency(moneyItems),
  };
}

function sumByCurrency(moneyItems: Item[]): CurrencyAmount[] {
  const sums = new Map<string, number>();
  for (const item of moneyItems) {
    sums.set(item.currency, (sums.get(item.currency) ?? 0) + getOutstandingQuantity(item));
  }
  return Array.from(sums, ([currency, amountMinor]) => ({ currency, amountMinor })).sort(
    (first, second) => (first.currency < second.currency ? -1 : 1),
  );
}
