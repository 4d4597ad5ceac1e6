import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

interface ListMessageProps {
  message: string;
  isBusy?: boolean;
  action?: ButtonProps;
}

/** Unlike `EmptyState`, it is short enough to stay visible above the keyboard. */
export function ListMessage({ message, isBusy = false, action }: ListMessageProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text accessibilityLiveRegion="polite" color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
}));
