import { createEmitter } from './emitter';

export type PermissionAnswer = 'granted' | 'denied';

export interface FakePermission<Answer extends string = PermissionAnswer> {
  getPermissionStatus(): Promise<Answer | 'undetermined'>;
  requestPermission(): Promise<Answer | 'undetermined'>;
  /** The synchronous form of `getPermissionStatus`. */
  peekPermissionStatus: () => Answer | 'undetermined';
  /** Simulates a change in the system settings. */
  setPermissionStatus(status: Answer | 'undetermined'): void;
  onPermissionChange: (handler: () => void) => () => void;
  getPermissionRequestCount(): number;
}

/** As on a device, only the first request prompts: later ones resolve to the current status. */
export function createFakePermission<Answer extends string>(
  answer: Answer,
): FakePermission<Answer> {
  const changeEvents = createEmitter();
  let status: Answer | 'undetermined' = 'undetermined';
  let requestCount = 0;

  function setPermissionStatus(nextStatus: Answer | 'undetermined'): void {
    status = nextStatus;
    changeEvents.emit();
  }

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      requestCount += 1;
      if (status === 'undetermined') {
        setPermissionStatus(answer);
      }
      return status;
    },
    peekPermissionStatus: () => status,
    setPermissionStatus,
    onPermissionChange: changeEvents.subscribe,
    getPermissionRequestCount: () => requestCount,
  };
}
