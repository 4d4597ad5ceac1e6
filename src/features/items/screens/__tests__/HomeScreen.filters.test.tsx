import { screen } from '@testing-library/react-native';

import type { User } from '@test/asyncUpdates';
import { buildDataset, buildItem, buildMoneyItem, buildPerson } from '@test/builders';
import { enterText, pressButton, pressRadio } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import {
  enterSearchText,
  LEFT_SWIPE,
  listRowTitles,
  pickStatusFilter,
  renderHome,
  swipeRow,
} from './homeFlows';

const returnedTent = buildItem({
  id: 'item-4',
  title: 'Tent',
  status: 'returned',
  returnedOn: '2027-01-05',
});
const items = [
  buildItem({ id: 'item-1', title: 'Drill', dueOn: '2027-01-10' }),
  buildItem({ id: 'item-2', title: 'Saw', dueOn: '2027-01-11' }),
  buildItem({ id: 'item-3', title: 'Novel', dueOn: '2027-01-12', direction: 'borrowed' }),
  returnedTent,
];

async function addLentLadder(user: User): Promise<void> {
  await pressButton(user, /^Add( item)?$/);
  await pressRadio(user, 'I lent');
  await enterText('Title', 'Ladder');
  await pressRadio(user, 'Maria');
  await pressButton(user, 'Save');
}

describe('filters', () => {
  test('the default shows the outstanding items of both directions', async () => {
    await renderHome(items);

    expect(listRowTitles()).toEqual(['Drill', 'Saw', 'Novel']);
  });

  test('acceptance check 10: of 2 lent items and 1 borrowed, Borrowed shows 1 row', async () => {
    const { user } = await renderHome(items);

    await pressRadio(user, 'Borrowed');

    expect(listRowTitles()).toEqual(['Novel']);
  });

  test.each([
    ['Returned', ['Tent']],
    ['All', ['Drill', 'Saw', 'Novel', 'Tent']],
  ])('the status %s shows %j', async (status, expectedTitles) => {
    const { user } = await renderHome(items);

    await pickStatusFilter(user, status);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['Lent out 2 items', ['Drill', 'Saw']],
    ['Borrowed 1 item', ['Novel']],
  ])('the summary tile "%s" shows the items that it counts', async (name, expectedTitles) => {
    const { user } = await renderHome(items);
    await pickStatusFilter(user, 'Returned');

    await pressButton(user, name);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('Add starts in the filtered direction', async () => {
    const { user } = await renderHome(items);
    await pressRadio(user, 'Borrowed');

    await pressButton(user, 'Add item');

    expect(screen.getByRole('radio', { name: 'I borrowed' })).toBeChecked();
  });

  test('a filter without matches shows "Nothing here."', async () => {
    await renderHome([returnedTent]);

    expect(screen.getByRole('heading', { name: 'Nothing here.' })).toBeVisible();
  });

  test.each([
    ['No record matches these filters.', buildItem()],
    ['Everything has been returned.', returnedTent],
  ])('an empty list gives the reason "%s"', async (expectedMessage, lentItem) => {
    const { user } = await renderHome([lentItem]);

    await pressRadio(user, 'Borrowed');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('"Show all records" clears both filters', async () => {
    const { user } = await renderHome([returnedTent]);
    await pressRadio(user, 'Borrowed');

    await pressButton(user, 'Show all records');

    expect(listRowTitles()).toEqual(['Tent']);
  });

  test('filters set before the last item was deleted do not hide the next item', async () => {
    const { user } = await renderHome([returnedTent]);
    await pickStatusFilter(user, 'Returned');
    await enterSearchText(user, 'tent');
    await swipeRow('Tent', LEFT_SWIPE);
    await pressButton(user, 'Delete');

    await addLentLadder(user);

    expect(listRowTitles()).toEqual(['Ladder']);
  });
});

describe('search', () => {
  test.each([
    ['title', 'DRI', 'Drill'],
    ['person, without the accent', 'emile', '$12.50'],
    ['note', 'battery', 'Drill'],
    ['amount', '12.5', '$12.50'],
  ])('matches the %s', async (_field, searchText, expectedTitle) => {
    const dataset = buildDataset({
      people: [buildPerson(), buildPerson({ id: 'person-2', displayName: 'Émile' })],
      items: [
        buildItem({ note: 'Spare battery' }),
        buildMoneyItem({ id: 'item-2', personId: 'person-2', amountMinor: 1250 }),
      ],
    });
    const { user } = await renderApp({ dataset });

    await enterSearchText(user, searchText);

    expect(listRowTitles()).toEqual([expectedTitle]);
  });

  test.each([
    ['kayak', 'No title, person, note or amount matches your search.'],
    ['tent', '1 record matches under other filters.'],
  ])('for "%s" says "%s"', async (searchText, expectedMessage) => {
    const { user } = await renderHome(items);

    await enterSearchText(user, searchText);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('"Show it" shows the match that the filters hide', async () => {
    const { user } = await renderHome(items);
    await enterSearchText(user, 'tent');

    await pressButton(user, 'Show it');

    expect(listRowTitles()).toEqual(['Tent']);
  });

  test('Close clears the search text', async () => {
    const { user } = await renderHome(items);
    await enterSearchText(user, 'saw');

    await pressButton(user, 'Close');

    expect(listRowTitles()).toEqual(['Drill', 'Saw', 'Novel']);
  });
});

describe('the notice after Save', () => {
  test.each([
    ['Lent', 'Saved Ladder'],
    ['Borrowed', 'Saved Ladder. The filter on Home hides it.'],
  ])('for a lent item under the %s filter reads "%s"', async (direction, expectedMessage) => {
    const { user } = await renderHome(items);
    await pressRadio(user, direction);

    await addLentLadder(user);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('"Show" clears the filter and the search that hide the item', async () => {
    const { user } = await renderHome(items);
    await pressRadio(user, 'Borrowed');
    await enterSearchText(user, 'novel');
    await addLentLadder(user);

    await pressButton(user, 'Show');

    expect(listRowTitles()).toEqual(['Drill', 'Saw', 'Novel', 'Ladder']);
  });
});
