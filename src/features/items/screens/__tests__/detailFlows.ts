import { screen } from '@testing-library/react-native';

import type { Dataset } from '@/domain/dataset';
import type { Item } from '@/domain/item';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { FAKE_JPEG_BYTES } from '@dev/fakes/fakePhotoStore';
import type { User } from '@test/asyncUpdates';
import { buildDataset, buildPerson, buildSettings } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';
import { renderApp, tapNotification, type RenderedApp } from '@test/renderApp';

interface ItemDetailOptions {
  now?: Date;
  people?: Dataset['people'];
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
}

/** Stores `item` and its photo file, and opens Item detail above Home. */
export async function renderItemDetail(
  item: Item,
  { now, people = [buildPerson()], notificationPermission = 'granted' }: ItemDetailOptions = {},
): Promise<RenderedApp> {
  const services = createFakeServices({ now });
  services.scheduler.setPermissionStatus(notificationPermission);
  if (item.photoUri !== null) {
    services.photoStore.documentFiles.set(item.photoUri, FAKE_JPEG_BYTES);
  }
  const settings = buildSettings({
    notificationPermissionRequested: notificationPermission !== 'undetermined',
  });
  const dataset = buildDataset({ items: [item], people, settings });
  const app = await renderApp({ services, dataset });
  await tapNotification(services, item.id);
  return app;
}

export async function submitPartialReturn(
  user: User,
  inputLabel: 'Amount' | 'Quantity',
  text: string,
): Promise<void> {
  await pressButton(user, 'Part return');
  await enterText(inputLabel, text);
  await pressButton(user, 'Save');
}

export async function deleteAndConfirm(user: User): Promise<void> {
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete');
}

export function listFireTimes({ scheduler }: FakeServices): Date[] {
  return scheduler.getScheduled().map(({ fireAt }) => fireAt);
}

export function listButtonNames(namePattern: RegExp): string[] {
  const buttons = screen.queryAllByRole('button', { name: namePattern });
  return buttons.map((button) => button.props.accessibilityLabel);
}
