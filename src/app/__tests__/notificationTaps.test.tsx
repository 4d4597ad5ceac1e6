import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildItem } from '@test/builders';
import { pressButton, pressTab } from '@test/interactions';
import { renderApp, tapNotification } from '@test/renderApp';

const dataset = buildDataset({ items: [buildItem(), buildItem({ id: 'item-2', title: 'Tent' })] });

/** Each screen above the tabs has one Back button, including the covered screens. */
function countStackScreens(): number {
  return screen.queryAllByLabelText('Back', { includeHiddenElements: true }).length;
}

test("acceptance check 11: a tap on a reminder opens that item's detail screen", async () => {
  const { services } = await renderApp({ dataset });

  await tapNotification(services, 'item-2');

  expect(screen.getByRole('heading', { name: 'Tent' })).toBeVisible();
});

test('a tap that launched the app opens one screen', async () => {
  const services = createFakeServices();
  services.scheduler.tapNotification('item-1');

  await renderApp({ dataset, services });

  expect(countStackScreens()).toBe(1);
});

test.each([
  ['the same item opens nothing', 'item-1', 1],
  ['another item opens it on top', 'item-2', 2],
])('a second tap for %s', async (_description, secondItemId, expectedScreenCount) => {
  const { services } = await renderApp({ dataset });
  await tapNotification(services, 'item-1');

  await tapNotification(services, secondItemId);

  expect(countStackScreens()).toBe(expectedScreenCount);
});

test('Back returns to the screen that was open before the tap', async () => {
  const { services, user } = await renderApp({ dataset });
  await pressTab(user, 'People');
  await tapNotification(services, 'item-1');

  await pressButton(user, 'Back');

  expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
});

test('a tap over an open form keeps the typed text', async () => {
  const { services, user } = await renderApp({ dataset });
  await pressButton(user, 'Add item');
  await user.type(screen.getByLabelText('Title'), 'Saw');

  await tapNotification(services, 'item-1');
  await pressButton(user, 'Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Saw');
});

test('a tap closes an open sheet', async () => {
  const { services, user } = await renderApp({ dataset });
  await pressButton(user, 'Status filter');

  await tapNotification(services, 'item-1');

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('a tap for a deleted item returns to Home', async () => {
  const { services, user } = await renderApp({ dataset });
  await pressTab(user, 'People');
  await tapNotification(services, 'item-1');

  await tapNotification(services, 'deleted-item');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a tap for a deleted item says so', async () => {
  const { services } = await renderApp({ dataset });

  await tapNotification(services, 'deleted-item');

  expect(screen.getByText('That item has been deleted.')).toBeOnTheScreen();
});
