import { parseAmount, type NumberSeparators } from './amount';
import { parseWholeNumber } from './digits';
import { resolveReminderAt } from './draftReminder';
import type { Item } from './item';
import type { DraftContext, ItemDraft } from './itemDraft';
import { normalizeMultiline, normalizeSingleLine } from './text';

/**
 * Returns the item to store for a valid `draft` whose photo is already stored. An edited item keeps
 * the fields that the form does not show, such as its status and its returns.
 */
export function convertDraftToItem(draft: ItemDraft, id: string, context: DraftContext): Item {
  const { category, personId } = draft;
  if (category === null || personId === null) {
    throw new Error('draft.category and draft.personId must not be null');
  }
  const timestamp = context.now.toISOString();
  return {
    status: 'outstanding',
    returnedOn: null,
    partialReturns: [],
    notificationId: null,
    createdAt: timestamp,
    ...context.storedItem,
    ...(category === 'money'
      ? parseMoneyFields(draft, context.separators)
      : parseNonMoneyFields(draft)),
    id,
    direction: draft.direction,
    category,
    currency: draft.currency,
    note: normalizeMultiline(draft.note),
    photoUri: draft.photoUri,
    personId,
    borrowedOn: draft.borrowedOn,
    dueOn: draft.dueOn,
    reminderKind: draft.dueOn === null ? 'none' : draft.reminderKind,
    reminderAt: resolveReminderAt(draft, context),
    updatedAt: timestamp,
  };
}

type CategoryFields = Pick<Item, 'title' | 'quantity' | 'amountMinor'>;

function parseMoneyFields(draft: ItemDraft, separators: NumberSeparators): CategoryFields {
  const amount = parseAmount(draft.amountText, separators);
  if (!amount.isValid) {
    throw new Error(`draft.amountText is invalid: ${amount.error}`);
  }
  return { title: '', quantity: 1, amountMinor: amount.amountMinor };
}

function parseNonMoneyFields(draft: ItemDraft): CategoryFields {
  const quantity = parseWholeNumber(draft.quantityText);
  if (quantity === null) {
    throw new Error('draft.quantityText is not a whole number');
  }
  return { title: normalizeSingleLine(draft.title), quantity, amountMinor: null };
}
