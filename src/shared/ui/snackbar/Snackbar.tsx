import { type ReactNode, useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/useServices';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { ActionMessage } from '../ActionMessage';
import { FADE_IN_FROM_BELOW, FADE_OUT } from '../animations';
import { useAnnouncement } from '../useAnnouncement';

import type { SnackbarRequest } from './snackbarContext';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface SnackbarProps extends SnackbarRequest {
  bottomOffset: number;
  onHide: () => void;
}

export function Snackbar({ message, action, bottomOffset, onHide }: SnackbarProps): ReactNode {
  const { clock } = useServices();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;

  useAnnouncement(message);
  useEffect(() => {
    const hideAt = new Date(clock.getNow().getTime() + timeoutMs);
    return clock.setTimer(hideAt, onHide);
  }, [clock, onHide, timeoutMs]);

  function handleActionPress(): void {
    // Hides first, because the action can show another snackbar.
    onHide();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + bottomOffset }]}
    >
      <Animated.View
        role="status"
        entering={FADE_IN_FROM_BELOW}
        exiting={FADE_OUT}
        style={styles.snackbar}
      >
        <ActionMessage
          message={message}
          messageColor="onSnackbar"
          action={action && { label: action.label, onPress: handleActionPress }}
          actionColor="snackbarAction"
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    marginBottom: spacing.md,
  },
  snackbar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
}));
