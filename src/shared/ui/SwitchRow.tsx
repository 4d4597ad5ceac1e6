import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS, SIZES } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { GroupedRow, type GroupedRowProps } from './GroupedRow';

const THUMB_OFFSET = SIZES.switchTrack - SIZES.switchThumb;
const THUMB_TIMING = { duration: DURATIONS.exit };

interface SwitchRowProps extends Pick<GroupedRowProps, 'label' | 'icon' | 'description'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one accessibility element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, THUMB_TIMING) }],
  }));

  return (
    <GroupedRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, sizes }) => ({
  track: {
    boxSizing: 'content-box',
    width: sizes.switchTrack,
    padding: borderWidths.thick,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
