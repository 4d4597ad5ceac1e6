import type { Appearance } from '@/domain/settings';
import type { SystemUi } from '@/services/system';

interface SystemUiState {
  appearance: Appearance;
  rootBackgroundColor: string | null;
  isSplashScreenVisible: boolean;
  hapticCount: number;
}

export interface FakeSystemUi extends SystemUi {
  state: Readonly<SystemUiState>;
}

export function createFakeSystemUi(): FakeSystemUi {
  const state: SystemUiState = {
    appearance: 'system',
    rootBackgroundColor: null,
    isSplashScreenVisible: true,
    hapticCount: 0,
  };

  return {
    state,
    setAppearance(appearance) {
      state.appearance = appearance;
    },
    setRootBackgroundColor(color) {
      state.rootBackgroundColor = color;
    },
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
    playLightHaptic() {
      state.hapticCount += 1;
    },
  };
}
