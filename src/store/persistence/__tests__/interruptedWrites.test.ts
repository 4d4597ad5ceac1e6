import type { Dataset } from '@/domain/dataset';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { buildDataset, buildItem, buildPerson } from '@test/builders';

import { createDatasetRepository } from '../datasetRepository';

/** Stands for empty storage: as `oldDataset` a fresh install, and as `newDataset` a delete-all. */
const EMPTY_DATASET = buildDataset({ people: [] });

/**
 * Replaces `oldDataset` with `newDataset`, killing the process after 0, 1, 2 and more writes until
 * the operation completes. Returns what the next launch loads in each case.
 */
async function loadAfterEachKill(oldDataset: Dataset, newDataset: Dataset): Promise<Dataset[]> {
  const loadedDatasets: Dataset[] = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const keyValueStore = createFakeKeyValueStore();
    if (oldDataset !== EMPTY_DATASET) {
      await createDatasetRepository(keyValueStore).saveDataset(oldDataset);
    }
    const repository = createDatasetRepository(keyValueStore);
    await repository.loadDataset();

    keyValueStore.stopAfterWrites(writeCount);
    const [result] = await Promise.allSettled([
      newDataset === EMPTY_DATASET
        ? repository.deleteDataset()
        : repository.saveDataset(newDataset),
    ]);

    loadedDatasets.push(await createDatasetRepository(keyValueStore).loadDataset());
    if (result.status === 'fulfilled') {
      return loadedDatasets;
    }
  }
}

function listMissingPersonIds({ items, people }: Dataset): string[] {
  const personIds = people.map((person) => person.id);
  return items.map((item) => item.personId).filter((personId) => !personIds.includes(personId));
}

describe.each([
  ['plain', ''],
  ['chunked', 'x'.repeat(500_000)],
])('with %s values, a kill after any write', (_kind, padding) => {
  const maria = buildPerson({ id: 'maria', displayName: `Maria${padding}` });
  const sam = buildPerson({ id: 'sam', displayName: 'Sam' });
  const drill = buildItem({ id: 'drill', personId: 'maria', note: padding });
  const saw = buildItem({ id: 'saw', personId: 'sam' });
  const onePerson = buildDataset({ items: [drill], people: [maria] });
  const twoPeople = buildDataset({ items: [drill, saw], people: [maria, sam] });
  const edited = { ...twoPeople, items: [{ ...drill, title: 'Hammer drill' }, saw] };
  const merged = { ...onePerson, items: [drill, { ...saw, personId: 'maria' }] };

  describe.each([
    ['a first save', EMPTY_DATASET, onePerson],
    ['an edit', twoPeople, edited],
    ['a save with a new person', onePerson, twoPeople],
    ['a merge', twoPeople, merged],
    ['a delete-all', twoPeople, EMPTY_DATASET],
  ])('of %s', (_operation, oldDataset, newDataset) => {
    test('leaves either the old or the new items', async () => {
      const loadedDatasets = await loadAfterEachKill(oldDataset, newDataset);

      for (const { items } of loadedDatasets) {
        expect([oldDataset.items, newDataset.items]).toContainEqual(items);
      }
    });

    test('leaves no item without its person', async () => {
      const loadedDatasets = await loadAfterEachKill(oldDataset, newDataset);

      expect(loadedDatasets.flatMap(listMissingPersonIds)).toEqual([]);
    });

    test('leaves the new dataset if that write was the last', async () => {
      const loadedDatasets = await loadAfterEachKill(oldDataset, newDataset);

      expect(loadedDatasets.at(-1)).toEqual(newDataset);
    });
  });
});
