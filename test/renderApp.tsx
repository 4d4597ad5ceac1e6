import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Dataset } from '@/domain/dataset';
import { createDatasetRepository } from '@/store/persistence/datasetRepository';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '@dev/fakes/createFakeServices';

import { runAndFlush, setUpUser, type User } from './asyncUpdates';

export interface RenderAppOptions extends FakeServicesOptions {
  /** Written to storage before the launch. */
  dataset?: Dataset;
  /** Used instead of new fake services, in which case the fake options are ignored. */
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  user: User;
}

/** Launches the real app and resolves when it shows its first screen and has synced reminders. */
export async function renderApp({
  dataset,
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = options.services ?? createFakeServices(options);
  if (dataset) {
    await createDatasetRepository(services.keyValueStore).saveDataset(dataset);
  }
  const user = setUpUser();
  render(<App services={services} />);
  await runAndFlush();
  return { services, user };
}

/** Discards the in-memory state and launches again with what `services` stored. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp({ services });
}

export async function enterForeground(services: FakeServices): Promise<void> {
  await runAndFlush(() => services.appLifecycle.emitForeground());
}

export async function advanceClockTo(services: FakeServices, now: Date): Promise<void> {
  await runAndFlush(() => services.clock.setNow(now));
}

export async function tapNotification(services: FakeServices, itemId: string): Promise<void> {
  await runAndFlush(() => services.scheduler.tapNotification(itemId));
}

export function readStoredDataset(services: FakeServices): Promise<Dataset> {
  return createDatasetRepository(services.keyValueStore).loadDataset();
}
