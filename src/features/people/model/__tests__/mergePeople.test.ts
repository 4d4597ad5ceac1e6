import { selectItems, selectPeople } from '@/store/selectors';
import { buildDataset, buildItem, buildPerson } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import { mergePeople } from '../peopleThunks';

const manualPerson = buildPerson({ id: 'manual', displayName: 'Sam' });
const linkedPerson = buildPerson({
  id: 'linked',
  displayName: 'Samuel Reed',
  contactId: 'contact-1',
});
const dataset = buildDataset({
  people: [manualPerson, linkedPerson],
  items: [
    buildItem({
      id: 'item-1',
      personId: 'manual',
      dueOn: '2027-01-10',
      reminderKind: 'day0',
      reminderAt: '2027-01-10T08:00:00.000Z',
    }),
    buildItem({ id: 'item-2', personId: 'manual', status: 'returned', returnedOn: '2027-01-02' }),
    buildItem({ id: 'item-3', personId: 'linked' }),
  ],
});

test('only the target is stored after a merge', async () => {
  const { store, restartApp } = await createTestStore({ dataset });

  store.dispatch(mergePeople(manualPerson, linkedPerson));
  const restarted = await restartApp();

  expect(selectPeople(restarted.store.getState())).toEqual([linkedPerson]);
});

test('a merge moves outstanding and returned items to the target', async () => {
  const { store } = await createTestStore({ dataset });

  store.dispatch(mergePeople(manualPerson, linkedPerson));

  expect(selectItems(store.getState()).map((item) => item.personId)).toEqual([
    'linked',
    'linked',
    'linked',
  ]);
});

test('a merge renames the scheduled reminders', async () => {
  const { store, services, waitUntilIdle } = await createTestStore({ dataset });

  store.dispatch(mergePeople(manualPerson, linkedPerson));
  await waitUntilIdle();

  expect(services.scheduler.getScheduled()).toMatchObject([
    { body: 'Drill is due back from Samuel Reed today.' },
  ]);
});

test('a manual target takes over the contact id of the source', async () => {
  const { store } = await createTestStore({ dataset });

  store.dispatch(mergePeople(linkedPerson, manualPerson));

  expect(selectPeople(store.getState())).toMatchObject([
    { displayName: 'Sam', contactId: 'contact-1' },
  ]);
});

test('a merge of a person with the same person throws', async () => {
  const { store } = await createTestStore({ dataset });

  expect(() => store.dispatch(mergePeople(manualPerson, manualPerson))).toThrow('same id "manual"');
});
