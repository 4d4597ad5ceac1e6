import type { Item } from '@/domain/item';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { User } from '@test/asyncUpdates';
import { buildDataset } from '@test/builders';
import { enterText, pressButton, pressRadio, submitDatePicker } from '@test/interactions';
import {
  readStoredDataset,
  renderApp,
  tapNotification,
  type RenderAppOptions,
  type RenderedApp,
} from '@test/renderApp';

/** The default dataset has one person, Maria Lopez, and no items. */
export async function renderAddForm(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ dataset: buildDataset(), ...options });
  await pressButton(app.user, /^Add( item)?$/);
  return app;
}

/** Opens a form that is ready to save: a drill, lent to Maria, without a due date. */
export async function renderValidForm(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderAddForm(options);
  await enterText('Title', 'Drill');
  await pressRadio(app.user, 'Maria');
  return app;
}

export async function renderEditForm(
  item: Item,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({ dataset: buildDataset({ items: [item] }), ...options });
  await tapNotification(app.services, item.id);
  await pressButton(app.user, 'Edit');
  return app;
}

export async function pickDate(user: User, buttonName: string, date: string): Promise<void> {
  await pressButton(user, buttonName);
  await submitDatePicker(user, date);
}

export async function pressPhotoOption(user: User, name: string): Promise<void> {
  await pressButton(user, 'Photo');
  await pressButton(user, name);
}

/** Presses Save and resolves to the items in storage. */
export async function saveForm({ services, user }: RenderedApp): Promise<Item[]> {
  await pressButton(user, 'Save');
  return (await readStoredDataset(services)).items;
}

export function countPhotoFiles({ photoStore }: FakeServices): { cached: number; stored: number } {
  return { cached: photoStore.cacheFiles.size, stored: photoStore.documentFiles.size };
}

export async function discardForm(user: User): Promise<void> {
  await pressButton(user, 'Close');
  await pressButton(user, 'Discard');
}
