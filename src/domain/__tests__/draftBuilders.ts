import { buildPerson, buildSettings } from '@test/builders';

import type { Item } from '../item';
import {
  createEditDraft,
  createEmptyDraft,
  type DraftContext,
  type DraftDefaults,
  type ItemDraft,
} from '../itemDraft';

export const NOW = new Date(2027, 0, 7, 12, 0);
export const SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };
export const DEFAULTS: DraftDefaults = {
  today: '2027-01-07',
  currency: 'USD',
  separators: SEPARATORS,
};

/** Returns a valid draft of a new item, unless `overrides` invalidates it. */
export function buildDraft(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    ...createEmptyDraft(DEFAULTS),
    title: 'Drill',
    category: 'tools',
    personId: 'person-1',
    ...overrides,
  };
}

export function buildEditDraft(item: Item, edits: Partial<ItemDraft> = {}): ItemDraft {
  return { ...createEditDraft(item, DEFAULTS), ...edits };
}

export function buildContext(overrides: Partial<DraftContext> = {}): DraftContext {
  return {
    storedItem: undefined,
    peopleById: new Map([['person-1', buildPerson()]]),
    settings: buildSettings(),
    separators: SEPARATORS,
    now: NOW,
    ...overrides,
  };
}
