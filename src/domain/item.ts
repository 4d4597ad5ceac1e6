import { z } from 'zod';

import type { CalendarDate } from './calendarDate';

export const DIRECTIONS = ['lent', 'borrowed'] as const;
export const CATEGORIES = [
  'clothing',
  'electronics',
  'books',
  'tools',
  'sports',
  'games',
  'transport',
  'money',
  'home',
] as const;
export const REMINDER_KINDS = ['none', 'day0', 'day1', 'day3', 'day7', 'custom'] as const;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_QUANTITY = 999;
export const MAX_ITEM_COUNT = 20_000;

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

const partialReturnSchema = z.object({
  id: z.string(),
  /** Units, or hundredths of the currency for a money item. */
  quantity: z.int(),
  returnedOn: z.iso.date(),
});

/** Checks the shape of a stored item. The form's limits are not enforced on load. */
export const itemSchema = z.object({
  id: z.string(),
  direction: z.enum(DIRECTIONS),
  category: z.enum(CATEGORIES),
  /** Empty for a money item. */
  title: z.string(),
  quantity: z.int(),
  /** Hundredths in every currency. Null unless `category` is `money`. */
  amountMinor: z.int().nullable(),
  currency: currencyCodeSchema,
  note: z.string(),
  /** Relative to the document directory, which iOS moves on update. */
  photoUri: z.string().nullable(),
  personId: z.string(),
  borrowedOn: z.iso.date(),
  dueOn: z.iso.date().nullable(),
  reminderKind: z.enum(REMINDER_KINDS),
  reminderAt: z.iso.datetime().nullable(),
  notificationId: z.string().nullable(),
  status: z.enum(['outstanding', 'returned']),
  returnedOn: z.iso.date().nullable(),
  /** Oldest first. The final return is not listed: it is the remainder, on `returnedOn`. */
  partialReturns: z.array(partialReturnSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Item = z.infer<typeof itemSchema>;
export type PartialReturn = z.infer<typeof partialReturnSchema>;
export type Direction = Item['direction'];
export type Category = Item['category'];
export type ReminderKind = Item['reminderKind'];
export type ItemStatus = Item['status'];

export function isMoneyItem(item: Item): boolean {
  return item.category === 'money';
}

export function isOverdue(item: Item, today: CalendarDate): boolean {
  return item.status === 'outstanding' && item.dueOn !== null && item.dueOn < today;
}

/** Returns the size of the loan in units, or in hundredths for a money item. */
export function getOriginalQuantity(item: Item): number {
  return item.amountMinor ?? item.quantity;
}

/** Returns the sum of `item.partialReturns`, in the unit of `getOriginalQuantity`. */
export function getPartiallyReturnedQuantity(item: Item): number {
  return item.partialReturns.reduce((sum, partialReturn) => sum + partialReturn.quantity, 0);
}

/** Returns what has not been returned yet, in the unit of `getOriginalQuantity`. */
export function getOutstandingQuantity(item: Item): number {
  if (item.status === 'returned') {
    return 0;
  }
  return getOriginalQuantity(item) - getPartiallyReturnedQuantity(item);
}

/** Returns the remainder while `item` is outstanding, and the original once it is returned. */
export function getDisplayQuantity(item: Item): number {
  return item.status === 'returned' ? getOriginalQuantity(item) : getOutstandingQuantity(item);
}

/** Returns each `photoUri` once. */
export function listPhotoUris(items: readonly Item[]): string[] {
  return [...new Set(items.map((item) => item.photoUri))].filter((photoUri) => photoUri !== null);
}

/** Orders by `dueOn` ascending with null last, then by `createdAt` descending, then by `id`. */
export function compareItemsByDueDate(first: Item, second: Item): number {
  if (first.dueOn !== second.dueOn) {
    if (first.dueOn === null) return 1;
    if (second.dueOn === null) return -1;
    return first.dueOn < second.dueOn ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
