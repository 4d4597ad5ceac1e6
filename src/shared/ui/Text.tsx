import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { MAX_FONT_SIZE_MULTIPLIERS, type TextVariant } from '@/shared/theme/typography';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, so that amounts align. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { typography } = useTheme();
  const colorStyles = useStyles(createColorStyles);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant]}
      {...textProps}
      style={[
        typography[variant],
        colorStyles[color],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const createColorStyles = defineStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
