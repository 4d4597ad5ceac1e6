import type { CalendarDate } from '@/domain/calendarDate';
import { getDueState } from '@/domain/dueState';
import { getOriginalQuantity, isMoneyItem, type Item } from '@/domain/item';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';
import { selectFormatters, selectToday } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';

import { formatTitleSuffix } from './itemText';

/** Opens the share sheet with a message for the borrower. The private note is never included. */
export function shareReminderMessage(item: Item): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) => {
    const formatters = selectFormatters(getState());
    const message = i18n.t('itemDetail.reminderMessage.text', {
      subject: formatSubject(item, formatters),
      dueSentence: formatDueSentence(item.dueOn, selectToday(getState()), formatters),
    });
    return services.shareService.shareText(message);
  };
}

function formatSubject(item: Item, formatters: Formatters): string {
  const title = formatters.formatItemTitle(item);
  const date = formatters.formatDate(item.borrowedOn);
  if (!isMoneyItem(item)) {
    const quantity = formatTitleSuffix(item);
    const key = quantity === '' ? 'singleUnit' : 'severalUnits';
    return i18n.t(`itemDetail.reminderMessage.${key}`, { title, quantity, date });
  }
  const original = formatters.formatAmount(getOriginalQuantity(item), item.currency);
  const key = item.partialReturns.length === 0 ? 'amount' : 'remainingAmount';
  return i18n.t(`itemDetail.reminderMessage.${key}`, { title, original, date });
}

function formatDueSentence(
  dueOn: CalendarDate | null,
  today: CalendarDate,
  formatters: Formatters,
): string {
  if (dueOn === null) {
    return i18n.t('itemDetail.reminderMessage.due.none');
  }
  return i18n.t(`itemDetail.reminderMessage.due.${getDueState(dueOn, today).kind}`, {
    date: formatters.formatDateWithWeekday(dueOn),
  });
}
