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

/** Returns the container style of a text input that starts with an icon. */
export function getIconFieldStyle(theme: Theme): ViewStyle {
  return {
    ...getSurfaceStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.sizes.input,
    paddingStart: theme.spacing.lg,
    borderRadius: theme.radii.button,
    boxShadow: theme.shadows.card,
  };
}
