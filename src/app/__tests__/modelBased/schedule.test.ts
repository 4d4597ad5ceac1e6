import fc from 'fast-check';

import { runSteps } from './appDriver';
import { computeExpectedEntries, type ModelEntry } from './modelSchedule';
import { convertInstantToTime } from './modelTime';
import { stepSequence } from './operations';

function formatEntries(entries: ModelEntry[]): string[] {
  return entries.map(({ itemId, time, body }) => `${itemId} at hour ${time}: ${body}`).sort();
}

test('after every step, the scheduler holds exactly the entries that the model expects', async () => {
  await fc.assert(
    fc.asyncProperty(stepSequence, async (steps) => {
      let expectedEntries: ModelEntry[] = [];

      await runSteps(steps, ({ services }, model) => {
        expectedEntries = computeExpectedEntries(model, expectedEntries);
        const entries = services.scheduler
          .getScheduled()
          .map((entry) => ({ ...entry, time: convertInstantToTime(entry.fireAt) }));

        expect(formatEntries(entries)).toEqual(formatEntries(expectedEntries));
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
