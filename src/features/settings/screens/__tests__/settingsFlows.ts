import type { Item } from '@/domain/item';
import type { PermissionStatus } from '@/services/permissionStatus';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildSettings } from '@test/builders';
import { pressTab } from '@test/interactions';
import { renderApp, type RenderedApp } from '@test/renderApp';

interface RenderSettingsOptions {
  items?: Item[];
  /** The system's status at launch. Any status but `undetermined` implies an earlier request. */
  permissionStatus?: PermissionStatus;
  services?: FakeServices;
}

export async function renderSettings({
  items = [],
  permissionStatus = 'granted',
  services = createFakeServices(),
}: RenderSettingsOptions = {}): Promise<RenderedApp> {
  services.scheduler.setPermissionStatus(permissionStatus);
  const settings = buildSettings({
    notificationPermissionRequested: permissionStatus !== 'undetermined',
  });
  const app = await renderApp({ services, dataset: buildDataset({ items, settings }) });
  await pressTab(app.user, 'Settings');
  return app;
}
