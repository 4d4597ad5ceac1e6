import { findConflictingCurrencyMarker } from '@/domain/currencyConflict';
import { getFirstReturnDate } from '@/domain/draftHistory';
import {
  getTitleLength,
  VALIDATED_FIELDS,
  validateDraft,
  type DraftError,
  type ValidatedField,
} from '@/domain/draftValidation';
import { getPartiallyReturnedQuantity } from '@/domain/item';
import type { DraftContext, ItemDraft } from '@/domain/itemDraft';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

/** Has a key for each invalid field only. */
export type ErrorMessages = Partial<Record<ValidatedField, string>>;

/** Unfinished input causes these errors, so they are shown only after an attempt to save. */
export const INCOMPLETE_INPUT_ERRORS: DraftError[] = [
  'titleEmpty',
  'categoryEmpty',
  'personEmpty',
  'quantityInvalid',
  'quantityBelowReturned',
  'empty',
  'notANumber',
  'notPositive',
  'amountBelowRepaid',
];

export function getErrorMessages(
  draft: ItemDraft,
  context: DraftContext,
  formatters: Formatters,
  ignoredErrors: DraftError[] = [],
): ErrorMessages {
  const errors = validateDraft(draft, context);
  const messages: ErrorMessages = {};
  for (const field of VALIDATED_FIELDS) {
    const error = errors[field];
    if (error !== undefined && !ignoredErrors.includes(error)) {
      messages[field] = formatError(error, draft, context, formatters);
    }
  }
  return messages;
}

function formatError(
  error: DraftError,
  { title, amountText, currency }: ItemDraft,
  { storedItem }: DraftContext,
  { formatAmount, formatDate }: Formatters,
): string {
  const returnedQuantity = storedItem ? getPartiallyReturnedQuantity(storedItem) : 0;
  const firstReturnDate = storedItem && getFirstReturnDate(storedItem);
  // The catalog entry of each error uses the values that it needs.
  return i18n.t(`itemForm.error.${error}`, {
    titleLength: getTitleLength(title),
    currency,
    currencyMarker: findConflictingCurrencyMarker(amountText, currency) ?? '',
    storedCurrency: storedItem?.currency ?? '',
    returnedQuantity,
    repaidAmount: formatAmount(returnedQuantity, currency),
    firstReturnDate: firstReturnDate ? formatDate(firstReturnDate) : '',
  });
}
