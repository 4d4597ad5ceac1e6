import type { Clock } from '@/services/clock';

/**
 * A timeout measures elapsed time, so it misses a change of the wall clock, and a delay of weeks
 * can overflow. A timer therefore compares `fireAt` with the wall clock at least this often.
 */
const MAX_TIMEOUT_MS = 60_000;

export const deviceClock: Clock = {
  getNow: () => new Date(),

  setTimer(fireAt, callback) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function startTimeout(): void {
      const remainingMs = Math.max(0, fireAt.getTime() - Date.now());
      timeoutId = setTimeout(handleTimeout, Math.min(remainingMs, MAX_TIMEOUT_MS));
    }

    function handleTimeout(): void {
      if (Date.now() < fireAt.getTime()) {
        startTimeout();
      } else {
        callback();
      }
    }

    startTimeout();
    return () => clearTimeout(timeoutId);
  },
};
