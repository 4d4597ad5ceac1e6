import { screen } from '@testing-library/react-native';

import type { User } from '@test/asyncUpdates';
import { buildDataset, buildPerson } from '@test/builders';
import { pressButton, pressRadio, pressTab } from '@test/interactions';
import { readStoredDataset, renderApp } from '@test/renderApp';

import { renderAddForm, renderValidForm } from './formFlows';

async function pickPerson(user: User, name: string): Promise<void> {
  await pressButton(user, 'Choose person');
  await pressButton(user, name);
}

test('chips show the last initial where first names collide', async () => {
  const people = [buildPerson(), buildPerson({ id: 'person-2', displayName: 'Maria Weiss' })];
  const { user } = await renderAddForm({ dataset: buildDataset({ people }) });

  await pressRadio(user, 'Maria W.');

  expect(screen.getByText('Lent to · Maria Weiss')).toBeOnTheScreen();
});

describe('a person who is not among the recent ones', () => {
  const recentPeople = ['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'].map((name) =>
    buildPerson({ id: name, displayName: name, createdAt: '2027-01-06T12:00:00.000Z' }),
  );
  const dataset = buildDataset({ people: [...recentPeople, buildPerson()] });

  test('gets a selected chip from the picker', async () => {
    const { user } = await renderAddForm({ dataset, contacts: [] });

    await pickPerson(user, 'Maria Lopez');

    expect(screen.getByRole('radio', { name: 'Maria' })).toBeChecked();
  });

  test('gets a selected chip from Person detail', async () => {
    const { user } = await renderApp({ dataset });
    await pressTab(user, 'People');
    await pressButton(user, 'Maria Lopez');

    await pressButton(user, 'I borrowed');

    expect(screen.getByRole('radio', { name: 'Maria' })).toBeChecked();
  });
});

describe('a new person', () => {
  test('is not stored before Save', async () => {
    const { services, user } = await renderValidForm();

    await pickPerson(user, 'Anna Weiss');

    expect((await readStoredDataset(services)).people).toEqual([buildPerson()]);
  });

  test('is stored with the item', async () => {
    const { services, user } = await renderValidForm();
    await pickPerson(user, 'Anna Weiss');

    await pressButton(user, 'Save');

    const { items, people } = await readStoredDataset(services);
    expect(people[1]).toMatchObject({ id: items[0]?.personId, displayName: 'Anna Weiss' });
  });

  test('is not stored when another chip is selected afterwards', async () => {
    const { services, user } = await renderValidForm();
    await pickPerson(user, 'Anna Weiss');
    await pressRadio(user, 'Maria');

    await pressButton(user, 'Save');

    expect((await readStoredDataset(services)).people).toEqual([buildPerson()]);
  });
});
