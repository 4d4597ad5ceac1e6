import type { AppLifecycle } from '@/services/system';

import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  emitForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundEvents = createEmitter();

  return { onForeground: foregroundEvents.subscribe, emitForeground: foregroundEvents.emit };
}
