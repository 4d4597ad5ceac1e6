import { createFakeClock } from '@dev/fakes/fakeClock';

import {
  CancellationError,
  createProgressReporter,
  forEachBatch,
  scaleProgress,
} from '../progress';

const NOW = new Date(2027, 0, 7, 12, 0);

test.each([
  [23, false],
  [24, true],
])('after %i ms of work, whether a pending timer gets to run is %s', async (elapsed, expected) => {
  const clock = createFakeClock(NOW);
  const reportProgress = createProgressReporter(clock, new AbortController().signal, jest.fn());
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  clock.advanceBy(elapsed);
  await reportProgress(0.5);

  expect(hasTimerRun).toBe(expected);
});

test('the reporter calls onProgress once per time slice', async () => {
  const clock = createFakeClock(NOW);
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(clock, new AbortController().signal, onProgress);

  for (const fraction of [0.1, 0.2, 0.3, 0.4]) {
    clock.advanceBy(15);
    await reportProgress(fraction);
  }

  expect(onProgress.mock.calls).toEqual([[0.2], [0.4]]);
});

test('the reporter rejects after its signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(createFakeClock(NOW), controller.signal, jest.fn());

  controller.abort();

  await expect(reportProgress(0.5)).rejects.toThrow(CancellationError);
});

test('scaleProgress maps a fraction onto the range', async () => {
  const reportProgress = jest.fn();

  await scaleProgress(reportProgress, 0.5, 1)(0.5);

  expect(reportProgress).toHaveBeenCalledWith(0.75);
});

test('forEachBatch reports progress after each batch, including a partial one', async () => {
  const reportProgress = jest.fn();

  await forEachBatch(Array.from({ length: 125 }), reportProgress, jest.fn());

  expect(reportProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});
