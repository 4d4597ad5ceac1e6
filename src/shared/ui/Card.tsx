import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { getSurfaceStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

interface CardProps extends ViewProps {
  /** False lets rows and photos reach the edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles(createStyles);

  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const createStyles = defineStyles((theme) => ({
  card: {
    ...getSurfaceStyle(theme),
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    boxShadow: theme.shadows.card,
  },
  padded: { gap: theme.spacing.md, padding: theme.spacing.lg },
}));
