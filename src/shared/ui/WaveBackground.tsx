import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/shared/theme/useTheme';

const VIEW_BOX = '0 0 390 844';
const WAVES = [
  {
    color: 'lent',
    opacity: 0.16,
    path: 'M0 0H390V150C340 205 280 200 215 203C130 206 70 215 0 268Z',
  },
  { color: 'borrowed', opacity: 0.14, path: 'M130 0H390V232C300 190 270 60 130 0Z' },
  {
    color: 'lent',
    opacity: 0.09,
    path: 'M0 690C70 655 140 684 210 695C280 707 335 695 390 660V844H0Z',
  },
] as const;
const GRADIENT_END_OPACITY = 0.02;

export const WaveBackground = memo(function WaveBackground(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Defs>
          {WAVES.map(({ color, opacity, path }, index) => (
            <LinearGradient key={path} id={`${gradientId}${index}`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors[color]} stopOpacity={opacity} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={GRADIENT_END_OPACITY} />
            </LinearGradient>
          ))}
        </Defs>
        {WAVES.map(({ path }, index) => (
          <Path key={path} d={path} fill={`url(#${gradientId}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
