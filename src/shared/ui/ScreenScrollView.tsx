import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { useScrollPadding } from './useScrollPadding';

/** Keeps the focused field `bottomOffset` above the keyboard. A form passes its footer's height. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  const styles = useStyles(createStyles);
  const padding = useScrollPadding();

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.md },
}));
