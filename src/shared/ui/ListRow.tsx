import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Touchable } from './Touchable';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  /** A thumbnail or an avatar. It is omitted at large text sizes. */
  leading: ReactNode;
  /** Reduces the minimum height, for a row with one line of text. */
  isCompact?: boolean;
  children: ReactNode;
}

/** A pressable row. It is opaque, to cover swipe actions. */
export function ListRow({
  leading,
  isCompact = false,
  children,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();

  return (
    <Touchable
      {...pressableProps}
      feedback="highlight"
      style={[styles.row, isCompact && styles.compact]}
    >
      {!isLargeText && leading}
      {children}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: sizes.compactRow },
}));
