import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { Dataset } from '@/domain/dataset';
import { CATEGORIES, compareItemsByDueDate, type Category } from '@/domain/item';
import type { Person } from '@/domain/person';
import { planReminders } from '@/domain/reminderPlan';

import { generateContacts } from './generateContacts';
import {
  createItemFromTemplate,
  getStartOfDayTimestamp,
  type ItemTemplate,
  SEEDED_SETTINGS,
} from './itemTemplate';
import { createRandom, type Random } from './random';

const ITEMS_PER_PERSON = 20;
const MAX_DEFAULT_PEOPLE_COUNT = 500;
const HISTORY_DAY_COUNT = 730;
const MAX_LOAN_DAY_COUNT = 90;
const FOREIGN_CURRENCIES = ['EUR', 'GBP', 'JPY'];
const GENERATED_REMINDER_KINDS = ['none', 'day0', 'day1', 'day1', 'day3', 'day7'] as const;

const TITLES_BY_CATEGORY: Record<Exclude<Category, 'money'>, string[]> = {
  clothing: ['Rain jacket', 'Wool scarf', 'Navy suit', 'Hiking boots', 'Evening dress', 'Gloves'],
  electronics: ['USB-C charger', 'Projector', 'Headphones', 'Camera lens', 'Power bank', 'Speaker'],
  books: ['Piranesi', 'Les Misérables', 'Middlemarch', 'Dune', 'Around the World in Eighty Days'],
  tools: ['Cordless drill', 'Ladder', 'Socket set', 'Jigsaw', 'Pressure washer', 'Clamps'],
  sports: ['Tent', 'Tennis racket', 'Yoga mat', 'Sleeping bag', 'Climbing rope', 'Snowboard'],
  games: ['Controllers', 'Chess set', '1000-piece puzzle', 'Poker chips', 'Mahjong set 麻將'],
  transport: ['Bike rack', 'Scooter', 'Roof box', 'Child car seat', 'Jump leads', 'Helmet'],
  home: ['Folding chairs', 'Air mattress', 'Stand mixer', 'Crêpe pan', 'Spare keys', 'Suitcase'],
};
const NOTES = [
  'For the weekend',
  'Birthday party 🎉',
  'Needed for the move',
  'No hurry, but before the summer holidays',
  'Bring it to the office.\nFriday is best.',
];

type ItemContent = Pick<
  ItemTemplate,
  'category' | 'title' | 'quantity' | 'amountMinor' | 'currency'
>;
type ItemOffsets = Pick<ItemTemplate, 'borrowedOffset' | 'dueOffset' | 'returnedOffset'>;

function generateContent(random: Random): ItemContent {
  const category = random.getBoolean(0.15) ? 'money' : random.pickElement(CATEGORIES);
  if (category === 'money') {
    return random.getBoolean(0.1)
      ? {
          category,
          amountMinor: random.getInteger(5, 500) * 100,
          currency: random.pickElement(FOREIGN_CURRENCIES),
        }
      : { category, amountMinor: random.getInteger(4, 800) * 25 };
  }
  return {
    category,
    title: random.pickElement(TITLES_BY_CATEGORY[category]),
    quantity: random.getBoolean(0.15) ? random.getInteger(2, 12) : 1,
  };
}

function generateOffsets(random: Random): ItemOffsets {
  const isReturned = random.getBoolean(0.35);
  const borrowedOffset = random.getInteger(isReturned ? -HISTORY_DAY_COUNT : -30, 0);
  const getLaterOffset = (): number => borrowedOffset + random.getInteger(0, MAX_LOAN_DAY_COUNT);
  return {
    borrowedOffset,
    dueOffset: random.getBoolean(0.85) ? getLaterOffset() : undefined,
    returnedOffset: isReturned ? Math.min(getLaterOffset(), 0) : undefined,
  };
}

function generateTemplate(random: Random, people: Person[]): ItemTemplate {
  const content = generateContent(random);
  const offsets = generateOffsets(random);
  const halfQuantity = Math.floor((content.amountMinor ?? content.quantity ?? 1) / 2);
  const hasPartialReturn = halfQuantity > 0 && random.getBoolean(0.2);

  return {
    ...content,
    ...offsets,
    direction: random.getBoolean(0.6) ? 'lent' : 'borrowed',
    personId: random.pickElement(people).id,
    note: random.getBoolean(0.4) ? random.pickElement(NOTES) : '',
    reminderKind: random.pickElement(GENERATED_REMINDER_KINDS),
    partialReturn: hasPartialReturn
      ? {
          quantity: halfQuantity,
          returnedOffset: random.getInteger(offsets.borrowedOffset, offsets.returnedOffset ?? 0),
        }
      : undefined,
  };
}

interface DatasetOptions {
  itemCount: number;
  seed: number;
  now: Date;
  /** Defaults to one person for 20 items, up to 500. */
  peopleCount?: number;
  currency?: string;
}

/** Deterministic. The people are the first entries of `generateContacts` for the same `seed`. */
export function generateDataset({
  itemCount,
  seed,
  now,
  peopleCount = Math.min(Math.ceil(itemCount / ITEMS_PER_PERSON), MAX_DEFAULT_PEOPLE_COUNT),
  currency = 'USD',
}: DatasetOptions): Dataset {
  const random = createRandom(seed);
  const today = toCalendarDate(now);
  const createdAt = getStartOfDayTimestamp(addDays(today, -HISTORY_DAY_COUNT));
  const people = generateContacts(peopleCount, seed).map((contact) => ({
    id: random.createUuid(),
    displayName: contact.fullName,
    contactId: contact.id,
    phoneSuffix: null,
    createdAt,
  }));
  const items = Array.from({ length: itemCount }, () =>
    createItemFromTemplate(generateTemplate(random, people), {
      id: random.createUuid(),
      today,
      currency,
    }),
  ).sort(compareItemsByDueDate);
  // As in storage that the app wrote. Without the ids, every launch would rewrite the items.
  for (const { item, notificationId } of planReminders(items, SEEDED_SETTINGS, now)) {
    item.notificationId = notificationId;
  }

  return { items, people, settings: SEEDED_SETTINGS };
}
