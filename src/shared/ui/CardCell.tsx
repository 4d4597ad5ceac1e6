import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps a row of a virtualised list, so that consecutive rows look like one `Card`. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast ? styles.last : styles.overlap]}>
      {children}
      {!isLast && <View style={[styles.divider, !isLargeText && styles.dividerAfterThumbnail]} />}
    </View>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  cell: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderStartWidth: borderWidths.thin,
    borderEndWidth: borderWidths.thin,
  },
  first: {
    borderTopWidth: borderWidths.thin,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  last: {
    borderBottomWidth: borderWidths.thin,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  // FlashList ignores a 1-pixel error in an estimated row height, which would show as a gap.
  overlap: { paddingBottom: borderWidths.thin, marginBottom: -borderWidths.thin },
  divider: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: borderWidths.thin,
    height: borderWidths.thin,
    backgroundColor: colors.divider,
  },
  // Aligns with the text of a ListRow.
  dividerAfterThumbnail: { start: spacing.md + sizes.thumbnail + spacing.md },
}));
