import { parseAmount, type NumberSeparators } from './amount';
import type { CalendarDate } from './calendarDate';
import { parseWholeNumber } from './digits';
import { getPartiallyReturnedQuantity, isMoneyItem, type Item } from './item';
import type { ItemDraft } from './itemDraft';

/** The edits that contradict an item's recorded returns, by field. */
export interface HistoryConflicts {
  category?: 'categoryMustBeMoney' | 'categoryCannotBeMoney';
  amountText?: 'currencyLocked' | 'amountBelowRepaid';
  quantityText?: 'quantityBelowReturned';
  borrowedOn?: 'borrowedAfterReturn';
}

export function findHistoryConflicts(
  draft: ItemDraft,
  item: Item,
  separators: NumberSeparators,
): HistoryConflicts {
  const dateConflict = findDateConflict(draft, item);
  if (item.partialReturns.length === 0) {
    return dateConflict;
  }
  const sizeConflict = isMoneyItem(item)
    ? findAmountConflict(draft, item, separators)
    : findQuantityConflict(draft, item);
  return { ...dateConflict, ...sizeConflict };
}

/** Returns the date of the earliest partial or final return, or null without one. */
export function getFirstReturnDate(item: Item): CalendarDate | null {
  const dates = [item, ...item.partialReturns].flatMap(({ returnedOn }) => returnedOn ?? []);
  return dates.sort()[0] ?? null;
}

function findDateConflict({ borrowedOn }: ItemDraft, item: Item): HistoryConflicts {
  const firstReturnDate = getFirstReturnDate(item);
  const isAfterReturn = firstReturnDate !== null && borrowedOn > firstReturnDate;
  return isAfterReturn && borrowedOn !== item.borrowedOn
    ? { borrowedOn: 'borrowedAfterReturn' }
    : {};
}

// An amount or quantity equal to the partial returns conflicts too: the final return is the
// remainder, which must be positive.
function findAmountConflict(
  draft: ItemDraft,
  item: Item,
  separators: NumberSeparators,
): HistoryConflicts {
  if (draft.category !== 'money') {
    return { category: 'categoryMustBeMoney' };
  }
  if (draft.currency !== item.currency) {
    return { amountText: 'currencyLocked' };
  }
  const amount = parseAmount(draft.amountText, separators);
  return amount.isValid && amount.amountMinor <= getPartiallyReturnedQuantity(item)
    ? { amountText: 'amountBelowRepaid' }
    : {};
}

function findQuantityConflict(draft: ItemDraft, item: Item): HistoryConflicts {
  if (draft.category === 'money') {
    return { category: 'categoryCannotBeMoney' };
  }
  const quantity = parseWholeNumber(draft.quantityText);
  return quantity !== null && quantity <= getPartiallyReturnedQuantity(item)
    ? { quantityText: 'quantityBelowReturned' }
    : {};
}
