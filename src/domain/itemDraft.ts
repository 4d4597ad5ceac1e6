import { formatAmountInput, parseAmount, type NumberSeparators } from './amount';
import type { CalendarDate } from './calendarDate';
import { findConflictingCurrencyMarker } from './currencyConflict';
import type { Category, Direction, Item, ReminderKind } from './item';
import type { Person } from './person';
import type { Settings } from './settings';

/** The values of the Add / Edit form. Text is kept as typed, also while its field is hidden. */
export interface ItemDraft {
  direction: Direction;
  category: Category | null;
  /** While false, `category` follows the suggestion for `title`. */
  isCategoryChosen: boolean;
  title: string;
  quantityText: string;
  amountText: string;
  currency: string;
  note: string;
  /** The stored photo of the item that is edited or lent again. */
  photoUri: string | null;
  /** A new photo, which stays in the cache until Save. */
  photoCacheUri: string | null;
  personId: string | null;
  /** The Person picker's last choice. A new person is stored at Save, if `personId` refers to it. */
  pickedPerson: Person | null;
  borrowedOn: CalendarDate;
  dueOn: CalendarDate | null;
  reminderKind: ReminderKind;
  /** While false, `reminderKind` follows the default for `dueOn`. */
  isReminderChosen: boolean;
  customReminderAt: string | null;
}

/** The state that a draft is validated against and saved into. */
export interface DraftContext {
  /** The edited item as it is now. Undefined when the draft adds an item. */
  storedItem: Item | undefined;
  peopleById: ReadonlyMap<string, Person>;
  settings: Settings;
  separators: NumberSeparators;
  now: Date;
}

export interface DraftDefaults {
  today: CalendarDate;
  currency: string;
  separators: NumberSeparators;
}

export function createEmptyDraft({ today, currency }: DraftDefaults): ItemDraft {
  return {
    direction: 'lent',
    category: null,
    isCategoryChosen: false,
    title: '',
    quantityText: '1',
    amountText: '',
    currency,
    note: '',
    photoUri: null,
    photoCacheUri: null,
    personId: null,
    pickedPerson: null,
    borrowedOn: today,
    dueOn: null,
    reminderKind: 'none',
    isReminderChosen: false,
    customReminderAt: null,
  };
}

/** Returns a new loan with the details of `item`, but without its dates and reminder. */
export function createDraftFromItem(item: Item, defaults: DraftDefaults): ItemDraft {
  const { direction, category, title, note, photoUri, personId, amountMinor } = item;
  return {
    ...createEmptyDraft(defaults),
    direction,
    category,
    isCategoryChosen: true,
    title,
    quantityText: String(item.quantity),
    amountText: amountMinor === null ? '' : formatAmountInput(amountMinor, defaults.separators),
    currency: amountMinor === null ? defaults.currency : item.currency,
    note,
    photoUri,
    personId,
  };
}

export function createEditDraft(item: Item, defaults: DraftDefaults): ItemDraft {
  return {
    ...createDraftFromItem(item, defaults),
    borrowedOn: item.borrowedOn,
    dueOn: item.dueOn,
    reminderKind: item.reminderKind,
    isReminderChosen: item.dueOn !== null,
    customReminderAt: item.reminderKind === 'custom' ? item.reminderAt : null,
  };
}

/** Returns `newBase` with each field in which `draft` differs from `oldBase`. */
export function rebaseDraft(draft: ItemDraft, oldBase: ItemDraft, newBase: ItemDraft): ItemDraft {
  const oldValues = new Map(Object.entries(oldBase));
  const editedEntries = Object.entries(draft).filter(
    ([key, value]) => value !== oldValues.get(key),
  );
  return { ...newBase, ...Object.fromEntries(editedEntries) };
}

/** Choosing Money carries a title that is only an amount over to an empty amount field. */
export function chooseCategory(
  draft: ItemDraft,
  category: Category,
  separators: NumberSeparators,
): ItemDraft {
  const updatedDraft = { ...draft, category, isCategoryChosen: true };
  const titleAmount = parseAmount(draft.title, separators);
  if (category !== 'money' || draft.amountText !== '' || !titleAmount.isValid) {
    return updatedDraft;
  }
  // The marker of another currency is kept, so that validation reports it.
  const amountText =
    findConflictingCurrencyMarker(draft.title, draft.currency) === null
      ? formatAmountInput(titleAmount.amountMinor, separators)
      : draft.title.trim();
  return { ...updatedDraft, amountText };
}

/** Returns undefined when no person is selected, or the selected one was deleted or merged. */
export function findSelectedPerson(
  { personId, pickedPerson }: Pick<ItemDraft, 'personId' | 'pickedPerson'>,
  peopleById: ReadonlyMap<string, Person>,
): Person | undefined {
  if (personId === null) {
    return undefined;
  }
  return peopleById.get(personId) ?? (pickedPerson?.id === personId ? pickedPerson : undefined);
}
