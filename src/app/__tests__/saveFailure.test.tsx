import { screen } from '@testing-library/react-native';

import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import { buildDataset, buildItem } from '@test/builders';
import { pressButton, pressTab } from '@test/interactions';
import { enterForeground, renderApp, type RenderedApp, tapNotification } from '@test/renderApp';

const MESSAGE = "Couldn't save. Try again.";

/** Granting the permission schedules the reminder, and the write of its `notificationId` fails. */
async function renderAfterFailedSave(): Promise<RenderedApp> {
  const item = buildItem({
    dueOn: '2027-01-14',
    reminderKind: 'custom',
    reminderAt: '2027-01-13T08:00:00.000Z',
  });
  const { services, user } = await renderApp({ dataset: buildDataset({ items: [item] }) });
  services.keyValueStore.failAlways('setItem');
  services.scheduler.setPermissionStatus('granted');
  await enterForeground(services);
  return { services, user };
}

test('the notice stays on another tab', async () => {
  const { user } = await renderAfterFailedSave();

  await pressTab(user, 'Settings');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('the notice stays on a stack screen', async () => {
  const { services } = await renderAfterFailedSave();

  await tapNotification(services, 'item-1');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('the notice stays after a failed Retry', async () => {
  const { user } = await renderAfterFailedSave();

  await pressButton(user, 'Retry');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('a successful Retry removes the notice', async () => {
  const { services, user } = await renderAfterFailedSave();
  services.keyValueStore.clearFailures();

  await pressButton(user, 'Retry');

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('a successful Retry stores the unsaved change', async () => {
  const { services, user } = await renderAfterFailedSave();
  services.keyValueStore.clearFailures();

  await pressButton(user, 'Retry');

  const { items } = await createDatasetRepository(services.keyValueStore).loadDataset();
  expect(items).toMatchObject([{ notificationId: expect.any(String) }]);
});
