import fc from 'fast-check';

import { DIRECTIONS, REMINDER_KINDS, type Direction, type ReminderKind } from '@/domain/item';

/** Adds each item that does not exist, and edits each one that does. */
export interface SaveOperation {
  type: 'save';
  itemIds: string[];
  /** Also the person's name. A person who does not exist is added. */
  personId: string;
  direction: Direction;
  daysUntilDue: number | null;
  reminderKind: ReminderKind;
  /** The hour on the due date at which a custom reminder fires. */
  customHour: number;
}

export interface ItemOperation {
  type: 'editTitle' | 'return' | 'undo' | 'returnOneUnit' | 'delete';
  itemId: string;
}

export type Operation =
  | SaveOperation
  | ItemOperation
  | { type: 'merge'; sourceId: string; targetId: string }
  | { type: 'setReminderHour'; hour: number }
  | { type: 'setPermission'; status: 'granted' | 'denied' }
  | { type: 'advanceTime'; hourCount: number }
  | { type: 'toggleFollowUps' }
  | { type: 'restart' };

export interface Step {
  operation: Operation;
  /** Whether storage rejects every write during the operation. */
  isDiskFull: boolean;
}

// Few ids and times in steps of 3 hours make collisions and boundary cases frequent.
const itemId = fc.constantFrom('item-0', 'item-1', 'item-2');
const personId = fc.constantFrom('Ana', 'Ben', 'Eva');
const hour = fc.constantFrom(0, 9, 12, 18, 21);

function createItemIds(itemCount: number): string[] {
  return Array.from({ length: itemCount }, (_value, index) => `item-${index}`);
}

// The cap of 50 is exceeded by 13 items with follow-ups, and by 52 without.
const itemIds = fc.oneof(
  { weight: 100, arbitrary: fc.tuple(itemId) },
  { weight: 3, arbitrary: fc.constant(createItemIds(13)) },
  { weight: 1, arbitrary: fc.constant(createItemIds(52)) },
);

const saveOperation = fc.record({
  type: fc.constant('save'),
  itemIds,
  personId,
  direction: fc.constantFrom(...DIRECTIONS),
  daysUntilDue: fc.constantFrom(null, -8, -1, 0, 1, 2, 4, 10),
  reminderKind: fc.constantFrom(...REMINDER_KINDS),
  customHour: hour,
});

const itemOperation = fc.record({
  type: fc.constantFrom('editTitle', 'return', 'undo', 'returnOneUnit', 'delete'),
  itemId,
});

const operation: fc.Arbitrary<Operation> = fc.oneof(
  { weight: 4, arbitrary: saveOperation },
  { weight: 9, arbitrary: itemOperation },
  fc.record({ type: fc.constant('merge'), sourceId: personId, targetId: personId }),
  fc.record({ type: fc.constant('setReminderHour'), hour }),
  fc.record({ type: fc.constant('setPermission'), status: fc.constantFrom('granted', 'denied') }),
  fc.record({ type: fc.constant('advanceTime'), hourCount: fc.constantFrom(3, 6, 21, 24, 192) }),
  fc.record({ type: fc.constant('toggleFollowUps') }),
  fc.record({ type: fc.constant('restart') }),
);

const step: fc.Arbitrary<Step> = fc.record({
  operation,
  isDiskFull: fc.constantFrom(false, false, false, true),
});

export const stepSequence = fc.array(step, { maxLength: 30, size: 'max' });
