import type { ReactNode } from 'react';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  title: { padding: spacing.sm },
}));
