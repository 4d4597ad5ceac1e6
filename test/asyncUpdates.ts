import { act, userEvent } from '@testing-library/react-native';

/** Covers the animation frames in which FlashList mounts rows, but no user-visible timeout. */
const FLUSH_DURATION_MS = 100;

export type User = ReturnType<typeof userEvent.setup>;

/** Runs `action` inside `act`, then the promises and short timers that it started. */
export async function runAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  await advanceTimers(FLUSH_DURATION_MS);
}

/**
 * Installs fake timers, so that a simulated press takes no real time. `press` and `type` resolve
 * after the saves and reminder syncs that they started.
 */
export function setUpUser(): User {
  // React's `act` and the testing library's clean-up wait on these three.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const user = userEvent.setup({ advanceTimers });

  return {
    ...user,
    async press(element) {
      await user.press(element);
      await advanceTimers(FLUSH_DURATION_MS);
    },
    async type(element, text, options) {
      await user.type(element, text, options);
      await advanceTimers(FLUSH_DURATION_MS);
    },
  };
}

async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
