import type { ViewStyle } from 'react-native';

import type { Theme } from './theme';

/** Returns the opaque background and thin border that cards, chips and round buttons share. */
export function getSurfaceStyle({ colors, borderWidths }: Theme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: borderWidths.thin,
  };
}
