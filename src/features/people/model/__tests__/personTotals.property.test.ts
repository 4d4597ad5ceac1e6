import fc from 'fast-check';

import { computeBalances } from '@/domain/balance';
import { DIRECTIONS, isMoneyItem } from '@/domain/item';
import { recordPartialReturn } from '@/domain/partialReturn';
import { computeTotals, type Totals } from '@/domain/totals';
import type { AppStore } from '@/store/createAppStore';
import { itemDeleted } from '@/store/datasetSlice';
import { markItemsReturned, reopenItems, updateItems } from '@/store/itemThunks';
import { selectItems, selectPeople, selectToday, selectTotals } from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';
import { generateDataset } from '@dev/data/generateDataset';
import { createTestStore } from '@test/createTestStore';

import { selectPersonEntriesByStatus, selectPersonItems } from '../peopleSelectors';
import { mergePeople, settleBalance } from '../peopleThunks';

const NOW = new Date(2027, 0, 7, 12);
const OPERATION_KINDS = [
  'changeDirection',
  'changePerson',
  'raiseAmount',
  'returnPart',
  'markReturned',
  'reopen',
  'delete',
  'settle',
  'merge',
] as const;

interface Operation {
  kind: (typeof OPERATION_KINDS)[number];
  itemIndex: number;
  personIndex: number;
}

const operationArbitrary = fc.record<Operation>({
  kind: fc.constantFrom(...OPERATION_KINDS),
  itemIndex: fc.nat(),
  personIndex: fc.nat(),
});

function applyOperation({ dispatch, getState }: AppStore, operation: Operation): void {
  const items = selectItems(getState());
  const people = selectPeople(getState());
  const item = items[operation.itemIndex % items.length];
  const person = people[operation.personIndex % people.length];
  const owner = people.find(({ id }) => id === item?.personId);
  if (item === undefined || person === undefined || owner === undefined) {
    throw new Error(`No item, person or owner for ${JSON.stringify(operation)}`);
  }
  const [balance] = computeBalances(selectPersonItems(getState(), person.id));
  const direction = item.direction === 'lent' ? 'borrowed' : 'lent';
  const amountMinor = isMoneyItem(item) ? 100_000 : null;
  const partialReturn = { id: 'part', quantity: 1, returnedOn: '2027-01-07' };

  const operations: Record<Operation['kind'], () => unknown> = {
    changeDirection: () => dispatch(updateItems([item.id], () => ({ ...item, direction }))),
    changePerson: () => dispatch(updateItems([item.id], () => ({ ...item, personId: person.id }))),
    raiseAmount: () => dispatch(updateItems([item.id], () => ({ ...item, amountMinor }))),
    returnPart: () =>
      dispatch(updateItems([item.id], () => recordPartialReturn(item, partialReturn))),
    markReturned: () => dispatch(markItemsReturned([item.id])),
    reopen: () => dispatch(reopenItems([item.id])),
    delete: () => dispatch(itemDeleted(item.id)),
    settle: () => balance && dispatch(settleBalance(balance)),
    merge: () => owner !== person && dispatch(mergePeople(owner, person)),
  };
  operations[operation.kind]();
}

function listPersonTotals(state: RootState): Totals[] {
  return selectPersonEntriesByStatus(state).map(({ id }) =>
    computeTotals(selectPersonItems(state, id), selectToday(state)),
  );
}

/** Adds up every count, and every amount by direction and currency. */
function sumTotals(totalsList: Totals[]): Record<string, number> {
  const sums: Record<string, number> = {};
  function addValue(key: string, value: number): void {
    sums[key] = (sums[key] ?? 0) + value;
  }
  for (const totals of totalsList) {
    addValue('overdueCount', totals.overdueCount);
    for (const direction of DIRECTIONS) {
      addValue(`${direction} itemCount`, totals[direction].itemCount);
      addValue(`${direction} nonMoneyItemCount`, totals[direction].nonMoneyItemCount);
      for (const { currency, amountMinor } of totals[direction].amounts) {
        addValue(`${direction} ${currency}`, amountMinor);
      }
    }
  }
  return sums;
}

test('the totals of all people add up to the totals of Home after any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.array(operationArbitrary, { minLength: 10, maxLength: 25 }),
    async (seed, operations) => {
      const dataset = generateDataset({ itemCount: 40, peopleCount: 6, seed, now: NOW });
      const { store } = await createTestStore({ dataset, now: NOW });

      for (const operation of operations) {
        applyOperation(store, operation);

        const state = store.getState();
        expect(sumTotals(listPersonTotals(state))).toEqual(sumTotals([selectTotals(state)]));
      }
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 50 });
});
