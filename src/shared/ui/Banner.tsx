import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONES } from '@/shared/theme/tones';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { ActionMessage } from './ActionMessage';
import type { LabeledAction } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <ActionMessage
        message={message}
        messageColor="text"
        action={action}
        actionColor={foreground}
      />
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
}));
