import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SIZES } from '@/shared/theme/metrics';
import { getSurfaceStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HIT_SLOP = (SIZES.touchTarget - SIZES.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the radio role instead of the button role. */
  isSelected?: boolean;
  /** `tile` is a narrower, rounded rectangle for grids. */
  shape?: 'pill' | 'tile';
  /** An icon or avatar before the label. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Replaces `label` as the accessible name; `label` is then read as the hint. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  shape = 'pill',
  leading,
  trailingIcon,
  accessibleName,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      accessibilityHint={accessibleName === undefined ? undefined : label}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[
        styles.chip,
        styles[shape],
        leading !== undefined && styles.withLeading,
        isSelected && styles.selected,
        style,
      ]}
    >
      {leading}
      <Text
        variant={shape === 'tile' ? 'label' : 'control'}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size="xs" color={isSelected ? 'accent' : 'text'} />
      )}
    </Touchable>
  );
}

const createStyles = defineStyles((theme) => ({
  chip: {
    ...getSurfaceStyle(theme),
    borderWidth: theme.borderWidths.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs + theme.spacing.xxs,
    minHeight: theme.sizes.chip,
    paddingVertical: theme.spacing.xs,
  },
  pill: {
    borderRadius: theme.radii.pill,
    paddingStart: theme.spacing.md,
    paddingEnd: theme.spacing.md,
  },
  tile: {
    borderRadius: theme.radii.input,
    paddingStart: theme.spacing.sm,
    paddingEnd: theme.spacing.xs,
  },
  withLeading: { paddingStart: theme.spacing.sm },
  selected: { backgroundColor: theme.colors.accentContainer, borderColor: theme.colors.accent },
  label: { flexShrink: 1 },
}));
