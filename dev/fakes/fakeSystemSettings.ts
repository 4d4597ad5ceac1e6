import type { SystemSettings } from '@/services/system';

import { createFailureInjector, type FailureControls } from './failureInjector';

export interface FakeSystemSettings extends SystemSettings, FailureControls<'openAppSettings'> {
  getOpenCount(): number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const failures = createFailureInjector<'openAppSettings'>();
  let openCount = 0;

  return {
    ...failures.controls,
    async openAppSettings() {
      failures.throwIfInjected('openAppSettings');
      openCount += 1;
    },
    getOpenCount: () => openCount,
  };
}
