import { addDays, type CalendarDate, toLocalInstant } from '@/domain/calendarDate';
import type { Item } from '@/domain/item';
import { computeReminderAt, type PresetReminderKind } from '@/domain/reminder';
import { DEFAULT_SETTINGS, getReminderTimeOfDay, type Settings } from '@/domain/settings';

export const SEEDED_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  notificationPermissionRequested: true,
};

/** An item whose dates are offsets in days from today. A negative offset is in the past. */
export interface ItemTemplate
  extends
    Pick<Item, 'direction' | 'category' | 'personId'>,
    Partial<Pick<Item, 'title' | 'quantity' | 'amountMinor' | 'currency' | 'note' | 'photoUri'>> {
  borrowedOffset: number;
  dueOffset?: number;
  returnedOffset?: number;
  /** Defaults to `day1`. Ignored without `dueOffset`. */
  reminderKind?: PresetReminderKind | 'none';
  partialReturn?: { quantity: number; returnedOffset: number };
}

export function getStartOfDayTimestamp(date: CalendarDate): string {
  return toLocalInstant(date, { hour: 0, minute: 0 }).toISOString();
}

export function createItemFromTemplate(
  template: ItemTemplate,
  { id, today, currency }: { id: string; today: CalendarDate; currency: string },
): Item {
  const { dueOffset, returnedOffset, partialReturn, reminderKind = 'day1' } = template;
  const borrowedOn = addDays(today, template.borrowedOffset);
  const dueOn = dueOffset === undefined ? null : addDays(today, dueOffset);
  const returnedOn = returnedOffset === undefined ? null : addDays(today, returnedOffset);
  const hasReminder = dueOn !== null && reminderKind !== 'none';

  return {
    id,
    direction: template.direction,
    category: template.category,
    title: template.title ?? '',
    quantity: template.quantity ?? 1,
    amountMinor: template.amountMinor ?? null,
    currency: template.currency ?? currency,
    note: template.note ?? '',
    photoUri: template.photoUri ?? null,
    personId: template.personId,
    borrowedOn,
    dueOn,
    reminderKind: hasReminder ? reminderKind : 'none',
    reminderAt: hasReminder
      ? computeReminderAt(dueOn, reminderKind, getReminderTimeOfDay(SEEDED_SETTINGS)).toISOString()
      : null,
    notificationId: null,
    status: returnedOn === null ? 'outstanding' : 'returned',
    returnedOn,
    partialReturns: partialReturn
      ? [
          {
            id: `${id}-return`,
            quantity: partialReturn.quantity,
            returnedOn: addDays(today, partialReturn.returnedOffset),
          },
        ]
      : [],
    createdAt: getStartOfDayTimestamp(borrowedOn),
    updatedAt: getStartOfDayTimestamp(returnedOn ?? borrowedOn),
  };
}
