import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Touchable } from './Touchable';

interface ListRowProps extends Omit<PressableProps, 'style'> {
  /** Reduces the minimum height, for a row with one line of text. */
  isCompact?: boolean;
}

/** A pressable row that starts with a thumbnail or an avatar. Opaque, to cover swipe actions. */
export function ListRow({ isCompact = false, ...pressableProps }: ListRowProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      {...pressableProps}
      feedback="highlight"
      style={[styles.row, isCompact && styles.compact]}
    />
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
