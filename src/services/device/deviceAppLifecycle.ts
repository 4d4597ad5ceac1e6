import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/system';

export const deviceAppLifecycle: AppLifecycle = {
  onForeground(handler) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handler();
      }
    });
    return () => subscription.remove();
  },
};
