import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { FieldError } from '@/shared/ui/FieldError';

/** The error of the `GroupedRow` above it. Renders nothing when `message` is undefined. */
export function RowError({ message }: { message: string | undefined }): ReactNode {
  const styles = useStyles(createStyles);

  return message === undefined ? null : (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
