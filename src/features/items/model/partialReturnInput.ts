import { parseAmount, type NumberSeparators } from '@/domain/amount';
import type { CalendarDate } from '@/domain/calendarDate';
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

type QuantityResult = { isValid: true; quantity: number } | { isValid: false; message: string };

/** Returns the quantity to record, or the message that explains why the input is refused. */
export function parsePartialReturnInput(
  item: Item,
  { quantityText, returnedOn }: PartialReturnInput,
  { today, separators, formatters }: InputContext,
): QuantityResult {
  const result = isMoneyItem(item)
    ? parseAmountText(quantityText, separators)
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
    return {
      isValid: false,
      message: i18n.t('itemDetail.partialReturn.exceedsOutstanding', { outstanding }),
    };
  }
  return { isValid: false, message: i18n.t(`itemDetail.returnDateError.${error}`) };
}

function parseAmountText(text: string, separators: NumberSeparators): QuantityResult {
  const result = parseAmount(text, separators);
  return result.isValid
    ? { isValid: true, quantity: result.amountMinor }
    : { isValid: false, message: i18n.t(`common.amountError.${result.error}`) };
}

function parseUnitCount(text: string): QuantityResult {
  const quantity = parseWholeNumber(text) ?? 0;
  return quantity > 0
    ? { isValid: true, quantity }
    : { isValid: false, message: i18n.t('itemDetail.partialReturn.invalidQuantity') };
}
