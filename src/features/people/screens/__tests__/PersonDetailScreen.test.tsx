import { screen } from '@testing-library/react-native';

import type { Item } from '@/domain/item';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildItem, buildMoneyItem, buildPerson } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';
import { readStoredDataset, type RenderedApp } from '@test/renderApp';

import { listRowNames, renderPersonDetail } from './peopleFlows';

const lent30 = buildMoneyItem({ id: 'lent', amountMinor: 3000 });
const borrowed12 = buildMoneyItem({ id: 'borrowed', direction: 'borrowed', amountMinor: 1200 });

function renderWithItems(items: Item[]): Promise<RenderedApp> {
  return renderPersonDetail('Maria Lopez', { dataset: buildDataset({ items }) });
}

async function listReturnedItemIds(services: FakeServices): Promise<string[]> {
  const { items } = await readStoredDataset(services);
  return items.filter((item) => item.status === 'returned').map((item) => item.id);
}

test('outstanding items come first, then returned items with the latest return on top', async () => {
  await renderWithItems([
    buildItem({ id: 'a', title: 'Tent', status: 'returned', returnedOn: '2027-01-02' }),
    buildItem({ id: 'b', title: 'Ladder', status: 'returned', returnedOn: '2027-01-05' }),
    buildItem({ id: 'c', title: 'Drill' }),
  ]);

  expect(listRowNames('item-row').map((name) => name.split(',')[0])).toEqual([
    'Drill',
    'Ladder',
    'Tent',
  ]);
});

test('only the visible rows of 2,000 items are mounted', async () => {
  await renderWithItems(
    Array.from({ length: 2000 }, (_, index) => buildItem({ id: `item-${index}` })),
  );

  expect(screen.getAllByTestId('item-row').length).toBeLessThan(30);
});

test.each([
  ['I lent', 'lent'],
  ['I borrowed', 'borrowed'],
])('"%s" opens the form with the person and the direction set', async (label, direction) => {
  const { services, user } = await renderWithItems([]);

  await pressButton(user, label);
  await enterText('Title', 'Drill');
  await pressButton(user, 'Save');

  const { items } = await readStoredDataset(services);
  expect(items).toMatchObject([{ personId: 'person-1', direction }]);
});

describe('the summary', () => {
  test('shows the total of each direction', async () => {
    await renderWithItems([lent30, borrowed12, buildItem()]);

    expect(screen.getByLabelText('You lent, $30.00, and 1 item')).toBeVisible();
    expect(screen.getByLabelText('You borrowed, $12.00, no items')).toBeVisible();
  });

  test.each([
    ['Maria owes you $18.00', [lent30, borrowed12]],
    ['You owe Maria $12.00', [borrowed12]],
    ["You're even in USD", [lent30, { ...borrowed12, amountMinor: 3000 }]],
  ])('states the net as "%s"', async (expectedText, items) => {
    await renderWithItems(items);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('replaces a long name with a pronoun in the net', async () => {
    const displayName = 'Harbor Street Bike Repair';
    const dataset = buildDataset({ items: [lent30], people: [buildPerson({ displayName })] });

    await renderPersonDetail(displayName, { dataset });

    expect(screen.getByText('They owe you $30.00')).toBeVisible();
  });
});

describe('Settle up', () => {
  test('names the items that it will close', async () => {
    const { user } = await renderWithItems([lent30, borrowed12, buildItem()]);

    await pressButton(user, 'Settle up');

    expect(
      screen.getByText('• $12.00 you borrowed on Jan 1\n• $30.00 you lent on Jan 1'),
    ).toBeVisible();
  });

  test("closes only this person's money items in the chosen currency", async () => {
    const dataset = buildDataset({
      people: [buildPerson(), buildPerson({ id: 'sam', displayName: 'Sam' })],
      items: [
        lent30,
        borrowed12,
        buildItem({ id: 'drill' }),
        buildMoneyItem({ id: 'euros', currency: 'EUR' }),
        buildMoneyItem({ id: 'lent-to-sam', personId: 'sam' }),
      ],
    });
    const { services, user } = await renderPersonDetail('Maria Lopez', { dataset });

    await pressButton(user, 'Settle up USD');
    await pressButton(user, 'Settle up');

    expect(await listReturnedItemIds(services)).toEqual(['borrowed', 'lent']);
  });

  test('closes nothing when it is cancelled', async () => {
    const { services, user } = await renderWithItems([lent30]);

    await pressButton(user, 'Settle up');
    await pressButton(user, 'Cancel');

    expect(await listReturnedItemIds(services)).toEqual([]);
  });

  test('is undone without reopening earlier returns', async () => {
    const earlierReturn = buildMoneyItem({
      id: 'earlier',
      status: 'returned',
      returnedOn: '2027-01-02',
    });
    const { services, user } = await renderWithItems([lent30, borrowed12, earlierReturn]);
    await pressButton(user, 'Settle up');
    await pressButton(user, 'Settle up');

    await pressButton(user, 'Undo');

    expect(await listReturnedItemIds(services)).toEqual(['earlier']);
  });
});

describe('Share', () => {
  test('hands the statement to the share sheet', async () => {
    const { services, user } = await renderWithItems([lent30, borrowed12]);

    await pressButton(user, 'Share');

    expect(services.shareService.sharedTexts).toEqual([
      expect.stringContaining('In total, you owe me $18.00.'),
    ]);
  });

  test('reports a failure', async () => {
    const { services, user } = await renderWithItems([lent30]);
    services.shareService.failNext('shareText');

    await pressButton(user, 'Share');

    expect(screen.getByText("Couldn't share the list. Try again.")).toBeOnTheScreen();
  });

  test('is hidden when nothing is outstanding', async () => {
    await renderWithItems([]);

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});
