import { screen } from '@testing-library/react-native';

import { buildDataset, buildItem, buildPerson } from '@test/builders';
import { enterText, pressBackdrop, pressButton } from '@test/interactions';
import { readStoredDataset, type RenderedApp } from '@test/renderApp';

import { listRowNames, pressMenuOption, renderPersonDetail } from './peopleFlows';

const sam = buildPerson({ id: 'sam', displayName: 'Sam' });
const maria = buildPerson({ id: 'maria', displayName: 'Maria Lopez', contactId: 'contact-maria' });
const manualAnna = buildPerson({ id: 'anna', displayName: 'anna weiss' });
const dataset = buildDataset({
  people: [sam, maria, manualAnna],
  items: [
    buildItem({ id: 'item-1', title: 'Tent', personId: 'sam' }),
    buildItem({ id: 'item-2', title: 'Ladder', personId: 'sam' }),
    buildItem({ id: 'item-3', title: 'Drill', personId: 'maria' }),
  ],
});

async function renderMenuOption(name: string): Promise<RenderedApp> {
  const app = await renderPersonDetail('Sam', { dataset });
  await pressMenuOption(app.user, name);
  return app;
}

function expectPersonDetail(name: string, itemCount: number): void {
  expect(screen.getByRole('heading', { name })).toBeVisible();
  expect(screen.queryAllByTestId('item-row')).toHaveLength(itemCount);
}

test.each(['Rename', 'Link to a contact'])('a linked person has no "%s" option', async (name) => {
  const { user } = await renderPersonDetail('Maria Lopez', { dataset });

  await pressButton(user, 'More');

  expect(screen.queryByRole('button', { name })).toBeNull();
});

describe('Rename', () => {
  async function renderRename(name: string): Promise<RenderedApp> {
    const app = await renderMenuOption('Rename');
    await enterText('Name', name);
    await pressButton(app.user, 'Save');
    return app;
  }

  test('stores the normalized name', async () => {
    const { services } = await renderRename(' Sam   Reed ');

    const { people } = await readStoredDataset(services);
    expect(people).toContainEqual({ ...sam, displayName: 'Sam Reed' });
  });

  test.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(61), 'A name can be at most 60 characters.'],
  ])('refuses %j', async (name, expectedError) => {
    await renderRename(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('to a saved name merges the two when they are the same person', async () => {
    const { user } = await renderRename('maria lopez');

    await pressButton(user, 'Same person');
    await pressButton(user, 'Merge');

    expectPersonDetail('Maria Lopez', 3);
  });

  test('to a saved name keeps both when they are different people', async () => {
    const { user } = await renderRename('Maria Lopez');

    await pressButton(user, 'Someone else');

    expectPersonDetail('Maria Lopez', 2);
  });

  test('to a saved name changes nothing when the question is dismissed', async () => {
    const { user } = await renderRename('Maria Lopez');

    await pressBackdrop(user);

    expectPersonDetail('Sam', 2);
  });
});

describe('Link to a contact', () => {
  test('copies the id, the name and the phone suffix of a namesake', async () => {
    const { services, user } = await renderMenuOption('Link to a contact');

    await pressButton(user, 'Ben Foster, 555-0177');

    const { people } = await readStoredDataset(services);
    expect(people).toContainEqual({
      ...sam,
      displayName: 'Ben Foster',
      contactId: 'contact-ben-2',
      phoneSuffix: '0177',
    });
  });

  test('returns to the person', async () => {
    const { user } = await renderMenuOption('Link to a contact');

    await pressButton(user, 'Carla Mendes');

    expectPersonDetail('Carla Mendes', 2);
  });

  test('merges into the person who is already linked to that contact', async () => {
    const { user } = await renderMenuOption('Link to a contact');

    await pressButton(user, 'Maria Lopez');
    await pressButton(user, 'Merge');

    expectPersonDetail('Maria Lopez', 3);
  });

  test('links a manual person of that name who is confirmed as the same person', async () => {
    const { services, user } = await renderMenuOption('Link to a contact');

    await pressButton(user, 'Anna Weiss');
    await pressButton(user, 'Same person');
    await pressButton(user, 'Merge');

    const { people } = await readStoredDataset(services);
    expect(people).toEqual([
      maria,
      { ...manualAnna, displayName: 'Anna Weiss', contactId: 'contact-anna' },
    ]);
  });

  test('offers Open Settings without permission', async () => {
    const { user } = await renderPersonDetail('Sam', {
      dataset,
      permissionAnswers: { contacts: 'denied' },
    });

    await pressMenuOption(user, 'Link to a contact');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});

describe('Merge into…', () => {
  test('lists everyone else', async () => {
    await renderMenuOption('Merge into…');

    expect(listRowNames()).toEqual(['anna weiss', 'Maria Lopez, 1 outstanding']);
  });

  test('says what will move before it merges', async () => {
    const { user } = await renderMenuOption('Merge into…');

    await pressButton(user, 'Maria Lopez');

    expect(
      screen.getByText(
        "2 records will move to “Maria Lopez”, and “Sam” will be removed. This can't be undone.",
      ),
    ).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const { services, user } = await renderMenuOption('Merge into…');

    await pressButton(user, 'Maria Lopez');
    await pressButton(user, 'Cancel');

    expect(await readStoredDataset(services)).toEqual(dataset);
  });

  test('shows the target with the items of both', async () => {
    const { user } = await renderMenuOption('Merge into…');

    await pressButton(user, 'Maria Lopez');
    await pressButton(user, 'Merge');

    expectPersonDetail('Maria Lopez', 3);
  });

  test('closes an earlier screen of the merged person on the way back', async () => {
    const { user } = await renderPersonDetail('Sam', { dataset });
    await pressButton(user, /^Tent/);
    await pressButton(user, /Sam/);
    await pressMenuOption(user, 'Merge into…');
    await pressButton(user, 'Maria Lopez');
    await pressButton(user, 'Merge');

    await pressButton(user, 'Back');
    await pressButton(user, 'Back');

    expect(screen.getByRole('heading', { name: 'People' })).toBeVisible();
  });
});
