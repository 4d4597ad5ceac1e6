import type { AmountError, NumberSeparators } from './amount';
import { parseAmountInCurrency } from './currencyConflict';
import { parseWholeNumber } from './digits';
import { findHistoryConflicts, type HistoryConflicts } from './draftHistory';
import { validateReminder, type ReminderError } from './draftReminder';
import { MAX_NOTE_LENGTH, MAX_QUANTITY, MAX_TITLE_LENGTH } from './item';
import { findSelectedPerson, type DraftContext, type ItemDraft } from './itemDraft';
import { countCodePoints, normalizeMultiline, normalizeSingleLine } from './text';

/** The fields that can have an error, in the order in which the form shows them. */
export const VALIDATED_FIELDS = [
  'title',
  'amountText',
  'category',
  'personId',
  'dueOn',
  'reminderKind',
  'borrowedOn',
  'quantityText',
  'note',
] as const;

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

export type DraftError =
  | 'titleEmpty'
  | 'titleTooLong'
  | 'currencyMismatch'
  | 'categoryEmpty'
  | 'personEmpty'
  | 'dueBeforeBorrowed'
  | 'quantityInvalid'
  | 'noteTooLong'
  | AmountError
  | ReminderError
  | NonNullable<HistoryConflicts[keyof HistoryConflicts]>;

/** A valid field is absent or undefined. */
type DraftErrors = Partial<Record<ValidatedField, DraftError>>;

/** The fields that the category hides are not validated. */
export function validateDraft(draft: ItemDraft, context: DraftContext): DraftErrors {
  const { storedItem, peopleById, separators } = context;
  const isMoney = draft.category === 'money';
  return {
    title: isMoney ? undefined : validateTitle(draft.title),
    amountText: isMoney ? validateAmount(draft, separators) : undefined,
    category: draft.category === null ? 'categoryEmpty' : undefined,
    personId: findSelectedPerson(draft, peopleById) === undefined ? 'personEmpty' : undefined,
    dueOn: draft.dueOn !== null && draft.dueOn < draft.borrowedOn ? 'dueBeforeBorrowed' : undefined,
    reminderKind: validateReminder(draft, context),
    quantityText: isMoney ? undefined : validateQuantity(draft.quantityText),
    note: validateNote(draft.note),
    ...(storedItem && findHistoryConflicts(draft, storedItem, separators)),
  };
}

export function getTitleLength(title: string): number {
  return countCodePoints(normalizeSingleLine(title));
}

function validateTitle(title: string): DraftError | undefined {
  const length = getTitleLength(title);
  if (length === 0) {
    return 'titleEmpty';
  }
  return length > MAX_TITLE_LENGTH ? 'titleTooLong' : undefined;
}

function validateAmount(
  { amountText, currency }: ItemDraft,
  separators: NumberSeparators,
): DraftError | undefined {
  const amount = parseAmountInCurrency(amountText, currency, separators);
  return amount.isValid ? undefined : amount.error;
}

function validateQuantity(quantityText: string): DraftError | undefined {
  const quantity = parseWholeNumber(quantityText);
  return quantity === null || quantity < 1 || quantity > MAX_QUANTITY
    ? 'quantityInvalid'
    : undefined;
}

function validateNote(note: string): DraftError | undefined {
  return countCodePoints(normalizeMultiline(note)) > MAX_NOTE_LENGTH ? 'noteTooLong' : undefined;
}
