import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

interface SuspendedCall {
  waitUntilCalled(): Promise<unknown>;
  /** Lets all work that does not wait for the call finish first, and then resumes the call. */
  resumeCall(): Promise<void>;
}

/** Suspends the next call of `service[methodName]` before it has any effect, to test a race. */
export function suspendNextCall<MethodName extends string>(
  service: Record<NoInfer<MethodName>, AsyncMethod>,
  methodName: MethodName,
): SuspendedCall {
  const originalMethod = service[methodName];
  const events = new EventEmitter();
  const callEvent = once(events, 'call');

  service[methodName] = async (...parameters) => {
    service[methodName] = originalMethod;
    events.emit('call');
    await once(events, 'resume');
    return originalMethod(...parameters);
  };

  return {
    waitUntilCalled: () => callEvent,
    async resumeCall() {
      await setImmediate();
      events.emit('resume');
    },
  };
}
