import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Fires the timers that are due by `now` in order, each with the clock at its own time. */
  setNow(now: Date): void;
  advanceBy(milliseconds: number): void;
}

interface Timer {
  fireTime: number;
  callback: () => void;
}

/** The clock changes, and timers fire, only in `setNow` and `advanceBy`. */
export function createFakeClock(initialNow: Date): FakeClock {
  const timers = new Set<Timer>();
  let currentTime = initialNow.getTime();

  function findEarliestDueTimer(targetTime: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.fireTime <= targetTime)
      .sort((first, second) => first.fireTime - second.fireTime)[0];
  }

  function setTime(targetTime: number): void {
    // The search repeats because a callback can add or cancel timers.
    let timer = findEarliestDueTimer(targetTime);
    while (timer !== undefined) {
      timers.delete(timer);
      currentTime = Math.max(currentTime, timer.fireTime);
      timer.callback();
      timer = findEarliestDueTimer(targetTime);
    }
    currentTime = targetTime;
  }

  return {
    getNow: () => new Date(currentTime),
    setTimer(fireAt, callback) {
      const timer = { fireTime: fireAt.getTime(), callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    setNow: (now) => setTime(now.getTime()),
    advanceBy: (milliseconds) => setTime(currentTime + milliseconds),
  };
}
