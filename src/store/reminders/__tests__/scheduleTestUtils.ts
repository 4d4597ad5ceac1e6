import type { Item } from '@/domain/item';
import type { Settings } from '@/domain/settings';
import type { ScheduledNotification } from '@/services/scheduler';
import { buildDataset, buildSettings } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';

/** Launches at noon on 7 January 2027, and clears the scheduler's log of the first sync. */
export async function launchWithItems(
  items: Item[],
  settings: Partial<Settings> = {},
): Promise<TestStore> {
  const app = await createTestStore({
    dataset: buildDataset({ items, settings: buildSettings(settings) }),
  });
  app.services.scheduler.callLog.length = 0;
  return app;
}

/** Resolves, once every sync has finished, to the pending entries, soonest first. */
export async function listScheduled(app: TestStore): Promise<ScheduledNotification[]> {
  await app.waitUntilIdle();
  return app.services.scheduler.getScheduled();
}

export async function listScheduledTimes(app: TestStore): Promise<Date[]> {
  return (await listScheduled(app)).map((entry) => entry.fireAt);
}

/** Resolves to the names of the scheduler calls that can change the schedule, in order. */
export async function listSchedulerWrites(app: TestStore): Promise<string[]> {
  await app.waitUntilIdle();
  return app.services.scheduler.callLog
    .map((call) => call.operation)
    .filter((operation) => operation !== 'listScheduled');
}
