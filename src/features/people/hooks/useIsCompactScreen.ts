import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/shared/theme/metrics';

/** True on a narrow phone, and on a wider one with a large system text size. */
export function useIsCompactScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.compactScreenWidth;
}
