import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FILLS, type Fill } from '@/shared/theme/tones';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  fill: Fill;
  onTrigger: () => void;
}

interface SwipeActionPanelProps {
  action: SwipeAction;
  side: 'start' | 'end';
}

/** The background that a `SwipeRow` reveals. */
export function SwipeActionPanel({ action, side }: SwipeActionPanelProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = FILLS[action.fill];

  return (
    <View aria-hidden style={[styles.panel, styles[side], { backgroundColor: colors[background] }]}>
      <Icon name={action.icon} size="lg" color={foreground} />
      <Text variant="badge" color={foreground} isCentered>
        {action.label}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  start: { start: 0 },
  end: { end: 0 },
}));
