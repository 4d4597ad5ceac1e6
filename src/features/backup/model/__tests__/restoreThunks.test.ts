import { buildDataset, buildItem, buildPerson, buildSettings } from '@test/builders';

import { pickBackup } from '../restoreThunks';

import { buildArchive, ignoreProgress } from './archives';
import { createInstall, getDataset, loadStoredDataset, restoreArchive } from './installs';

const REMINDER = {
  dueOn: '2027-01-15',
  reminderKind: 'day1',
  reminderAt: '2027-01-14T08:00:00.000Z',
} as const;
const RETURNED_ITEM = buildItem({
  id: 'c',
  ...REMINDER,
  status: 'returned',
  returnedOn: '2027-01-03',
});
const ARCHIVE = buildArchive({
  items: [buildItem({ id: 'a', ...REMINDER }), buildItem({ id: 'b', ...REMINDER }), RETURNED_ITEM],
});
const LOCAL_DATASET = buildDataset({ items: [buildItem({ id: 'local' })] });

describe('records', () => {
  test('a restore keeps the items that the backup lacks', async () => {
    const install = await createInstall(LOCAL_DATASET);

    await restoreArchive(install, ARCHIVE);

    const { items } = await loadStoredDataset(install);
    expect(items.map((item) => item.id)).toEqual(['a', 'b', 'c', 'local']);
  });

  test('restoring twice adds each item once', async () => {
    const install = await createInstall();

    await restoreArchive(install, ARCHIVE);
    await restoreArchive(install, ARCHIVE);

    expect(getDataset(install).items).toHaveLength(3);
  });

  test('an item whose person is missing is restored under "Unknown person"', async () => {
    const install = await createInstall();

    await restoreArchive(install, buildArchive({ people: [] }));

    expect(getDataset(install).people).toMatchObject([
      { id: 'person-1', displayName: 'Unknown person' },
    ]);
  });

  test('a failed write keeps the stored records', async () => {
    const install = await createInstall(LOCAL_DATASET);
    install.services.keyValueStore.failAlways('setItem');

    await restoreArchive(install, ARCHIVE);

    expect(await loadStoredDataset(install)).toEqual(LOCAL_DATASET);
  });
});

describe('a local item whose person was lost', () => {
  const editedItem = buildItem({ id: 'a', title: 'Saw', updatedAt: '2027-01-05T12:00:00.000Z' });
  const dataset = buildDataset({ items: [editedItem], people: [] });
  const archive = buildArchive({ items: [buildItem({ id: 'a' })] });

  test('regains its person from the backup', async () => {
    const install = await createInstall(dataset);

    await restoreArchive(install, archive);

    expect(getDataset(install).people).toEqual([buildPerson({ displayName: 'Maria Lopez' })]);
  });

  test.each([
    ['has', 1, archive],
    ['also lacks', 0, buildArchive({ items: [buildItem({ id: 'a' })], people: [] })],
  ])(
    'with a backup that %s the person, updatedCount is %i',
    async (_description, expected, bytes) => {
      const { store, services } = await createInstall(dataset);
      services.documentStore.setPickedFile({ name: 'backup.zip', bytes });

      const picked = await store.dispatch(pickBackup(ignoreProgress));

      expect(picked?.plan.summary.updatedCount).toBe(expected);
    },
  );

  test('keeps its later edit', async () => {
    const install = await createInstall(dataset);

    await restoreArchive(install, archive);

    expect(getDataset(install).items).toEqual([editedItem]);
  });
});

describe('reminders', () => {
  test('restoring twice schedules the outstanding items only', async () => {
    const install = await createInstall();

    await restoreArchive(install, ARCHIVE);
    await restoreArchive(install, ARCHIVE);

    expect(install.services.scheduler.getScheduled()).toMatchObject([
      { itemId: 'a' },
      { itemId: 'b' },
    ]);
  });

  test("a preset reminder moves to this device's time of day", async () => {
    const install = await createInstall({
      ...LOCAL_DATASET,
      settings: buildSettings({ reminderHour: 18 }),
    });

    await restoreArchive(install, ARCHIVE);

    expect(install.services.scheduler.getScheduled()[0]?.fireAt).toEqual(
      new Date(2027, 0, 14, 18, 0),
    );
  });

  test("a preset reminder moves to this device's time zone", async () => {
    setTimeZone('America/New_York');
    const install = await createInstall();

    await restoreArchive(install, ARCHIVE);

    expect(install.services.scheduler.getScheduled()[0]?.fireAt).toEqual(
      new Date('2027-01-14T14:00:00Z'),
    );
  });

  test.each([
    ['pending reminders', 1, ARCHIVE],
    ['no pending reminder', 0, buildArchive({ items: [buildItem(), RETURNED_ITEM] })],
  ])('a backup with %s makes %i permission requests', async (_description, expected, archive) => {
    const install = await createInstall();

    await restoreArchive(install, archive);

    expect(install.services.scheduler.getPermissionRequestCount()).toBe(expected);
  });
});
