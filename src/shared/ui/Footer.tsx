import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { BottomBar } from './BottomBar';

type FooterProps = Pick<ViewProps, 'children' | 'onLayout' | 'style'>;

/** A wrapping row of controls that is pinned to the bottom and stays above the keyboard. */
export function Footer({ children, onLayout, style }: FooterProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
      <BottomBar style={[styles.content, style]}>{children}</BottomBar>
    </KeyboardStickyView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
