import type { CalendarDate } from './calendarDate';
import { getOutstandingQuantity, type Item, type PartialReturn } from './item';
import { markReturned } from './itemStatus';

export type ReturnDateError = 'beforeBorrowedDate' | 'beforePartialReturn' | 'inFuture';
export type PartialReturnError = ReturnDateError | 'exceedsOutstanding';

/** False when the remainder is a single unit, which only a full return can close. */
export function canReturnPartially(item: Item): boolean {
  return getOutstandingQuantity(item) > 1;
}

export function isFinalReturn(item: Item, quantity: number): boolean {
  return quantity === getOutstandingQuantity(item);
}

export function validatePartialReturn(
  item: Item,
  { quantity, returnedOn }: Omit<PartialReturn, 'id'>,
  today: CalendarDate,
): PartialReturnError | null {
  if (quantity > getOutstandingQuantity(item)) {
    return 'exceedsOutstanding';
  }
  return isFinalReturn(item, quantity)
    ? validateFinalReturnDate(item, returnedOn, today)
    : validateReturnDate(item, returnedOn, today);
}

export function validateFinalReturnDate(
  item: Item,
  returnedOn: CalendarDate,
  today: CalendarDate,
): ReturnDateError | null {
  const hasLaterPartialReturn = item.partialReturns.some((entry) => entry.returnedOn > returnedOn);
  return (
    validateReturnDate(item, returnedOn, today) ??
    (hasLaterPartialReturn ? 'beforePartialReturn' : null)
  );
}

function validateReturnDate(
  item: Item,
  returnedOn: CalendarDate,
  today: CalendarDate,
): ReturnDateError | null {
  if (returnedOn > today) {
    return 'inFuture';
  }
  // `today` is always valid, as in Mark returned, even when `borrowedOn` is in the future.
  return returnedOn < item.borrowedOn && returnedOn !== today ? 'beforeBorrowedDate' : null;
}

/**
 * The entry that covers the remainder marks `item` returned and is not listed. An entry whose id is
 * already listed is ignored.
 */
export function recordPartialReturn(item: Item, partialReturn: PartialReturn): Item {
  if (item.partialReturns.some((entry) => entry.id === partialReturn.id)) {
    return item;
  }
  if (partialReturn.quantity >= getOutstandingQuantity(item)) {
    return markReturned(item, partialReturn.returnedOn);
  }
  const { returnedOn } = partialReturn;
  const earlierEntries = item.partialReturns.filter((entry) => entry.returnedOn <= returnedOn);
  const laterEntries = item.partialReturns.filter((entry) => entry.returnedOn > returnedOn);
  return { ...item, partialReturns: [...earlierEntries, partialReturn, ...laterEntries] };
}

/** A returned item stays returned: its final return then covers the removed quantity. */
export function removePartialReturn(item: Item, partialReturnId: string): Item {
  const partialReturns = item.partialReturns.filter((entry) => entry.id !== partialReturnId);
  return { ...item, partialReturns };
}

export function correctReturnDate(item: Item, returnedOn: CalendarDate): Item {
  return item.status === 'returned' ? { ...item, returnedOn } : item;
}
