import { screen } from '@testing-library/react-native';

import type { Item } from '@/domain/item';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildItem, buildItemWithReminder, buildSettings } from '@test/builders';
import { pressButton } from '@test/interactions';
import { enterForeground, renderApp, type RenderedApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';

const BLOCKED_MESSAGE = "Notifications are off, so reminders won't arrive.";
const itemWithReminder = buildItemWithReminder('2027-01-10T09:00');
const dataset = buildDataset({ items: [itemWithReminder] });

function renderWithPermissionDenied(item: Item): Promise<RenderedApp> {
  const services = createFakeServices();
  services.scheduler.setPermissionStatus('denied');
  const settings = buildSettings({ notificationPermissionRequested: true });
  return renderApp({ services, dataset: buildDataset({ items: [item], settings }) });
}

test('no banner shows before the permission status has been read', async () => {
  const services = createFakeServices();
  suspendNextCall(services.scheduler, 'getPermissionStatus');

  await renderApp({ services, dataset });

  expect(screen.queryByText(/notifications/i)).toBeNull();
});

test('"Allow" requests a permission that was never requested', async () => {
  const { services, user } = await renderApp({ dataset });

  await pressButton(user, 'Allow');

  expect(services.scheduler.getPermissionRequestCount()).toBe(1);
});

test('a banner says that blocked reminders will not arrive', async () => {
  await renderWithPermissionDenied(itemWithReminder);

  expect(screen.getByText(BLOCKED_MESSAGE)).toBeVisible();
});

test('no banner shows while no item has a reminder', async () => {
  await renderWithPermissionDenied(buildItem());

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});

test('a permission granted in the system settings removes the banner', async () => {
  const { services } = await renderWithPermissionDenied(itemWithReminder);
  services.scheduler.setPermissionStatus('granted');

  await enterForeground(services);

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});
