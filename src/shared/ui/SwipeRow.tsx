import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { DURATIONS, SIZES } from '@/shared/theme/metrics';

import { SwipeActionPanel, type SwipeAction } from './SwipeActionPanel';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 80;
const RELEASE_TIMING = { duration: DURATIONS.exit };

interface SwipeRowProps {
  /** Without it, the row cannot be swiped to the right. */
  rightSwipeAction: SwipeAction | undefined;
  leftSwipeAction: SwipeAction;
  children: ReactNode;
}

/**
 * Triggers an action when a swipe is released past `TRIGGER_DISTANCE`. The row has no open state,
 * so a recycled list cell cannot show the previous item's swipe.
 */
export function SwipeRow({
  rightSwipeAction,
  leftSwipeAction,
  children,
}: SwipeRowProps): ReactNode {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const maxOffset = rightSwipeAction === undefined ? 0 : SIZES.swipeAction;

  const triggerAction = useLatestCallback((releaseOffset: number) => {
    if (Math.abs(releaseOffset) >= TRIGGER_DISTANCE) {
      (releaseOffset > 0 ? rightSwipeAction : leftSwipeAction)?.onTrigger();
    }
  });

  // A new gesture would be copied to the UI thread each time the list recycles the row.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate((event) => offset.set(clamp(event.translationX, -SIZES.swipeAction, maxOffset)))
        .onEnd((_event, wasReleased) => {
          if (wasReleased) {
            scheduleOnRN(triggerAction, offset.get());
          }
          offset.set(
            withTiming(0, RELEASE_TIMING, (isFinished) => {
              // A new swipe interrupts the animation, and still needs the action panels.
              if (isFinished) {
                scheduleOnRN(setIsSwiping, false);
              }
            }),
          );
        }),
    [maxOffset, offset, triggerAction],
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && rightSwipeAction && (
          <SwipeActionPanel action={rightSwipeAction} side="start" />
        )}
        {isSwiping && <SwipeActionPanel action={leftSwipeAction} side="end" />}
        <Animated.View style={[translation, isSwiping && styles.swiping]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Keeps the release of a swipe from also pressing the row.
  swiping: { pointerEvents: 'none' },
});
