import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Consumes Android's Back button while `onBack` is not null. The newest listener runs first, so this
 * one precedes the navigator's.
 */
export function useAndroidBackHandler(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === null) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
