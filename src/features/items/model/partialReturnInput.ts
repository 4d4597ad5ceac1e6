import type { NumberSeparators } from '@/domain/amount';
import type { CalendarDate } from '@/domain/calendarDate';
import { parseAmountInCurrency } from '@/domain/currencyConflict';
import { parseWholeNumber } from '@/domain/digits';
import { getOutstandingQuantity, isMoneyItem, type Item } from '@/domain/item';
import { validatePartialReturn } from '@/domain/partialReturn';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

import { formatQuantity } from './itemText';

interface PartialReturnInput {
  quantityText: string;
  returnedOn: CalendarDate;
}

interface InputContext {
  today: CalendarDate;
  separators: NumberSeparators;
  formatters: Formatters;
}

export interface InputError {
  field: keyof PartialReturnInput;
  message: string;
}

type ParseResult = { isValid: true; quantity: number } | { isValid: false; error: InputError };

/** Returns the quantity to record, or the error that explains why the input is refused. */
export function parsePartialReturnInput(
  item: Item,
  { quantityText, returnedOn }: PartialReturnInput,
  { today, separators, formatters }: InputContext,
): ParseResult {
  const result = isMoneyItem(item)
    ? parseAmountText(quantityText, item.currency, separators)
    : parseUnitCount(quantityText);
  if (!result.isValid) {
    return result;
  }
  const error = validatePartialReturn(item, { quantity: result.quantity, returnedOn }, today);
  if (error === null) {
    return result;
  }
  if (error === 'exceedsOutstanding') {
    const outstanding = formatQuantity(item, getOutstandingQuantity(item), formatters);
    const message = i18n.t('itemDetail.partialReturn.exceedsOutstanding', { outstanding });
    return createErrorResult('quantityText', message);
  }
  return createErrorResult('returnedOn', i18n.t(`itemDetail.returnDateError.${error}`));
}

function parseAmountText(
  text: string,
  currency: string,
  separators: NumberSeparators,
): ParseResult {
  const amount = parseAmountInCurrency(text, currency, separators);
  if (amount.isValid) {
    return { isValid: true, quantity: amount.amountMinor };
  }
  const message =
    amount.error === 'currencyMismatch'
      ? i18n.t('itemDetail.partialReturn.currencyMismatch', {
          currency,
          currencyMarker: amount.currencyMarker,
        })
      : i18n.t(`common.amountError.${amount.error}`);
  return createErrorResult('quantityText', message);
}

function parseUnitCount(text: string): ParseResult {
  const quantity = parseWholeNumber(text) ?? 0;
  return quantity > 0
    ? { isValid: true, quantity }
    : createErrorResult('quantityText', i18n.t('itemDetail.partialReturn.invalidQuantity'));
}

function createErrorResult(field: InputError['field'], message: string): ParseResult {
  return { isValid: false, error: { field, message } };
}
