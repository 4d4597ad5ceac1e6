import type { SystemSettings } from '@/services/system';

import { createEmitter } from './emitter';
import { createFailureInjector, type FailureControls } from './failureInjector';

export interface FakeSystemSettings extends SystemSettings, FailureControls<'openAppSettings'> {
  getOpenCount(): number;
  onOpen(handler: () => void): () => void;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const failures = createFailureInjector<'openAppSettings'>();
  const openEvents = createEmitter();
  let openCount = 0;

  return {
    ...failures.controls,
    async openAppSettings() {
      failures.throwIfInjected('openAppSettings');
      openCount += 1;
      openEvents.emit();
    },
    getOpenCount: () => openCount,
    onOpen: openEvents.subscribe,
  };
}
