import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { FILLS, TONES } from '@/shared/theme/tones';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'borrowed' | 'danger' | 'neutral' | 'outline' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: FILLS.primary,
  borrowed: FILLS.borrowed,
  danger: FILLS.danger,
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  outline: TONES.accent,
  text: { foreground: 'accent' },
  dangerText: { foreground: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a pill for use beside text. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export type LabeledAction = Pick<ButtonProps, 'label' | 'onPress'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'small' ? 'controlStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  outline: { borderWidth: borderWidths.medium, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
