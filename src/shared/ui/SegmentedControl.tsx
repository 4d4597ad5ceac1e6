import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Fill, FILLS, TONES } from '@/shared/theme/tones';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The colours of the segment while it is selected. */
  fill?: Fill;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const { foreground, background } = isSelected
          ? FILLS[segment.fill ?? 'surface']
          : TONES.neutral;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, { backgroundColor: colors[background] }]}>
              {segment.icon && !isLargeText && (
                <Icon name={segment.icon} size="sm" color={foreground} />
              )}
              <Text variant="controlStrong" color={foreground}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.summary,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
}));
