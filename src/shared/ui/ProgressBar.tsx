import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: sizes.progressBar, borderRadius: radii.pill },
}));
