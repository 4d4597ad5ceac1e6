import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush, type User } from '@test/asyncUpdates';
import { buildDataset, buildItem } from '@test/builders';
import { enterText, pressButton, pressRadio, pressTab } from '@test/interactions';
import { readStoredDataset, renderApp } from '@test/renderApp';

import {
  listRowNames,
  pressMenuOption,
  renderPersonDetail,
  renderPersonPicker,
  submitTypedName,
} from './peopleFlows';

async function saveWithContact(user: User): Promise<void> {
  await pressButton(user, 'Choose person');
  await pressButton(user, 'Anna Weiss');
  await pressButton(user, 'Save');
}

async function fillLentDrill(): Promise<User> {
  const { user } = await renderApp();
  await pressButton(user, 'Add');
  await enterText('Title', 'Drill');
  await pressRadio(user, 'Tools');
  return user;
}

async function fillBorrowedMoney(): Promise<User> {
  const { user } = await renderApp();
  await pressButton(user, 'Add');
  await pressRadio(user, 'I borrowed');
  await pressRadio(user, 'Money');
  await enterText('Amount', '20.00');
  return user;
}

test("acceptance check 1: the first item is one row on Home with the contact's name", async () => {
  const user = await fillLentDrill();

  await saveWithContact(user);

  expect(listRowNames('item-row')).toEqual([expect.stringMatching(/^Drill.*Anna Weiss/)]);
});

test('acceptance check 1: People shows the contact with 1 lent item', async () => {
  const user = await fillLentDrill();

  await saveWithContact(user);
  await pressTab(user, 'People');

  expect(listRowNames()).toEqual(['Anna Weiss, 1 lent']);
});

test('acceptance check 5: a money loan has no quantity field', async () => {
  await fillBorrowedMoney();

  expect(screen.queryByLabelText('Quantity')).toBeNull();
});

test('acceptance check 5: the row shows the amount in the currency format of the device', async () => {
  const user = await fillBorrowedMoney();

  await saveWithContact(user);

  expect(screen.getByTestId('item-row')).toHaveTextContent(/\$20\.00/);
});

test("acceptance check 5: the person's borrowed total is the amount", async () => {
  const user = await fillBorrowedMoney();

  await saveWithContact(user);
  await pressTab(user, 'People');

  expect(listRowNames()).toEqual(['Anna Weiss, 1 borrowed, Borrowed $20.00']);
});

test('acceptance check 7: without permission, the picker shows a banner and "Type a name"', async () => {
  await renderPersonPicker({ permissionAnswers: { contacts: 'denied' } });

  expect(
    screen.getByText("Backby can't see your contacts. Allow access, or type a name."),
  ).toBeVisible();
  expect(screen.getByLabelText('Type a name')).toBeVisible();
});

test('acceptance check 7: saving with a typed name creates a manual person', async () => {
  const { services, user } = await renderPersonPicker({
    permissionAnswers: { contacts: 'denied' },
  });

  await submitTypedName('Noor');
  await pressButton(user, 'Save');

  const { people } = await readStoredDataset(services);
  expect(people).toMatchObject([{ displayName: 'Noor', contactId: null }]);
});

test('acceptance check 9: deleting a person with a record is blocked with an explanation', async () => {
  const dataset = buildDataset({
    items: [buildItem({ status: 'returned', returnedOn: '2027-01-02' })],
  });
  const { user } = await renderPersonDetail('Maria Lopez', { dataset });

  await pressMenuOption(user, 'Delete');

  expect(
    screen.getByText(
      'You still have 1 record with them. Delete it first, or merge them into someone else.',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 9: the person can be deleted after the record', async () => {
  const { user } = await renderPersonDetail('Maria Lopez', {
    dataset: buildDataset({ items: [buildItem()] }),
  });
  await runAndFlush(() =>
    fireEvent(screen.getByTestId('item-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    }),
  );
  await pressButton(user, 'Delete');

  await pressMenuOption(user, 'Delete');
  await pressButton(user, 'Delete');

  expect(screen.getByText('No people yet')).toBeVisible();
});
