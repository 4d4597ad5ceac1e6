import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from './metrics';

interface Breakpoints {
  /** True on a narrow phone, and on a wider one with an increased system text size. */
  isCompactScreen: boolean;
  /** True when a line holds only a word or two. Decorative icons and avatars are then omitted. */
  isLargeText: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / fontScale;
  return {
    isCompactScreen: effectiveWidth < BREAKPOINTS.compactScreen,
    isLargeText: effectiveWidth < BREAKPOINTS.largeText,
  };
}
