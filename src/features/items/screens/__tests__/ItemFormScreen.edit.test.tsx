import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FAKE_JPEG_BYTES } from '@dev/fakes/fakePhotoStore';
import { buildDataset, buildItem, buildMoneyItem } from '@test/builders';
import { enterText, pressButton, pressRadio } from '@test/interactions';
import { readStoredDataset, renderApp, tapNotification, type RenderedApp } from '@test/renderApp';

import { deleteAndConfirm } from './detailFlows';
import { countPhotoFiles, pickDate, renderEditForm, saveForm } from './formFlows';

test.each([
  ['en-US', 'USD', 123_450],
  ['de-DE', 'EUR', 123_400],
  ['fr-FR', 'EUR', 29],
  ['ar-EG', 'JPY', 100_000_000],
])(
  'edit round trip: in %s, %s %i is saved unchanged',
  async (languageTag, currency, amountMinor) => {
    const item = buildMoneyItem({ amountMinor, currency });
    const app = await renderEditForm(item, { locale: { languageTag } });

    expect(await saveForm(app)).toEqual([{ ...item, updatedAt: '2027-01-07T11:00:00.000Z' }]);
  },
);

describe('an item with a reminder at 18:00 today, set under an earlier time of day', () => {
  const item = buildItem({
    dueOn: '2027-01-08',
    reminderKind: 'day1',
    reminderAt: '2027-01-07T17:00:00.000Z',
  });

  test.each([
    ['an unrelated edit keeps its time', 'Home', { fireAt: new Date(2027, 0, 7, 18, 0) }],
    ['a new due date replaces it', '1 week', { fireAt: new Date(2027, 0, 13, 9, 0) }],
    ['a new direction rewords it', 'I borrowed', { body: 'Return Drill to Maria Lopez in 1 day.' }],
  ])('%s', async (_description, radioName, expected) => {
    const { services, user } = await renderEditForm(item);
    await pressRadio(user, radioName);

    await pressButton(user, 'Save');

    expect(services.scheduler.getScheduled()).toMatchObject([expected]);
  });
});

test('a preset that has passed for the new due date is replaced in one tap', async () => {
  const item = buildItem({
    dueOn: '2027-01-05',
    reminderKind: 'day1',
    reminderAt: '2027-01-04T08:00:00.000Z',
  });
  const { services, user } = await renderEditForm(item);
  await pressRadio(user, 'Tomorrow');

  await pressButton(user, 'Remind me on the day');
  await pressButton(user, 'Save');

  expect(services.scheduler.getScheduled()).toMatchObject([{ fireAt: new Date(2027, 0, 8, 9, 0) }]);
});

describe('5 chairs of which 3 came back on 3 January', () => {
  const item = buildItem({
    title: 'Chairs',
    quantity: 5,
    partialReturns: [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-03' }],
  });

  test('a quantity of 2 is refused with the reason', async () => {
    const app = await renderEditForm(item);
    await enterText('Quantity', '2');

    expect(await saveForm(app)).toEqual([item]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      '3 already came back, so the quantity must be more than that.',
    );
  });

  test('a later borrowed date is refused with the reason', async () => {
    const app = await renderEditForm(item);
    await pickDate(app.user, 'Lent on', '2027-01-04');

    expect(await saveForm(app)).toEqual([item]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      "A return was recorded on Jan 3, so this date can't be later.",
    );
  });
});

describe('an item that changes while its form is open', () => {
  async function renderDetailAboveForm(): Promise<RenderedApp> {
    const app = await renderEditForm(buildItem({ dueOn: '2027-01-08' }));
    await enterText('Title', 'Saw');
    await tapNotification(app.services, 'item-1');
    return app;
  }

  test('Save keeps its return', async () => {
    const app = await renderDetailAboveForm();
    await pressButton(app.user, 'Mark returned');
    await pressButton(app.user, 'Back');

    expect(await saveForm(app)).toMatchObject([{ title: 'Saw', status: 'returned' }]);
  });

  test('Save keeps its extended due date', async () => {
    const app = await renderDetailAboveForm();
    await pressButton(app.user, 'Extend');
    await pressButton(app.user, '1 week');
    await pressButton(app.user, 'Back');

    expect(await saveForm(app)).toMatchObject([{ title: 'Saw', dueOn: '2027-01-15' }]);
  });
});

describe('Lend again', () => {
  const sourceItem = buildItem({
    quantity: 2,
    note: 'With bits',
    photoUri: 'photos/drill.jpg',
    dueOn: '2027-01-04',
    status: 'returned',
    returnedOn: '2027-01-05',
  });
  const newItemId = '00000000-0000-4000-8000-000000000001';

  async function renderLendAgainForm(): Promise<RenderedApp> {
    const services = createFakeServices();
    services.photoStore.documentFiles.set('photos/drill.jpg', FAKE_JPEG_BYTES);
    const app = await renderApp({ services, dataset: buildDataset({ items: [sourceItem] }) });
    await tapNotification(services, sourceItem.id);
    await pressButton(app.user, 'Lend again');
    return app;
  }

  test('it adds a second record with the same details', async () => {
    const app = await renderLendAgainForm();

    expect(await saveForm(app)).toMatchObject([
      sourceItem,
      {
        title: 'Drill',
        quantity: 2,
        note: 'With bits',
        personId: 'person-1',
        borrowedOn: '2027-01-07',
        status: 'outstanding',
      },
    ]);
  });

  test('it leaves no copy of the photo in the cache', async () => {
    const { services, user } = await renderLendAgainForm();

    await pressButton(user, 'Save');

    expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 2 });
  });

  test.each([sourceItem.id, newItemId])(
    'deleting %s keeps the photo of the other record',
    async (itemId) => {
      const { services, user } = await renderLendAgainForm();
      await pressButton(user, 'Save');

      await tapNotification(services, itemId);
      await pressButton(user, 'Delete');
      await pressButton(user, 'Delete');

      const { items } = await readStoredDataset(services);
      expect(items).toHaveLength(1);
      expect(await services.photoStore.listPhotos()).toEqual([items[0]?.photoUri]);
    },
  );
});

test('Save does not restore an item that was deleted while its form was open', async () => {
  const app = await renderEditForm(buildItem());
  await tapNotification(app.services, 'item-1');
  await deleteAndConfirm(app.user);

  expect(await saveForm(app)).toEqual([]);
});
