import { buildDataset, buildItem } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import { markItemsReturned, reopenItems, updateItems } from '../itemThunks';
import { selectItemById, selectItems } from '../selectors';

const NOW = new Date('2027-05-12T10:00:00Z');

test('markItemsReturned sets returnedOn to today', async () => {
  const dataset = buildDataset({ items: [buildItem()] });
  const { store } = await createTestStore({ dataset, now: NOW });

  store.dispatch(markItemsReturned(['item-1']));

  expect(selectItems(store.getState())).toMatchObject([
    { status: 'returned', returnedOn: '2027-05-12' },
  ]);
});

test('reopenItems clears returnedOn', async () => {
  const items = [buildItem({ status: 'returned', returnedOn: '2027-01-05' })];
  const { store } = await createTestStore({ dataset: buildDataset({ items }) });

  store.dispatch(reopenItems(['item-1']));

  expect(selectItems(store.getState())).toMatchObject([
    { status: 'outstanding', returnedOn: null },
  ]);
});

describe('updateItems', () => {
  const items = [
    buildItem({ id: 'first', dueOn: '2027-06-01' }),
    buildItem({ id: 'second', dueOn: '2027-06-02' }),
  ];

  test('sets updatedAt to the current time', async () => {
    const { store } = await createTestStore({ dataset: buildDataset({ items }), now: NOW });

    store.dispatch(updateItems(['first'], (item) => item));

    expect(selectItemById(store.getState(), 'first')?.updatedAt).toBe('2027-05-12T10:00:00.000Z');
  });

  test('keeps the identity of every other item', async () => {
    const { store } = await createTestStore({ dataset: buildDataset({ items }) });
    const secondItem = selectItemById(store.getState(), 'second');

    store.dispatch(updateItems(['first'], (item) => item));

    expect(selectItemById(store.getState(), 'second')).toBe(secondItem);
  });

  test('keeps the items in due-date order', async () => {
    const { store } = await createTestStore({ dataset: buildDataset({ items }) });

    store.dispatch(updateItems(['first'], (item) => ({ ...item, dueOn: '2027-06-03' })));

    expect(selectItems(store.getState()).map((item) => item.id)).toEqual(['second', 'first']);
  });

  test('ignores an unknown id', async () => {
    const { store } = await createTestStore({ dataset: buildDataset({ items }) });

    store.dispatch(updateItems(['deleted'], (item) => ({ ...item, title: 'Saw' })));

    expect(selectItems(store.getState())).toEqual(items);
  });
});
