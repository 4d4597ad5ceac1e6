import { screen } from '@testing-library/react-native';

import { buildDataset, buildItem, buildMoneyItem, buildPerson } from '@test/builders';
import { enterText } from '@test/interactions';
import { advanceClockTo } from '@test/renderApp';

import { listRowNames, renderPeople } from './peopleFlows';

const people = ['Zoe', 'Émile', 'ana', 'Eva'].map((name) =>
  buildPerson({ id: name, displayName: name }),
);

function listPersonNames(): (string | undefined)[] {
  return listRowNames().map((rowName) => rowName.split(',')[0]);
}

test('People shows an empty state on a fresh install', async () => {
  await renderPeople();

  expect(screen.getByText('No people yet')).toBeVisible();
});

test('people are sorted by name without regard to case and accents', async () => {
  await renderPeople({ dataset: buildDataset({ people }) });

  expect(listPersonNames()).toEqual(['ana', 'Émile', 'Eva', 'Zoe']);
});

test('people with an overdue item come first, then those with an outstanding item', async () => {
  const items = [
    buildItem({ id: 'overdue', personId: 'Zoe', dueOn: '2027-01-06' }),
    buildItem({ id: 'outstanding', personId: 'Eva' }),
    buildItem({ id: 'returned', personId: 'Émile', dueOn: '2027-01-02', status: 'returned' }),
  ];

  await renderPeople({ dataset: buildDataset({ people, items }) });

  expect(listPersonNames()).toEqual(['Zoe', 'Eva', 'ana', 'Émile']);
});

test('a row counts every outstanding item and totals the money by direction and currency', async () => {
  const items = [
    buildItem({ id: 'chairs', quantity: 5 }),
    buildMoneyItem({ id: 'dollars', amountMinor: 6000 }),
    buildMoneyItem({ id: 'euros', amountMinor: 500, currency: 'EUR' }),
    buildMoneyItem({ id: 'debt', amountMinor: 2000, direction: 'borrowed' }),
  ];

  await renderPeople({ dataset: buildDataset({ items }) });

  expect(listRowNames()).toEqual([
    'Maria Lopez, 3 lent, 1 borrowed, Lent €5.00, Lent $60.00, Borrowed $20.00',
  ]);
});

test('a row gains its overdue count at midnight', async () => {
  const dataset = buildDataset({ items: [buildItem({ dueOn: '2027-01-07' })] });
  const { services } = await renderPeople({ dataset });

  await advanceClockTo(services, new Date(2027, 0, 8, 0, 1));

  expect(listRowNames()).toEqual(['Maria Lopez, 1 lent, 1 overdue']);
});

test('search ignores case and accents', async () => {
  await renderPeople({ dataset: buildDataset({ people }) });

  await enterText('Search people', 'emile');

  expect(listPersonNames()).toEqual(['Émile']);
});

test('a search without a match says so', async () => {
  await renderPeople({ dataset: buildDataset({ people }) });

  await enterText('Search people', 'Noor');

  expect(screen.getByText('No one by that name.')).toBeVisible();
});
