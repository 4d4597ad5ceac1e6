import { createEmitter } from '@dev/fakes/emitter';
import { createFakeClock, type FakeClock } from '@dev/fakes/fakeClock';

import { readPreviewState, writePreviewState } from '../previewState';

const TICK_INTERVAL_MILLISECONDS = 200;

export interface PreviewClock extends FakeClock {
  onTick: (handler: () => void) => () => void;
}

/** The browser's clock plus an offset, which `setNow` and `advanceBy` change. */
export function createPreviewClock(startTimestamp?: string): PreviewClock {
  const ticks = createEmitter();
  const stateName = `clockOffset.${startTimestamp ?? 'default'}`;
  const initialOffset = startTimestamp === undefined ? 0 : Date.parse(startTimestamp) - Date.now();
  let offsetMilliseconds = readPreviewState(stateName, initialOffset);
  const timerQueue = createFakeClock(getNow());

  function getNow(): Date {
    return new Date(Date.now() + offsetMilliseconds);
  }

  function fireDueTimers(): void {
    timerQueue.setNow(getNow());
    ticks.emit();
  }

  function advanceBy(milliseconds: number): void {
    offsetMilliseconds += milliseconds;
    writePreviewState(stateName, offsetMilliseconds);
    fireDueTimers();
  }

  writePreviewState(stateName, offsetMilliseconds);
  setInterval(fireDueTimers, TICK_INTERVAL_MILLISECONDS);

  return {
    ...timerQueue,
    getNow,
    advanceBy,
    setNow: (now) => advanceBy(now.getTime() - getNow().getTime()),
    onTick: ticks.subscribe,
  };
}
