import Ionicons from '@expo/vector-icons/Ionicons';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { buildItem, buildMoneyItem } from '@test/builders';
import { enterText, pressButton, pressRadio } from '@test/interactions';
import { advanceClockTo, enterForeground, renderApp } from '@test/renderApp';

import { listRowTitles, pickStatusFilter, renderHome, RIGHT_SWIPE, swipeRow } from './homeFlows';

test('a fresh install shows "Nothing tracked yet" with an Add button', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Nothing tracked yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});

describe('a row', () => {
  test.each([
    [
      'Drill ×2, Lent to Maria Lopez, In 3 days, Jan 10',
      buildItem({ quantity: 2, dueOn: '2027-01-10' }),
    ],
    [
      '$20.00 Taxi, Borrowed from Maria Lopez, No due date',
      buildMoneyItem({ direction: 'borrowed', note: 'Taxi' }),
    ],
    [
      'Drill, Lent to Maria Lopez, Returned, Due Jan 5',
      buildItem({ dueOn: '2027-01-05', status: 'returned', returnedOn: '2027-01-06' }),
    ],
  ])('reads "%s"', async (expectedName, item) => {
    const { user } = await renderHome([item]);

    await pickStatusFilter(user, 'All');

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  test('opens Item detail', async () => {
    const { user } = await renderHome([buildItem()]);

    await pressButton(user, 'Drill');

    expect(screen.getByRole('heading', { name: 'Drill' })).toBeVisible();
  });

  test('shows the category icon when its photo file is missing', async () => {
    await renderHome([buildItem({ photoUri: 'photos/missing.jpg' })]);

    await runAndFlush(() =>
      fireEvent(screen.getByTestId('item-thumbnail'), 'error', {
        nativeEvent: { error: 'ENOENT' },
      }),
    );

    const [firstIcon] = within(screen.getByTestId('item-row')).UNSAFE_getAllByType(Ionicons);
    expect(firstIcon?.props.name).toBe('construct-outline');
  });
});

test('a new item is sorted by its due date, before the items without one', async () => {
  const { user } = await renderHome([
    buildItem({ id: 'item-1', title: 'Tent', dueOn: null }),
    buildItem({ id: 'item-2', title: 'Saw', dueOn: '2027-02-01' }),
    buildItem({ id: 'item-3', title: 'Drill', dueOn: '2027-01-08' }),
  ]);
  await pressButton(user, 'Add item');
  await enterText('Title', 'Ladder');
  await pressRadio(user, 'Maria');
  await pressRadio(user, '1 week');

  await pressButton(user, 'Save');

  expect(listRowTitles()).toEqual(['Drill', 'Ladder', 'Saw', 'Tent']);
});

describe('overdue items', () => {
  const items = [
    buildItem({ id: 'item-1', title: 'Tent', dueOn: null }),
    buildItem({ id: 'item-2', title: 'Saw', dueOn: '2027-01-07' }),
    buildItem({ id: 'item-3', title: 'Drill', dueOn: '2027-01-06' }),
  ];

  test('acceptance check 6: an item due yesterday shows the overdue badge', async () => {
    await renderHome(items);

    expect(screen.getByRole('button', { name: 'Drill' })).toHaveTextContent(/1 day overdue/);
  });

  test('acceptance check 6: an item due yesterday sorts at the top', async () => {
    await renderHome(items);

    expect(listRowTitles()).toEqual(['Drill', 'Saw', 'Tent']);
  });

  test('the header shows their count', async () => {
    await renderHome([
      ...items,
      buildItem({ direction: 'borrowed', id: 'item-4', dueOn: '2027-01-02' }),
    ]);

    expect(screen.getByText('2 overdue')).toBeVisible();
  });
});

describe('an item due on 10 May', () => {
  const items = [buildItem({ dueOn: '2027-05-10' })];
  const now = new Date(2027, 4, 10, 12, 0);

  test('is not overdue at 23:59', async () => {
    const { services } = await renderHome(items, { now });

    await advanceClockTo(services, new Date(2027, 4, 10, 23, 59));

    expect(screen.queryByText(/overdue/)).toBeNull();
  });

  test('is 1 day overdue at 00:01 in an open app', async () => {
    const { services } = await renderHome(items, { now });

    await advanceClockTo(services, new Date(2027, 4, 11, 0, 1));

    expect(screen.getByText('1 day overdue')).toBeVisible();
  });

  test('is 1 day overdue at 00:01 in a resumed app', async () => {
    const { services } = await renderHome(items, { now });
    // Timers do not fire in a suspended app, so only the current time changes.
    jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date(2027, 4, 11, 0, 1));

    await enterForeground(services);

    expect(screen.getByText('1 day overdue')).toBeVisible();
  });
});

describe('the summary card', () => {
  test.each([
    ['Lent out 1 item', [buildItem({ quantity: 5 })]],
    ['Lent out 1 item + $20.00', [buildItem(), buildMoneyItem({ id: 'item-2' })]],
    ['Borrowed $20.00', [buildMoneyItem({ direction: 'borrowed' })]],
    ['Borrowed 0 items', [buildItem()]],
  ])('reads "%s"', async (expectedName, items) => {
    await renderHome(items);

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  test('keeps one total for each currency after a region change', async () => {
    const { services } = await renderHome([
      buildMoneyItem({ id: 'item-1', currency: 'EUR', amountMinor: 2000 }),
      buildMoneyItem({ id: 'item-2', currency: 'JPY', amountMinor: 50_000 }),
    ]);
    services.localeSource.setLocale({ languageTag: 'en-GB', currencyCode: 'GBP' });

    await enterForeground(services);

    expect(screen.getByRole('button', { name: 'Lent out €20.00 + JP¥500' })).toBeVisible();
  });
});

describe('rendering', () => {
  const items = ['Drill', 'Saw', 'Tent'].map((title) =>
    buildItem({ id: title, title, photoUri: `photos/${title}.jpg` }),
  );

  test('changing one item renders one row again', async () => {
    const { services, user } = await renderHome(items);
    await pickStatusFilter(user, 'All');
    // A row resolves its photoUri on every render.
    const resolveUri = jest.spyOn(services.photoStore, 'resolveUri');

    await swipeRow('Saw', RIGHT_SWIPE);

    expect(resolveUri.mock.calls).toEqual([['photos/Saw.jpg']]);
  });

  test('typing in the form renders no list', async () => {
    const { user } = await renderHome(items);
    await pressButton(user, 'Add item');
    // Every render of the list creates a new props object.
    const initialListProps = screen.UNSAFE_getByType(FlashList).props;

    await user.type(screen.getByLabelText('Title'), 'Axe');

    expect(screen.UNSAFE_getByType(FlashList).props).toBe(initialListProps);
  });
});
