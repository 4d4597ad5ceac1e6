import fc from 'fast-check';

import type { Item } from '@/domain/item';
import { selectDataset } from '@/store/selectors';
import type { TestStore } from '@test/createTestStore';

import { runSteps } from './appDriver';
import type { ModelItem, ModelRecords } from './model';
import { convertDayToDate, convertTimeToInstant } from './modelTime';
import { stepSequence, type Step } from './operations';

const FINAL_RESTART: Step = { operation: { type: 'restart' }, isDiskFull: false };

function sortById<Entity extends { id: string }>(entities: Entity[]): Entity[] {
  return [...entities].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function toExpectedItem(item: ModelItem): Partial<Record<keyof Item, unknown>> {
  const { id, title, personId, direction, reminderKind, dueDay, reminderTime } = item;
  return {
    id,
    title,
    personId,
    direction,
    reminderKind,
    dueOn: dueDay === null ? null : convertDayToDate(dueDay),
    reminderAt: reminderTime === null ? null : convertTimeToInstant(reminderTime).toISOString(),
    status: item.isReturned ? 'returned' : 'outstanding',
    partialReturns: Array.from({ length: item.partiallyReturnedCount }, () => ({ quantity: 1 })),
  };
}

function expectRecords({ store }: TestStore, expected: ModelRecords): void {
  const { items, people, settings } = selectDataset(store.getState());

  expect({ items: sortById(items), people, settings }).toMatchObject({
    items: sortById(Object.values(expected.items)).map(toExpectedItem),
    people: expected.personIds.map((id) => ({ id, displayName: id })),
    settings: {
      reminderHour: expected.reminderHour,
      overdueFollowUpsEnabled: expected.hasFollowUps,
    },
  });
}

test('every restart loads the last successful write', async () => {
  await fc.assert(
    fc.asyncProperty(stepSequence, (steps) =>
      runSteps([...steps, FINAL_RESTART], (app, model, { operation }) => {
        if (operation.type === 'restart') {
          expectRecords(app, model.storedRecords);
        }
      }),
    ),
    { seed: 2, numRuns: 1000 },
  );
});
