import { createFakeClock, type FakeClock } from '../fakeClock';
import { createFakeScheduler, type FakeScheduler } from '../fakeScheduler';

const FIRE_AT = new Date(2027, 0, 8, 9, 0);

async function scheduleReminder(): Promise<{ clock: FakeClock; scheduler: FakeScheduler }> {
  const clock = createFakeClock(new Date(2027, 0, 7, 12, 0));
  const scheduler = createFakeScheduler(clock);
  await scheduler.requestPermission();
  await scheduler.schedule('item-1', FIRE_AT, 'Due today', 'First body');
  return { clock, scheduler };
}

test('an entry is delivered when the clock reaches fireAt', async () => {
  const { clock, scheduler } = await scheduleReminder();

  clock.setNow(FIRE_AT);

  expect(scheduler.getDelivered()).toMatchObject([{ itemId: 'item-1' }]);
});

test('scheduling the same item and time replaces the entry', async () => {
  const { clock, scheduler } = await scheduleReminder();

  await scheduler.schedule('item-1', FIRE_AT, 'Due today', 'Second body');
  clock.setNow(FIRE_AT);

  expect(scheduler.getDelivered()).toMatchObject([{ body: 'Second body' }]);
});

test('schedule resolves to null without permission', async () => {
  const { scheduler } = await scheduleReminder();
  scheduler.setPermissionStatus('denied');

  expect(await scheduler.schedule('item-2', FIRE_AT, 'Due today', 'Body')).toBeNull();
});

test('schedule resolves to null when fireAt is not in the future', async () => {
  const { clock, scheduler } = await scheduleReminder();

  expect(await scheduler.schedule('item-2', clock.getNow(), 'Due today', 'Body')).toBeNull();
});

test.each(['suspendDelivery', 'disarmAlarms'] as const)(
  'a due entry stays listed after %s',
  async (controlName) => {
    const { clock, scheduler } = await scheduleReminder();

    scheduler[controlName]();
    clock.setNow(FIRE_AT);

    expect(await scheduler.listScheduled()).toHaveLength(1);
  },
);

test('resumeDelivery delivers an entry that became due while suspended', async () => {
  const { clock, scheduler } = await scheduleReminder();
  scheduler.suspendDelivery();
  clock.setNow(FIRE_AT);

  scheduler.resumeDelivery();

  expect(scheduler.getDelivered()).toHaveLength(1);
});

test('a tap without a handler reaches only the next handler', async () => {
  const { scheduler } = await scheduleReminder();
  const calls: string[] = [];
  scheduler.tapNotification('item-1');

  scheduler.onOpen((itemId) => calls.push(`first ${itemId}`));
  scheduler.onOpen((itemId) => calls.push(`second ${itemId}`));

  expect(calls).toEqual(['first item-1']);
});
