import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { buildItem, buildItemWithReminder, buildMoneyItem } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';
import { advanceClockTo, readStoredDataset, type RenderedApp } from '@test/renderApp';

import { deleteAndConfirm, listFireTimes, renderItemDetail } from './detailFlows';
import { pickDate, saveForm } from './formFlows';

test('a double tap on Mark returned does not reopen the item', async () => {
  const { services, user } = await renderItemDetail(buildItem());

  await pressButton(user, 'Mark returned');
  await pressButton(user, 'Reopen');

  expect((await readStoredDataset(services)).items).toMatchObject([{ status: 'returned' }]);
});

test('Undo after Reopen restores the return date', async () => {
  const item = buildItem({ status: 'returned', returnedOn: '2027-01-03' });
  const { services, user } = await renderItemDetail(item);

  await pressButton(user, 'Reopen');
  await pressButton(user, 'Undo');

  const { items } = await readStoredDataset(services);
  expect(items).toMatchObject([{ status: 'returned', returnedOn: '2027-01-03' }]);
});

describe('after Mark returned on an item with a custom reminder', () => {
  async function renderReturnedItem(): Promise<RenderedApp> {
    const item = buildItemWithReminder('2027-01-10T18:30', { reminderKind: 'custom' });
    const app = await renderItemDetail(item);
    await pressButton(app.user, 'Mark returned');
    await advanceClockTo(app.services, new Date(2027, 0, 7, 12, 0, 1));
    return app;
  }

  test('the item is stored as returned today', async () => {
    const { services } = await renderReturnedItem();

    const { items } = await readStoredDataset(services);
    expect(items).toMatchObject([{ status: 'returned', returnedOn: '2027-01-07' }]);
  });

  test('the reminder is cancelled', async () => {
    const { services } = await renderReturnedItem();

    expect(listFireTimes(services)).toEqual([]);
  });

  test.each(['Undo', 'Reopen'])('%s makes the item outstanding', async (buttonName) => {
    const { services, user } = await renderReturnedItem();

    await pressButton(user, buttonName);

    const { items } = await readStoredDataset(services);
    expect(items).toMatchObject([{ status: 'outstanding', returnedOn: null }]);
  });

  test('Reopen schedules the reminder at the same time', async () => {
    const { services, user } = await renderReturnedItem();

    await pressButton(user, 'Reopen');

    expect(listFireTimes(services)).toEqual([new Date(2027, 0, 10, 18, 30)]);
  });

  test('Reopen replaces the "marked returned" snackbar', async () => {
    const { user } = await renderReturnedItem();

    await pressButton(user, 'Reopen');

    expect(screen.getByText('Drill reopened')).toBeOnTheScreen();
    expect(screen.queryByText('Drill marked returned')).not.toBeOnTheScreen();
  });

  test('opening the form hides the snackbar', async () => {
    const { user } = await renderReturnedItem();

    await pressButton(user, 'Lend again');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});

test('the row of a returned loan keeps its amount', async () => {
  const { user } = await renderItemDetail(buildMoneyItem({ amountMinor: 5000 }));
  await pressButton(user, 'Mark returned');

  await pressButton(user, 'Lent to Maria Lopez');

  expect(screen.getByTestId('item-row')).toHaveAccessibleName(/^\$50\.00, Lent, Returned/);
});

describe('the return date of an item lent on 1 May and marked returned on 12 May', () => {
  const item = buildItem({
    borrowedOn: '2027-05-01',
    status: 'returned',
    returnedOn: '2027-05-12',
  });
  const now = new Date(2027, 4, 12, 12, 0);

  test.each([
    ['2027-05-09', '2027-05-09'],
    ['2027-04-30', '2027-05-12'],
  ])('picking %s stores %s', async (pickedDate, expected) => {
    const { services, user } = await renderItemDetail(item, { now });

    await pickDate(user, 'Returned on', pickedDate);

    expect((await readStoredDataset(services)).items).toMatchObject([{ returnedOn: expected }]);
  });

  test('picking 30 April shows why it is refused', async () => {
    const { user } = await renderItemDetail(item, { now });

    await pickDate(user, 'Returned on', '2027-04-30');

    expect(screen.getByText("A return can't be before the loan began.")).toBeOnTheScreen();
  });
});

test('a saved edit is shown on Item detail', async () => {
  const { user } = await renderItemDetail(buildItem());
  await pressButton(user, 'Edit');
  await enterText('Title', 'Saw');

  await pressButton(user, 'Save');

  expect(screen.getByRole('heading', { name: 'Saw' })).toBeOnTheScreen();
});

describe('Delete', () => {
  test('keeps the item when the confirmation is cancelled', async () => {
    const { user } = await renderItemDetail(buildItem());
    await pressButton(user, 'Delete');

    await pressButton(user, 'Cancel');

    expect(screen.getByRole('heading', { name: 'Drill' })).toBeOnTheScreen();
  });

  test('cancels the reminder', async () => {
    const { services, user } = await renderItemDetail(buildItemWithReminder('2027-01-10T09:00'));

    await deleteAndConfirm(user);

    expect(listFireTimes(services)).toEqual([]);
  });

  test('on Person detail leaves a message on the Item detail beneath it', async () => {
    const { user } = await renderItemDetail(buildItem());
    await pressButton(user, 'Lent to Maria Lopez');
    await runAndFlush(() =>
      fireEvent(screen.getByTestId('item-row'), 'accessibilityAction', {
        nativeEvent: { actionName: 'Delete' },
      }),
    );
    await pressButton(user, 'Delete');

    await pressButton(user, 'Back');

    expect(screen.getByText('This record was deleted')).toBeOnTheScreen();
  });
});

describe('Nudge', () => {
  test('passes the message to the share sheet', async () => {
    const { services, user } = await renderItemDetail(buildItem({ dueOn: '2027-01-07' }));

    await pressButton(user, 'Nudge');

    expect(services.shareService.sharedTexts).toEqual([
      "Hi! Just a friendly reminder about “Drill”, which I lent you on Jan 1. It's due back today. Thanks!",
    ]);
  });

  test('reports a share sheet that fails to open', async () => {
    const { services, user } = await renderItemDetail(buildItem());
    services.shareService.failNext('shareText');

    await pressButton(user, 'Nudge');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});

describe('Borrow again', () => {
  const item = buildMoneyItem({
    direction: 'borrowed',
    amountMinor: 5000,
    currency: 'EUR',
    partialReturns: [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-03' }],
    status: 'returned',
    returnedOn: '2027-01-05',
  });

  test('adds a loan of the original amount without the return history', async () => {
    const app = await renderItemDetail(item);

    await pressButton(app.user, 'Borrow again');

    expect(await saveForm(app)).toMatchObject([
      { direction: 'borrowed', amountMinor: 5000, currency: 'EUR', partialReturns: [] },
      item,
    ]);
  });

  test.each([
    ['Save', 'Outstanding'],
    ['Close', 'Returned'],
  ])('after %s, Item detail shows the record that is %s', async (buttonName, expected) => {
    const { user } = await renderItemDetail(item);
    await pressButton(user, 'Borrow again');

    await pressButton(user, buttonName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
