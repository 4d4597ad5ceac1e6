import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme/metrics';

/** Returns the gutters of scrolling content, which ends above the safe area and `bottomOffset`. */
export function useScrollPadding(bottomOffset = 0): ViewStyle {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, bottomOffset) + SPACING.gutter;

  return useMemo(() => ({ paddingHorizontal: SPACING.gutter, paddingBottom }), [paddingBottom]);
}
