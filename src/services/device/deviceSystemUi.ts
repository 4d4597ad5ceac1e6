import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { SystemUi } from '@/services/system';

/** Must be called before the first render, which otherwise hides the splash screen. */
export function createDeviceSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();

  return {
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    setRootBackgroundColor(color) {
      void setBackgroundColorAsync(color);
    },
    hideSplashScreen: () => SplashScreen.hide(),
    playLightHaptic() {
      if (Platform.OS === 'android') {
        // `impactAsync` drives the vibrator directly. `Virtual_Key` exists on every API level.
        void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
      } else {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      }
    },
  };
}
