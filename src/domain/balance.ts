import { getOutstandingQuantity, isMoneyItem, type Item } from './item';

/** The outstanding money between the user and one person, in one currency. */
export interface Balance {
  currency: string;
  /** Lent minus borrowed, in hundredths. */
  netMinor: number;
  items: Item[];
}

/** Returns one balance for each currency with an outstanding item, ordered by currency code. */
export function computeBalances(personItems: Item[]): Balance[] {
  const moneyItems = personItems.filter(
    (item) => item.status === 'outstanding' && isMoneyItem(item),
  );
  const currencies = [...new Set(moneyItems.map((item) => item.currency))].sort();
  return currencies.map((currency) => {
    const items = moneyItems.filter((item) => item.currency === currency);
    const netMinor = items.reduce((sum, item) => sum + getSignedAmount(item), 0);
    return { currency, netMinor, items };
  });
}

function getSignedAmount(item: Item): number {
  return item.direction === 'lent' ? getOutstandingQuantity(item) : -getOutstandingQuantity(item);
}

export function getDebtor({ netMinor }: Balance): 'person' | 'user' | 'none' {
  if (netMinor === 0) {
    return 'none';
  }
  return netMinor > 0 ? 'person' : 'user';
}
