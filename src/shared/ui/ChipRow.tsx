import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { CHIP_HIT_SLOP } from './Chip';

/** Scrolls horizontally across its parent's gutter, to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  // A hit slop does not extend past the parent's bounds, so the padding makes room for it.
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: CHIP_HIT_SLOP },
}));
