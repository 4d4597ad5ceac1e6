import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

import { Overlay } from './Overlay';

type DialogAction = Omit<ButtonProps, 'size' | 'style'>;

interface DialogProps {
  title: string;
  message?: string;
  primaryAction?: DialogAction;
  secondaryAction?: DialogAction;
  /** Without it, the backdrop and Android's Back button leave the dialog open. */
  onDismiss?: () => void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
}

/** A centred dialog that is open while it is mounted. */
export function Dialog({
  title,
  message,
  primaryAction,
  secondaryAction,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      label={title}
      position="center"
      onDismiss={onDismiss}
      style={[styles.dialog, { marginBottom: insets.bottom + SPACING.lg }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textMuted">{message}</Text>}
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {secondaryAction && <Button variant="neutral" {...secondaryAction} style={styles.action} />}
        {primaryAction && <Button {...primaryAction} style={styles.action} />}
      </View>
    </Overlay>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  dialog: { maxWidth: sizes.dialogMaxWidth, borderRadius: radii.summary },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  // wrap-reverse puts the primary action on top when the buttons do not fit side by side.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  action: { flexGrow: 1, minWidth: '45%' },
}));
