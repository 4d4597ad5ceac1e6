import { addDays } from '@/domain/calendarDate';
import type { Contact } from '@/domain/contact';
import type { Dataset } from '@/domain/dataset';
import type { Item } from '@/domain/item';
import type { Person } from '@/domain/person';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { foldText } from '@/domain/text';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'item-1',
    direction: 'lent',
    category: 'tools',
    title: 'Drill',
    quantity: 1,
    amountMinor: null,
    currency: 'USD',
    note: '',
    photoUri: null,
    personId: 'person-1',
    borrowedOn: '2027-01-01',
    dueOn: null,
    reminderKind: 'none',
    reminderAt: null,
    notificationId: null,
    status: 'outstanding',
    returnedOn: null,
    partialReturns: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMoneyItem(overrides: Partial<Item> = {}): Item {
  return buildItem({ category: 'money', title: '', amountMinor: 2000, ...overrides });
}

/** `localTime` is `YYYY-MM-DDTHH:mm` in the current time zone. The item is due on that day. */
export function buildItemWithReminder(localTime: string, overrides: Partial<Item> = {}): Item {
  return buildItem({
    dueOn: localTime.slice(0, 10),
    reminderKind: 'day0',
    reminderAt: new Date(localTime).toISOString(),
    ...overrides,
  });
}

/** Returns `item-1`, `item-2` and so on, with reminders at 09:00 daily from 1 February 2027. */
export function buildItemsWithDailyReminders(itemCount: number): Item[] {
  return Array.from({ length: itemCount }, (_value, index) =>
    buildItemWithReminder(`${addDays('2027-02-01', index)}T09:00`, { id: `item-${index + 1}` }),
  );
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: 'person-1',
    displayName: 'Maria Lopez',
    contactId: null,
    phoneSuffix: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

/** Includes the person that `buildItem` refers to, unless `overrides.people` replaces it. */
export function buildDataset(overrides: Partial<Dataset> = {}): Dataset {
  return { items: [], people: [buildPerson()], settings: buildSettings(), ...overrides };
}

export function buildContact(overrides: Partial<Omit<Contact, 'nameKey'>> = {}): Contact {
  const contact = { id: 'contact-1', displayName: 'Maria Lopez', phoneNumber: null, ...overrides };
  return { ...contact, nameKey: foldText(contact.displayName) };
}
