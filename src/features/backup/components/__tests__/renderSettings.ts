import type { Item } from '@/domain/item';
import { buildDataset } from '@test/builders';
import { pressTab } from '@test/interactions';
import { renderApp, type RenderedApp } from '@test/renderApp';

export async function renderSettings(items: Item[] = []): Promise<RenderedApp> {
  const app = await renderApp({ dataset: buildDataset({ items }) });
  await pressTab(app.user, 'Settings');
  return app;
}
