import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { runAndFlush } from '@test/asyncUpdates';
import { buildItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import { restartApp } from '@test/renderApp';

import {
  LEFT_SWIPE,
  listRowTitles,
  pickStatusFilter,
  renderHome,
  RIGHT_SWIPE,
  swipeRow,
} from './homeFlows';

const items = [
  buildItem({
    dueOn: '2027-01-10',
    reminderKind: 'day1',
    reminderAt: new Date(2027, 0, 9, 9, 0).toISOString(),
  }),
  buildItem({ id: 'item-2', title: 'Tent' }),
];

describe('a right swipe', () => {
  test('acceptance check 4: the item leaves the Outstanding filter', async () => {
    await renderHome(items);

    await swipeRow('Drill', RIGHT_SWIPE);

    expect(listRowTitles()).toEqual(['Tent']);
  });

  test('acceptance check 4: no notification remains scheduled', async () => {
    const { services } = await renderHome(items);
    expect(services.scheduler.getScheduled()).toHaveLength(1);

    await swipeRow('Drill', RIGHT_SWIPE);

    expect(services.scheduler.getScheduled()).toEqual([]);
  });

  test('the item is under Returned after a restart', async () => {
    const { services, user } = await renderHome(items);
    await swipeRow('Drill', RIGHT_SWIPE);

    await restartApp(services);
    await pickStatusFilter(user, 'Returned');

    expect(listRowTitles()).toEqual(['Drill']);
  });

  test('Undo restores the row', async () => {
    const { user } = await renderHome(items);
    await swipeRow('Drill', RIGHT_SWIPE);

    await pressButton(user, 'Undo');

    expect(listRowTitles()).toEqual(['Drill', 'Tent']);
  });

  test('Undo schedules the reminder again', async () => {
    const { services, user } = await renderHome(items);
    await swipeRow('Drill', RIGHT_SWIPE);

    await pressButton(user, 'Undo');

    expect(services.scheduler.getScheduled()).toMatchObject([
      { itemId: 'item-1', fireAt: new Date(2027, 0, 9, 9, 0) },
    ]);
  });

  test.each([
    ['is released early', { translationX: 40 }],
    ['is cancelled by the system', { ...RIGHT_SWIPE, finalState: State.CANCELLED }],
  ])('nothing changes when it %s', async (_description, swipe) => {
    await renderHome(items);

    await swipeRow('Drill', swipe);

    expect(listRowTitles()).toEqual(['Drill', 'Tent']);
  });

  test('a returned item ignores it', async () => {
    const { user } = await renderHome([
      buildItem({ status: 'returned', returnedOn: '2027-01-05' }),
    ]);
    await pickStatusFilter(user, 'Returned');

    await swipeRow('Drill', RIGHT_SWIPE);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('a left swipe', () => {
  test('the confirmation names the item', async () => {
    await renderHome(items);

    await swipeRow('Drill', LEFT_SWIPE);

    expect(screen.getByRole('heading', { name: 'Delete Drill?' })).toBeOnTheScreen();
  });

  test.each([
    ['Delete', ['Tent']],
    ['Cancel', ['Drill', 'Tent']],
  ])('%s leaves the rows %j', async (buttonName, expectedTitles) => {
    const { user } = await renderHome(items);
    await swipeRow('Drill', LEFT_SWIPE);

    await pressButton(user, buttonName);

    expect(listRowTitles()).toEqual(expectedTitles);
  });
});

test.each([
  ['Mark returned', 'Drill marked returned'],
  ['Delete', 'Delete Drill?'],
])('the accessibility action "%s" shows "%s"', async (actionName, expectedText) => {
  await renderHome(items);

  await runAndFlush(() =>
    fireEvent(screen.getByRole('button', { name: 'Drill' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
