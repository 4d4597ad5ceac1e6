import { Platform } from 'react-native';

/** Declares the tests only in the Jest project of `platform`, so the other reports no skip. */
export function describeOnPlatform(platform: 'android' | 'ios', declareTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, () => {
      declareTests();
    });
  }
}

/** Returns an error as an Expo module throws it. */
export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
