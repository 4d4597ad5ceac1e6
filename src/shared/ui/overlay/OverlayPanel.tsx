import { type ReactNode, useEffect } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { useAnnouncement } from '../useAnnouncement';

const ENTER_TIMING = { duration: DURATIONS.enter, easing: Easing.out(Easing.cubic) };
const INITIAL_SCALE = 0.92;

export interface OverlayPanelProps {
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  onDismiss: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OverlayPanel({
  label,
  position,
  onDismiss,
  style,
  children,
}: OverlayPanelProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useAnnouncement(label);

  useEffect(() => {
    progress.set(withTiming(1, ENTER_TIMING));
  }, [progress]);

  const backdropAnimation = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelAnimation = useAnimatedStyle<ViewStyle>(() => ({
    transform:
      position === 'bottom'
        ? [{ translateY: `${interpolate(progress.get(), [0, 1], [100, 0])}%` }]
        : [{ scale: interpolate(progress.get(), [0, 1], [INITIAL_SCALE, 1]) }],
  }));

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
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.backdrop, backdropAnimation]} />
      </Pressable>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, style, panelAnimation]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  container: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    marginTop: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
