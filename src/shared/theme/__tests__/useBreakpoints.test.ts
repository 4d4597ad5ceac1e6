import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useBreakpoints } from '../useBreakpoints';

test.each([
  [360, 1, { isCompactScreen: false, isLargeText: false }],
  [320, 1, { isCompactScreen: true, isLargeText: false }],
  [390, 1.3, { isCompactScreen: true, isLargeText: false }],
  [390, 2, { isCompactScreen: true, isLargeText: true }],
])('useBreakpoints at width %d and fontScale %d returns %j', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  const { result } = renderHook(useBreakpoints);

  expect(result.current).toEqual(expected);
});
