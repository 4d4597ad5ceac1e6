import type { Dataset } from '@/domain/dataset';
import {
  isMoneyItem,
  type Item,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_TITLE_LENGTH,
} from '@/domain/item';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/person';

const MAX_AMOUNT_MINOR = 100_000_000;
const ADDITIONAL_CURRENCIES = ['EUR', 'GBP', 'INR'];
const NAME_PADDING = ' Montgomery Alexandrova Fitzwilliam Fuente de Valderrama';
const TEXT_PADDING = ' with the original packaging, the instructions and every accessory';

/** Returns `sample` with every text, quantity and amount at its limit, in four currencies. */
export function createExtremeDataset(sample: Dataset): Dataset {
  const items = sample.items.map(maximizeItem);
  const moneyItem = items.find(isMoneyItem);
  if (moneyItem === undefined) {
    throw new Error('sample.items contains no money item');
  }
  const foreignCurrencyItems = ADDITIONAL_CURRENCIES.map((currency) => ({
    ...moneyItem,
    id: `${moneyItem.id}-${currency}`,
    currency,
  }));

  return {
    ...sample,
    items: [...items, ...foreignCurrencyItems],
    people: sample.people.map((person) => ({
      ...person,
      displayName: person.displayName.padEnd(MAX_DISPLAY_NAME_LENGTH, NAME_PADDING),
    })),
  };
}

function maximizeItem(item: Item): Item {
  const note = item.note && item.note.padEnd(MAX_NOTE_LENGTH, TEXT_PADDING);
  if (isMoneyItem(item)) {
    return { ...item, note, amountMinor: MAX_AMOUNT_MINOR };
  }
  const title = item.title.padEnd(MAX_TITLE_LENGTH, TEXT_PADDING);
  return { ...item, note, title, quantity: MAX_QUANTITY };
}
