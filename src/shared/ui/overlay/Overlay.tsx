import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { FADE_IN_FROM_BELOW } from '../animations';
import { useAnnouncement } from '../useAnnouncement';
import { useOverlayController } from './overlayContext';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  onDismiss: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A portal: while mounted, it shows `children` in a modal panel inside `OverlayProvider`. They
 * receive the provider's contexts, which exclude navigation and the calling screen's own.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const { setLayer, removeLayer } = useOverlayController();
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  useLayoutEffect(() => {
    setLayer({ id, content: <OverlayPanel {...props} />, onDismiss: props.onDismiss });
  }, [id, props, setLayer]);

  return null;
}

function OverlayPanel({ label, position, onDismiss, style, children }: OverlayProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(label);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, styles[position], { paddingTop: insets.top }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="overlay-backdrop"
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FADE_IN_FROM_BELOW}
        style={[styles.panel, style]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  container: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  backdrop: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    marginTop: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
