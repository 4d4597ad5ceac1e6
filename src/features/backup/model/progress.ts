import type { Clock } from '@/services/clock';

const TIME_SLICE_MILLISECONDS = 24;
const BATCH_SIZE = 50;

/**
 * Long operations await this after each unit of work, with the completed `fraction` from 0 to 1.
 * It is their only yield point and their only cancellation point.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export class CancellationError extends Error {
  override name = 'CancellationError';
}

/**
 * The returned function calls `onProgress` and yields to the event loop once per time slice and
 * on completion. It rejects with `CancellationError` after `signal` is aborted.
 */
export function createProgressReporter(
  clock: Pick<Clock, 'getNow'>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let sliceStartTime = clock.getNow().getTime();

  return async (fraction) => {
    const elapsedTime = clock.getNow().getTime() - sliceStartTime;
    if (elapsedTime >= TIME_SLICE_MILLISECONDS || fraction === 1) {
      onProgress(fraction);
      // A resolved promise is not enough: microtasks run before rendering and touch events.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = clock.getNow().getTime();
    }
    if (signal.aborted) {
      throw new CancellationError('signal was aborted');
    }
  };
}

/** Maps the progress of one step onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Calls `processBatch` for consecutive slices of `values`, and reports progress after each. */
export async function forEachBatch<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  processBatch: (batch: Value[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    const batch = values.slice(start, start + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress((start + batch.length) / values.length);
  }
}

/** Calls `processValue` for one value at a time, with an equal progress range for each. */
export async function forEachWithProgress<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  processValue: (value: Value, reportValueProgress: ReportProgress) => Promise<void>,
): Promise<void> {
  for (const [index, value] of values.entries()) {
    const start = index / values.length;
    await reportProgress(start);
    await processValue(value, scaleProgress(reportProgress, start, (index + 1) / values.length));
  }
  await reportProgress(1);
}
