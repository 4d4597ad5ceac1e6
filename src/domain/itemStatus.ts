import type { CalendarDate } from './calendarDate';
import type { Item } from './item';

/** An item that is already returned keeps its `returnedOn`. */
export function markReturned(item: Item, returnedOn: CalendarDate): Item {
  return item.status === 'returned' ? item : { ...item, status: 'returned', returnedOn };
}

/** Reverts only the final return. `partialReturns` and `reminderAt` are kept. */
export function reopenItem(item: Item): Item {
  return { ...item, status: 'outstanding', returnedOn: null };
}
