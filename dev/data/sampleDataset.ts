import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { Dataset } from '@/domain/dataset';

import {
  createItemFromTemplate,
  getStartOfDayTimestamp,
  type ItemTemplate,
  SEEDED_SETTINGS,
} from './itemTemplate';

const PEOPLE = [
  { id: 'maria', displayName: 'Maria Lopez', contactId: 'contact-maria' },
  { id: 'james', displayName: 'James Carter', contactId: 'contact-james' },
  { id: 'priya', displayName: 'Priya Patel', contactId: 'contact-priya' },
  { id: 'daniel', displayName: 'Daniel Kim', contactId: 'contact-daniel' },
  { id: 'sofia', displayName: 'Sofia Rossi', contactId: 'contact-sofia' },
  { id: 'noor', displayName: 'Noor', contactId: null },
];

const TEMPLATES_BY_ITEM_ID: Record<string, ItemTemplate> = {
  drill: {
    title: 'Cordless drill',
    category: 'tools',
    direction: 'lent',
    personId: 'maria',
    note: 'With the charger and the case of bits.',
    borrowedOffset: -19,
    dueOffset: -5,
  },
  novel: {
    title: 'Piranesi',
    category: 'books',
    direction: 'borrowed',
    personId: 'priya',
    borrowedOffset: -22,
    dueOffset: -1,
  },
  taxi: {
    amountMinor: 2000,
    category: 'money',
    direction: 'borrowed',
    personId: 'maria',
    note: 'Taxi home',
    borrowedOffset: -3,
    dueOffset: 0,
  },
  chairs: {
    title: 'Folding chairs',
    quantity: 5,
    category: 'home',
    direction: 'lent',
    personId: 'james',
    note: 'For the housewarming party. One has a loose back leg.',
    borrowedOffset: -7,
    dueOffset: 3,
    partialReturn: { quantity: 3, returnedOffset: -2 },
  },
  concert: {
    amountMinor: 6000,
    category: 'money',
    direction: 'lent',
    personId: 'maria',
    note: 'Concert',
    borrowedOffset: -6,
    dueOffset: 8,
    reminderKind: 'day3',
  },
  projector: {
    title: 'Projector',
    category: 'electronics',
    direction: 'borrowed',
    personId: 'daniel',
    borrowedOffset: -9,
    dueOffset: 12,
    reminderKind: 'day0',
  },
  dinner: {
    amountMinor: 3550,
    currency: 'EUR',
    category: 'money',
    direction: 'lent',
    personId: 'sofia',
    note: 'Dinner in Rome',
    borrowedOffset: -12,
    dueOffset: 18,
  },
  controllers: {
    title: 'Controllers',
    quantity: 2,
    category: 'games',
    direction: 'lent',
    personId: 'daniel',
    borrowedOffset: -10,
    dueOffset: 25,
    reminderKind: 'day7',
  },
  tent: {
    title: 'Tent',
    category: 'sports',
    direction: 'lent',
    personId: 'sofia',
    borrowedOffset: -30,
  },
  jacket: {
    title: 'Rain jacket',
    category: 'clothing',
    direction: 'lent',
    personId: 'noor',
    borrowedOffset: -28,
    dueOffset: -14,
    returnedOffset: -16,
  },
  rack: {
    title: 'Bike rack',
    category: 'transport',
    direction: 'borrowed',
    personId: 'maria',
    borrowedOffset: -63,
    dueOffset: -56,
    returnedOffset: -56,
  },
};

/** Returns invented records whose dates are relative to `now`. One of them is always in euros. */
export function createSampleDataset(
  now: Date,
  currency: string,
  photoUrisByItemId: Record<string, string>,
): Dataset {
  const today = toCalendarDate(now);
  const createdAt = getStartOfDayTimestamp(addDays(today, -90));

  return {
    items: Object.entries(TEMPLATES_BY_ITEM_ID).map(([id, template]) =>
      createItemFromTemplate(
        { ...template, photoUri: photoUrisByItemId[id] },
        { id, today, currency },
      ),
    ),
    people: PEOPLE.map((person) => ({ ...person, phoneSuffix: null, createdAt })),
    settings: SEEDED_SETTINGS,
  };
}
