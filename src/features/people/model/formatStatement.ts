import { computeBalances, getDebtor, type Balance } from '@/domain/balance';
import {
  DIRECTIONS,
  getOriginalQuantity,
  getOutstandingQuantity,
  isMoneyItem,
  type Item,
} from '@/domain/item';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

import { formatBulletList } from './formatBulletList';

// Android passes shared text in an intent, whose size is limited.
const MAX_ITEM_COUNT_PER_DIRECTION = 200;

/**
 * Lists the outstanding items for the other person to read. Notes and the saved name are omitted,
 * because the user wrote them in private.
 */
export function formatStatement(personItems: Item[], formatters: Formatters): string {
  const paragraphs: string[] = [i18n.t('people.statement.greeting')];
  for (const direction of DIRECTIONS) {
    const items = personItems.filter(
      (item) => item.status === 'outstanding' && item.direction === direction,
    );
    if (items.length > 0) {
      const list = formatBulletList(items, MAX_ITEM_COUNT_PER_DIRECTION, (item) =>
        formatItemLine(item, formatters),
      );
      paragraphs.push(`${i18n.t(`people.statement.${direction}`)}\n${list}`);
    }
  }
  const netLines = computeBalances(personItems).map((balance) =>
    formatNetLine(balance, formatters),
  );
  if (netLines.length > 0) {
    paragraphs.push(netLines.join('\n'));
  }
  return paragraphs.join('\n\n');
}

function formatItemLine(item: Item, formatters: Formatters): string {
  const values = {
    title: formatTitle(item, formatters),
    borrowedOn: formatters.formatDate(item.borrowedOn),
  };
  return item.dueOn === null
    ? i18n.t('people.statement.item', values)
    : i18n.t('people.statement.itemWithDueDate', {
        ...values,
        dueOn: formatters.formatDate(item.dueOn),
      });
}

function formatTitle(item: Item, formatters: Formatters): string {
  const title = formatters.formatItemTitle(item);
  if (item.partialReturns.length === 0) {
    return item.quantity === 1
      ? title
      : i18n.t('people.statement.quantity', { title, quantity: item.quantity });
  }
  if (isMoneyItem(item)) {
    const original = formatters.formatAmount(getOriginalQuantity(item), item.currency);
    return i18n.t('people.statement.partialAmount', { remainder: title, original });
  }
  return i18n.t('people.statement.partialQuantity', {
    title,
    remainder: getOutstandingQuantity(item),
    original: item.quantity,
  });
}

function formatNetLine(balance: Balance, formatters: Formatters): string {
  return i18n.t(`people.statement.debtor.${getDebtor(balance)}`, {
    amount: formatters.formatAmount(Math.abs(balance.netMinor), balance.currency),
    currency: balance.currency,
  });
}
