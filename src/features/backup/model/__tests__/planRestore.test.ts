import type { Dataset } from '@/domain/dataset';
import { buildDataset, buildItem, buildPerson, buildSettings } from '@test/builders';

import { planRestore, type RestorePlan } from '../planRestore';

const EARLIER = '2027-01-02T08:00:00.000Z';
const LATER = '2027-01-03T08:00:00.000Z';
const JAMES = buildPerson({ id: 'james', displayName: 'James Carter' });

function planMerge(backup: Partial<Dataset>, local: Partial<Dataset>): RestorePlan {
  return planRestore(
    {
      ...buildDataset(backup),
      createdAt: LATER,
      photoEntries: new Map(),
      damagedPhotoUris: new Set(),
    },
    buildDataset(local),
    new Set(),
  );
}

describe('items', () => {
  test.each([
    [LATER, EARLIER, ['From backup']],
    [EARLIER, LATER, []],
    [EARLIER, EARLIER, []],
    ['2027-01-02T08:00:00Z', '2027-01-02T08:00:00.500Z', []],
  ])(
    'updatedAt %s in the backup against %s here restores %j',
    (backupTime, localTime, expected) => {
      const plan = planMerge(
        { items: [buildItem({ title: 'From backup', updatedAt: backupTime })] },
        { items: [buildItem({ updatedAt: localTime })] },
      );

      expect(plan.items.map(({ item }) => item.title)).toEqual(expected);
    },
  );

  test('the summary counts new, updated and unchanged items', () => {
    const plan = planMerge(
      { items: ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => buildItem({ id, updatedAt: LATER })) },
      {
        items: [
          buildItem({ id: 'a' }),
          buildItem({ id: 'b' }),
          buildItem({ id: 'c', updatedAt: LATER }),
        ],
      },
    );

    expect(plan.summary).toMatchObject({ newCount: 3, updatedCount: 2, unchangedCount: 1 });
  });

  test("the other device's notificationId is dropped", () => {
    const plan = planMerge({ items: [buildItem({ notificationId: 'item-1@1' })] }, {});

    expect(plan.items[0]?.item.notificationId).toBeNull();
  });
});

describe('the item limit', () => {
  const localItems = Array.from({ length: 19_999 }, (_, index) => buildItem({ id: `${index}` }));

  test('a merge may reach 20,000 items', () => {
    const items = [buildItem({ id: '0', updatedAt: LATER }), buildItem({ id: 'a' })];

    expect(planMerge({ items }, { items: localItems }).items).toHaveLength(2);
  });

  test('a merge past 20,000 items is refused', () => {
    const items = [buildItem({ id: 'a' }), buildItem({ id: 'b' })];

    expect(() => planMerge({ items }, { items: localItems })).toThrow(
      '19999 local and 2 new items exceed 20000',
    );
  });
});

describe('people', () => {
  const localItems = [buildItem({ id: 'local' })];

  test('a local person wins', () => {
    const plan = planMerge(
      { items: [buildItem()], people: [buildPerson({ displayName: 'Old name' })] },
      {},
    );

    expect(plan.people).toEqual([]);
  });

  test('a missing person is added when a restored item refers to them', () => {
    const plan = planMerge(
      { items: [buildItem({ personId: 'james' })], people: [JAMES] },
      { items: localItems },
    );

    expect(plan.people).toEqual([JAMES]);
  });

  test('a person is not added for an item that loses the merge', () => {
    const plan = planMerge(
      { items: [buildItem({ id: 'local', personId: 'james' })], people: [JAMES] },
      { items: localItems },
    );

    expect(plan.people).toEqual([]);
  });

  test('an empty install gets people without items too', () => {
    expect(planMerge({ people: [JAMES] }, {}).people).toEqual([JAMES]);
  });
});

describe('settings', () => {
  const settings = buildSettings({ reminderHour: 18, notificationPermissionRequested: true });

  test('an empty install gets the settings', () => {
    expect(planMerge({ settings }, {}).settings?.reminderHour).toBe(18);
  });

  test('an install with items keeps its settings', () => {
    expect(planMerge({ settings }, { items: [buildItem()] }).settings).toBeNull();
  });

  test('notificationPermissionRequested is never restored', () => {
    expect(planMerge({ settings }, {}).settings?.notificationPermissionRequested).toBe(false);
  });

  test('lastBackupAt becomes the time of the backup', () => {
    expect(planMerge({ settings }, {}).settings?.lastBackupAt).toBe('2027-01-03T08:00:00.000Z');
  });
});
