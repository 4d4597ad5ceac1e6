import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createDeviceSystemUi } from '../deviceSystemUi';

import { describeOnPlatform } from './platform';

jest.mock('expo-haptics');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

beforeEach(() => {
  jest.clearAllMocks();
});

test('creation prevents the splash screen from hiding automatically', () => {
  createDeviceSystemUi();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen hides the splash screen', () => {
  createDeviceSystemUi().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('setAppearance(%s) sets the color scheme to %s', (appearance, expected) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceSystemUi().setAppearance(appearance);

  expect(setColorSchemeSpy).toHaveBeenCalledWith(expected);
});

test('setRootBackgroundColor sets the color of the root view', () => {
  createDeviceSystemUi().setRootBackgroundColor('#0B1220');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0B1220');
});

describeOnPlatform('android', () => {
  test('playLightHaptic plays the system touch feedback', () => {
    createDeviceSystemUi().playLightHaptic();

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  });
});

describeOnPlatform('ios', () => {
  test('playLightHaptic plays a light impact', () => {
    createDeviceSystemUi().playLightHaptic();

    expect(impactAsync).toHaveBeenCalledWith('light');
  });
});
