import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface GroupedRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** A badge or control in place of `value`. It wraps below the label when both do not fit. */
  valueElement?: ReactNode;
  /** Colours the icon and the label. */
  color?: 'accent' | 'danger';
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  accessory?: ReactNode;
  /** Without it the row is static text. */
  onPress?: () => void;
  isDisabled?: boolean;
  isLabelSelectable?: boolean;
}

export function GroupedRow({
  label,
  icon,
  description,
  value,
  valueElement,
  color,
  accessory,
  onPress,
  isDisabled = false,
  isLabelSelectable,
  ...accessibilityProps
}: GroupedRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();
  const hasIcon = icon !== undefined && !isLargeText;

  const content = (
    <>
      <View style={[styles.divider, hasIcon && styles.dividerAfterIcon]} />
      {hasIcon && <Icon name={icon} color={color ?? 'textMuted'} />}
      <View style={[styles.text, valueElement !== undefined && styles.textWithValueElement]}>
        <View style={styles.labelAndValue}>
          <Text color={color} selectable={isLabelSelectable} style={styles.wrapping}>
            {label}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" style={styles.wrapping}>
              {value}
            </Text>
          )}
          {valueElement}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: value }}
      accessibilityHint={description}
      {...accessibilityProps}
      disabled={isDisabled}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {accessory === undefined && (
        <Icon name="chevron-forward-outline" size="sm" color="textMuted" />
      )}
    </Touchable>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, iconSizes, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.groupedRow,
    paddingHorizontal: spacing.lg,
  },
  // Lies just above the row, so the container clips the divider of its first row.
  divider: {
    position: 'absolute',
    top: -borderWidths.thin,
    start: spacing.lg,
    end: spacing.lg,
    height: borderWidths.thin,
    backgroundColor: colors.divider,
  },
  dividerAfterIcon: { start: spacing.lg + iconSizes.md + spacing.md },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  textWithValueElement: { paddingVertical: spacing.sm },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexShrink: 1 },
}));
