import type { Item } from '@/domain/item';
import type { AppStore } from '@/store/createAppStore';
import { recordsUpserted, settingsUpdated } from '@/store/datasetSlice';
import { homeFilterChanged } from '@/store/homeFilterSlice';
import { buildDataset, buildItem, buildItemWithReminder, buildPerson } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import { selectHasReminders, selectSearchMatches, selectVisibleItems } from '../homeSelectors';

const lentDrill = buildItem({ id: 'item-1', title: 'Drill' });
const borrowedDrill = buildItem({ id: 'item-2', title: 'Drill', direction: 'borrowed' });
const lentSaw = buildItem({ id: 'item-3', title: 'Saw' });

async function createStoreWithItems(items: Item[]): Promise<AppStore> {
  return (await createTestStore({ dataset: buildDataset({ items }) })).store;
}

test('selectSearchMatches ignores the filters', async () => {
  const store = await createStoreWithItems([lentDrill, borrowedDrill, lentSaw]);

  store.dispatch(homeFilterChanged({ direction: 'lent', status: 'returned', searchText: 'drill' }));

  expect(selectSearchMatches(store.getState())).toEqual([lentDrill, borrowedDrill]);
});

test('selectSearchMatches matches the new name of a renamed person', async () => {
  const store = await createStoreWithItems([lentDrill]);
  store.dispatch(homeFilterChanged({ searchText: 'noor' }));
  // Fills the search key cache with the previous name.
  selectSearchMatches(store.getState());

  store.dispatch(recordsUpserted({ people: [buildPerson({ displayName: 'Noor' })] }));

  expect(selectSearchMatches(store.getState())).toEqual([lentDrill]);
});

test('selectVisibleItems applies the search and the filters', async () => {
  const store = await createStoreWithItems([lentDrill, borrowedDrill, lentSaw]);

  store.dispatch(homeFilterChanged({ direction: 'lent', searchText: 'drill' }));

  expect(selectVisibleItems(store.getState())).toEqual([lentDrill]);
});

test('selectVisibleItems returns the same array after an unrelated change', async () => {
  const store = await createStoreWithItems([lentDrill]);
  const initialItems = selectVisibleItems(store.getState());

  store.dispatch(settingsUpdated({ appearance: 'dark' }));

  expect(selectVisibleItems(store.getState())).toBe(initialItems);
});

test.each([
  ['an outstanding item with a reminder', true, buildItemWithReminder('2027-01-10T09:00')],
  ['an item without a reminder', false, buildItem({ dueOn: '2027-01-10' })],
  [
    'a returned item',
    false,
    buildItemWithReminder('2027-01-10T09:00', { status: 'returned', returnedOn: '2027-01-05' }),
  ],
])('selectHasReminders for %s returns %s', async (_description, expected, item) => {
  const store = await createStoreWithItems([item]);

  expect(selectHasReminders(store.getState())).toBe(expected);
});
